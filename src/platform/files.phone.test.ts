import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { AbortError } from '@/core/errors';
import { pickBackupFile, saveBackupFile } from './backupFile';
import { openFileStore } from './fileStore';
import { removeTemporaryFiles } from './temporaryFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createCacheFile(filePath, bytes = Uint8Array.of(1)) {
  const file = new File(Paths.cache, filePath);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

describe('fileStore', () => {
  it('reads what it wrote', async () => {
    const files = await openFileStore();
    await files.write('page.jpg', Uint8Array.of(1, 2));
    expect([...(await files.read('page.jpg'))]).toEqual([1, 2]);
  });

  it('reports a short write as a full disk', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      write.call(this, bytes.slice(1));
    });
    const files = await openFileStore();
    await expect(files.write('short.jpg', Uint8Array.of(1, 2))).rejects.toThrow('ENOSPC');
  });

  it('uses the directory that is excluded from backups', async () => {
    expect(await (await openFileStore()).getUri('page.jpg')).toBe(
      `${Paths.document.uri}scans/page.jpg`,
    );
  });

  it('no longer lists a removed file', async () => {
    const files = await openFileStore();
    await files.write('removed.jpg', Uint8Array.of(1));
    await files.remove('removed.jpg');
    expect(await files.listPaths()).not.toContain('removed.jpg');
  });

  it('accepts the removal of a missing file', async () => {
    await expect((await openFileStore()).remove('missing.jpg')).resolves.toBeUndefined();
  });
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print', 'Export'])(
  'removeTemporaryFiles empties %s',
  async (directoryName) => {
    const file = createCacheFile(`${directoryName}/leftover.jpg`);
    await removeTemporaryFiles();
    expect(file.exists).toBe(false);
  },
);

describe('backupFile', () => {
  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  });

  it('aborts when no directory is picked', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      new Error('File picking was cancelled by the user'),
    );
    await expect(saveBackupFile('backup.inkveil', jest.fn())).rejects.toThrow(AbortError);
  });

  it('writes the concatenated chunks to the picked directory', async () => {
    await saveBackupFile('backup.inkveil', async (write) => {
      await write(Uint8Array.of(1, 2));
      await write(Uint8Array.of(3));
    });
    expect([...(await new File(Paths.document, 'backup.inkveil').bytes())]).toEqual([1, 2, 3]);
  });

  it('removes a partly written file', async () => {
    await expect(
      saveBackupFile('partial.inkveil', () => Promise.reject(new Error('ENOSPC'))),
    ).rejects.toThrow('ENOSPC');
    expect(new File(Paths.document, 'partial.inkveil').exists).toBe(false);
  });

  it('reads a range of the picked file', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [createCacheFile('DocumentPicker/picked', Uint8Array.of(1, 2, 3, 4))],
    });
    expect([...(await (await pickBackupFile()).read(1, 2))]).toEqual([2, 3]);
  });
});
