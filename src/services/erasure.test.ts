import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getEntitlement } from '@/db/entitlement';
import { updatePage } from '@/db/pages';
import { refreshSearchIndex } from '@/db/search';
import { expectAtomicOperation } from '../../test/helpers/atomicity';
import { seedScan } from '../../test/helpers/seedScan';
import { createTestStorage } from '../../test/helpers/storage';
import { deleteAllData } from './deleteAllData';
import { addHiddenWord } from './hiddenWords';
import { deleteScans } from './scans';
import { commitRows } from './storage';

async function readStoredBytes({ directory }) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(
    await Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name)))),
  );
}

/** Rows of mixed sizes that grow after insertion make SQLite move them between pages. */
async function seedMarkedScans(storage, scanCount) {
  const repeatCounts = fc.sample(fc.integer({ min: 1, max: 120 }), { seed: 7, numRuns: scanCount });
  const seeded = [];
  for (const [index, repeatCount] of repeatCounts.entries()) {
    const marker = `secret${index}x`;
    const { scan, pages } = await seedScan(storage, {
      title: marker,
      pages: [{ bytes: Buffer.from(marker) }],
    });
    seeded.push({ marker, repeatCount, scanId: scan.id, pageId: pages[0].id });
  }
  await commitRows(storage, async (tx) => {
    for (const { marker, repeatCount, scanId, pageId } of seeded) {
      await updatePage(tx, pageId, { ocrText: marker.repeat(repeatCount) });
      await refreshSearchIndex(tx, scanId);
    }
  });
  return seeded;
}

it('leaves the text of deleted scans nowhere in the stored bytes', async () => {
  const storage = await createTestStorage();
  const seeded = await seedMarkedScans(storage, 120);
  const kept = seeded.filter((_, index) => index % 3 === 0);
  for (const { scanId } of seeded.filter((entry) => !kept.includes(entry)))
    await deleteScans(storage, [scanId]);

  const storedBytes = await readStoredBytes(storage);
  expect(seeded.filter(({ marker }) => storedBytes.includes(marker))).toEqual(kept);
});

it('leaves no text in the stored bytes after deleting all data', async () => {
  const storage = await createTestStorage();
  await seedMarkedScans(storage, 30);
  await addHiddenWord(storage, { text: 'secret word', caseSensitive: false });
  await deleteAllData(storage);
  expect((await readStoredBytes(storage)).includes('secret')).toBe(false);
});

it('keeps the subscription when deleting all data', async () => {
  const storage = await createTestStorage();
  await commitRows(storage, (tx) => tx.run("UPDATE entitlement SET status = 'active'"));
  const expected = await getEntitlement(storage.database);
  await deleteAllData(storage);
  expect(await getEntitlement(storage.database)).toEqual(expected);
});

it('deletes all data atomically', async () => {
  await expectAtomicOperation(async (storage) => {
    await seedScan(storage);
    return () => deleteAllData(storage);
  });
});
