import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFiles } from './shareFiles';
import { removeTemporaryFiles } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_FILE = { name: 'Lease.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };

async function shareFile(file) {
  await shareFiles([file]);
  return new File(shareAsync.mock.lastCall[0]);
}

it('opens the share sheet with the name and type of the file', async () => {
  await shareFile(PDF_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/Lease\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('does not overwrite a copy that another app may still be reading', async () => {
  const firstFile = await shareFile(PDF_FILE);
  await shareFile({ ...PDF_FILE, bytes: Uint8Array.of(3) });
  expect(await firstFile.bytes()).toEqual(PDF_FILE.bytes);
});

it('leaves the copy where the sweep finds it', async () => {
  const file = await shareFile(PDF_FILE);
  await removeTemporaryFiles();
  expect(file.exists).toBe(false);
});
