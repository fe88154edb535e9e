import sharp from 'sharp';
import { expect } from 'vitest';
import { listFolders } from '@/db/folders';
import { listScanSummaries } from '@/db/library';
import { getCardContact } from '@/db/scanFields';
import { listShares } from '@/db/shares';
import { listWatermarkTemplates } from '@/services/export/watermarkTemplates';
import { readScanRedaction } from '@/services/redaction/readScanRedaction';

/** Asserts, through the app's own queries, that `storage` holds the library of the fixtures. */
export async function expectFixtureLibrary(storage) {
  const { database, files } = storage;
  const searchScans = (...terms) => listScanSummaries(database, { terms }, { limit: 10 });
  expect((await searchScans()).map(({ mode }) => mode)).toEqual(['id', 'receipt', 'card']);

  const [idScan] = await searchScans('x4rt29f71');
  const { pages, version, hiddenWords } = await readScanRedaction(database, idScan.id);
  expect(pages.map(({ side }) => side)).toEqual(['front', 'back']);
  expect(pages[0].storedDetections).toContainEqual(
    expect.objectContaining({ category: 'birthDate', hidden: true }),
  );
  expect(version.style).toBe('solid');
  for (const { width, processedPath, redactedFile } of pages) {
    for (const path of [processedPath, redactedFile.path]) {
      expect((await sharp(await files.read(path)).metadata()).width).toBe(width);
    }
  }
  expect(await listShares(database, idScan.id)).toMatchObject([{ purpose: 'flat rental' }]);

  const [cardScan] = await searchScans('lindqvist');
  expect(await getCardContact(database, cardScan.id)).toMatchObject({ name: 'Maya Lindqvist' });
  expect(hiddenWords).toMatchObject([{ text: 'Rivera' }]);
  expect(await listFolders(database)).toMatchObject([{ name: 'Flat', scanCount: 1 }]);
  expect(await listWatermarkTemplates(storage)).toMatchObject([{ lastPurpose: 'flat rental' }]);
}
