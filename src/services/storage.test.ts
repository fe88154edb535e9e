import { expect, it } from 'vitest';
import { updatePage } from '@/db/pages';
import { deleteScanRows, getScan } from '@/db/scans';
import { expectAtomicOperation } from '../../test/helpers/atomicity';
import { seedScan } from '../../test/helpers/seedScan';
import { createTestStorage } from '../../test/helpers/storage';
import { commitRows, removeOrphanedFiles, withNewImages } from './storage';

it('stores files and rows atomically', async () => {
  await expectAtomicOperation((storage) => () => seedScan(storage));
});

it('removes the files of rows deleted by cascade', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedScan(storage);
  await commitRows(storage, (tx) => deleteScanRows(tx, [scan.id]));
  expect(await storage.files.listPaths()).toEqual([]);
});

it('keeps a file while another row refers to it', async () => {
  const storage = await createTestStorage();
  const first = await seedScan(storage);
  const { originalPath } = first.pages[0];
  await seedScan(storage, { pages: [{ originalPath }] });
  await commitRows(storage, (tx) => deleteScanRows(tx, [first.scan.id]));
  expect(await storage.files.listPaths()).toContain(originalPath);
});

it('removes a replaced file', async () => {
  const storage = await createTestStorage();
  const [page] = (await seedScan(storage)).pages;
  await commitRows(storage, (tx) => updatePage(tx, page.id, { processedPath: page.originalPath }));
  expect(await storage.files.listPaths()).not.toContain(page.processedPath);
});

it('removes orphaned files', async () => {
  const storage = await createTestStorage();
  await storage.files.write('orphan.jpg', Uint8Array.of(1));
  await removeOrphanedFiles(storage);
  expect(await storage.files.listPaths()).toEqual([]);
});

it('does not treat a file awaiting its commit as orphaned', async () => {
  const storage = await createTestStorage();
  await withNewImages(storage, async (writeImage) => {
    const path = await writeImage(Uint8Array.of(1));
    await removeOrphanedFiles(storage);
    expect(await storage.files.listPaths()).toEqual([path]);
  });
});

it('hides uncommitted changes from a concurrent query', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedScan(storage);
  let concurrentRead;
  const rolledBack = commitRows(storage, async (tx) => {
    await deleteScanRows(tx, [scan.id]);
    concurrentRead = getScan(storage.database, scan.id);
    throw new Error('rollback');
  });
  await expect(rolledBack).rejects.toThrow('rollback');
  expect(await concurrentRead).toEqual(scan);
});
