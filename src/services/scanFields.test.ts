import { beforeEach, expect, it } from 'vitest';
import { listScanIds } from '@/db/library';
import { getReceiptFields } from '@/db/scanFields';
import { storeRecognizedLines } from '../../test/helpers/seedLibrary';
import { seedScan } from '../../test/helpers/seedScan';
import { createTestStorage } from '../../test/helpers/storage';
import { editReceiptFields } from './receipts';
import { deleteScans } from './scans';

let storage;
let page;
beforeEach(async () => {
  storage = await createTestStorage();
  [page] = (await seedScan(storage, { mode: 'receipt' })).pages;
  await storeRecognizedLines(storage, page, ['Greenleaf Market', '18/12/2024', 'Total 4.20']);
});

it('updates only the unedited fields when a page is recognised again', async () => {
  await editReceiptFields(storage, page.scanId, { merchant: 'Corner shop' });
  await editReceiptFields(storage, page.scanId, { date: '' });
  await storeRecognizedLines(storage, page, ['Greenleaf Market', '18/12/2024', 'Total 14.20']);
  expect(await getReceiptFields(storage.database, page.scanId)).toEqual({
    merchant: 'Corner shop',
    date: '',
    total: '14.20',
  });
});

it('finds a scan by an edited field', async () => {
  await editReceiptFields(storage, page.scanId, { merchant: 'Corner shop' });
  expect(await listScanIds(storage.database, { terms: ['corner'] })).toEqual([page.scanId]);
});

it('ignores an edit that arrives after the scan was deleted', async () => {
  await deleteScans(storage, [page.scanId]);
  await editReceiptFields(storage, page.scanId, { merchant: 'Corner shop' });
  expect(await storage.database.getAll('SELECT * FROM receipts')).toEqual([]);
});
