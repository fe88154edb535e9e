import { expect, it } from 'vitest';
import { listScanIds } from '@/db/library';
import { getScan } from '@/db/scans';
import { dumpStorage, expectAtomicOperation } from '../../test/helpers/atomicity';
import { seedIndexedScan, storeRecognizedLines } from '../../test/helpers/seedLibrary';
import { createTestStorage } from '../../test/helpers/storage';
import { createFolder } from './folders';
import { deleteScans, moveScans, renameScan, setScanTags } from './scans';

async function seedReceipt(storage) {
  const { scan, pages } = await seedIndexedScan(storage, { mode: 'receipt' });
  await storeRecognizedLines(storage, pages[0], ['Greenleaf Market', 'Total 4.20']);
  return scan.id;
}

it('finds a renamed scan by its new title', async () => {
  const storage = await createTestStorage();
  const scanId = await seedReceipt(storage);
  await renameScan(storage, scanId, 'Picnic');
  expect(await listScanIds(storage.database, { terms: ['picnic'] })).toEqual([scanId]);
});

it('refuses a blank title', async () => {
  const storage = await createTestStorage();
  await expect(renameScan(storage, await seedReceipt(storage), '  ')).rejects.toThrow(
    'Enter a title',
  );
});

it('stores each tag once', async () => {
  const storage = await createTestStorage();
  const scanId = await seedReceipt(storage);
  await setScanTags(storage, scanId, ['Café', ' cafe ', 'work']);
  expect((await getScan(storage.database, scanId)).tags).toEqual(['Café', 'work']);
});

it('deletes every row and file of a scan, and nothing else', async () => {
  const storage = await createTestStorage();
  await seedReceipt(storage);
  const initialDump = await dumpStorage(storage);
  await deleteScans(storage, [await seedReceipt(storage)]);
  expect(await dumpStorage(storage)).toEqual(initialDump);
});

it('deletes several scans atomically', () =>
  expectAtomicOperation(async (storage) => {
    const scanIds = [await seedReceipt(storage), await seedReceipt(storage)];
    return () => deleteScans(storage, scanIds);
  }));

it('moves several scans atomically', () =>
  expectAtomicOperation(async (storage) => {
    const scanIds = [await seedReceipt(storage), await seedReceipt(storage)];
    const folder = await createFolder(storage, 'Receipts');
    return () => moveScans(storage, scanIds, folder.id);
  }));
