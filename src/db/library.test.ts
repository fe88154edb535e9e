import { beforeEach, describe, expect, it } from 'vitest';
import { parseSearchTerms } from '@/core/search';
import { seedIndexedScan } from '../../test/helpers/seedLibrary';
import { createTestStorage } from '../../test/helpers/storage';
import { listScanSummaries } from './library';
import { insertRows } from './rows';
import { refreshSearchIndex } from './search';

let storage;
beforeEach(async () => {
  storage = await createTestStorage();
});

async function listTitles(filter, range = { limit: 10 }) {
  return (await listScanSummaries(storage.database, filter, range)).map((scan) => scan.title);
}
const searchTitles = (query) => listTitles({ terms: parseSearchTerms(query) });

describe('search', () => {
  it.each([
    ['case', 'Boiler SERVICE', 'bOILER service'],
    ['accents in the text', 'Café Müller', 'cafe muller'],
    ['accents in the query', 'Strasse Lodz', 'Straße Łódź'],
    ['the rest of a number', 'INV-4471', '4471'],
    ['the rest of a word', 'Gehaltsabrechnung', 'rechnung'],
    ['word order', 'boiler\nannual service', 'service boiler'],
    ['line breaks in Chinese', '房屋租\n赁合同', '租赁'],
    ['character width', 'Ｎｏ．４４７１', 'no.4471'],
    ['typographic quotes', 'O\'Neil "paid"', 'O’Neil “paid”'],
  ])('ignores %s', async (_, ocrText, query) => {
    await seedIndexedScan(storage, { title: 'Match', pages: [{ ocrText }] });
    await seedIndexedScan(storage, { title: 'Other', pages: [{ ocrText: 'boiler' }] });
    expect(await searchTitles(query)).toEqual(['Match']);
  });

  it.each(['%', '_', "'", '"', '.*', '*', '?', '[a-z]', '\\', '$&', '../', '<script>', '😀'])(
    'takes %s literally',
    async (query) => {
      await seedIndexedScan(storage, { title: `a${query}b` });
      await seedIndexedScan(storage, { title: 'axb' });
      expect(await searchTitles(query)).toEqual([`a${query}b`]);
    },
  );

  it('combines words from the title, the tags and different pages', async () => {
    await seedIndexedScan(storage, {
      title: 'Lease',
      tags: ['flat'],
      pages: [{ ocrText: 'rent' }, { ocrText: 'deposit' }],
    });
    expect(await searchTitles('deposit flat lease rent')).toEqual(['Lease']);
  });

  it.each(['pending', 'failed'])('skips the text of a %s page', async (ocrStatus) => {
    await seedIndexedScan(storage, { pages: [{ ocrText: 'boiler', ocrStatus }] });
    expect(await searchTitles('boiler')).toEqual([]);
  });

  it('finds a scan by the reference of a shared copy', async () => {
    const { scan } = await seedIndexedScan(storage, { title: 'Passport' });
    await storage.database.runTransaction(async (tx) => {
      await insertRows(tx, 'shares', [
        {
          id: 'share',
          scanId: scan.id,
          sharedAt: scan.createdAt,
          version: 'redacted',
          purpose: 'flat rental',
          recipient: '',
          reference: 'K7Q2MX',
        },
      ]);
      await refreshSearchIndex(tx, scan.id);
    });
    expect(await searchTitles('k7q2mx')).toEqual(['Passport']);
  });
});

describe('listing', () => {
  beforeEach(async () => {
    await seedIndexedScan(storage, { title: 'Zoo', createdAt: '2024-01-01', mode: 'receipt' });
    await seedIndexedScan(storage, { title: 'apple', createdAt: '2024-02-01' });
    await seedIndexedScan(storage, { title: 'École', createdAt: '2024-03-01' });
  });

  it.each([
    ['newest', ['École', 'apple', 'Zoo']],
    ['oldest', ['Zoo', 'apple', 'École']],
    ['titleAscending', ['apple', 'École', 'Zoo']],
    ['titleDescending', ['Zoo', 'École', 'apple']],
  ])('sorts by %s', async (order, expected) => {
    expect(await listTitles({ order })).toEqual(expected);
  });

  it('filters by mode', async () => {
    expect(await listTitles({ mode: 'receipt' })).toEqual(['Zoo']);
  });

  it('returns the requested range', async () => {
    expect(await listTitles({}, { limit: 1, offset: 1 })).toEqual(['apple']);
  });
});
