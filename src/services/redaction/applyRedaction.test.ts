import { expect, it } from 'vitest';
import { AbortError } from '@/core/errors';
import { DETECTION_CATEGORIES } from '@/core/model';
import { setCategoriesHidden } from '@/core/redaction';
import { dumpStorage, expectAtomicOperation } from '../../../test/helpers/atomicity';
import {
  applyEdit,
  createLines,
  createRedactionRequest,
  drawBox,
  findWordBox,
  hideAll,
  pageEngines,
  readRedactedPages,
  seedPendingScan,
  seedRecognizedScan,
} from '../../../test/helpers/redaction';
import { createTestStorage } from '../../../test/helpers/storage';
import { recognizePendingPages } from '../recognition/recognitionQueue';
import { deleteScans } from '../scans';
import { applyRedaction, getRedactionStatus, prepareRedactedPages } from '.';

const EMAIL = 'alex@mail.example';
const LINES = createLines('Tenant Alex Rivera', `Write to ${EMAIL}`);

async function createScan(pageCount = 1) {
  const storage = await createTestStorage();
  return { storage, ...(await seedRecognizedScan(storage, Array(pageCount).fill(LINES))) };
}

it('leaves found details visible until the user hides them', async () => {
  const { storage, scan } = await createScan();

  expect(await getRedactionStatus(storage, scan.id)).toMatchObject({
    hasRedaction: false,
    hiddenDetailCount: 0,
    unhiddenDetailCount: 1,
  });
});

it('covers the hidden details on every page', async () => {
  const { storage, scan } = await createScan(2);

  await applyEdit(storage, scan.id, hideAll);

  const pages = await readRedactedPages(storage, scan.id);
  expect(pages.map((page) => page.isCovered(findWordBox(LINES, EMAIL)))).toEqual([true, true]);
  expect(pages[0].isCovered(findWordBox(LINES, 'Tenant'))).toBe(false);
});

it('leaves the hidden words out of the redacted text', async () => {
  const { storage, scan } = await createScan();

  await applyEdit(storage, scan.id, hideAll);

  const [{ text }] = await readRedactedPages(storage, scan.id);
  expect(text).toContain('Tenant Alex Rivera');
  expect(text).not.toContain(EMAIL);
});

it('leaves the original files unchanged', async () => {
  const { storage, scan, pages } = await createScan();
  const readOriginals = () =>
    Promise.all([pages[0].originalPath, pages[0].processedPath].map(storage.files.read));
  const originalBytes = await readOriginals();

  await applyEdit(storage, scan.id, hideAll);

  expect(await readOriginals()).toEqual(originalBytes);
});

it('reports the words under a drawn box as hidden texts', async () => {
  const { storage, scan, pages } = await createScan();

  await applyEdit(storage, scan.id, drawBox(pages[0], findWordBox(LINES, 'Rivera')));

  expect((await getRedactionStatus(storage, scan.id)).hiddenTexts).toEqual(['Rivera']);
});

it('renders again only the pages that changed', async () => {
  const { storage, scan, pages } = await createScan(2);
  await applyEdit(storage, scan.id, hideAll);
  const before = await prepareRedactedPages(storage, scan.id);

  await applyEdit(storage, scan.id, drawBox(pages[1], findWordBox(LINES, 'Rivera')));

  const after = await prepareRedactedPages(storage, scan.id);
  expect(after[0].path).toBe(before[0].path);
  expect(after[1].path).not.toBe(before[1].path);
});

it('renders again when only the style changed', async () => {
  const { storage, scan } = await createScan();
  await applyEdit(storage, scan.id, hideAll);
  const [solidPage] = await prepareRedactedPages(storage, scan.id);

  await applyEdit(storage, scan.id, (edits) => ({ ...edits, style: 'blur' }));

  const [blurredPage] = await prepareRedactedPages(storage, scan.id);
  expect(blurredPage.path).not.toBe(solidPage.path);
});

it('removes the redacted version when everything is shown again', async () => {
  const { storage, scan } = await createScan();
  await applyEdit(storage, scan.id, hideAll);

  await applyEdit(storage, scan.id, (edits, detections) =>
    setCategoriesHidden(edits, detections, DETECTION_CATEGORIES, false),
  );

  expect((await getRedactionStatus(storage, scan.id)).hasRedaction).toBe(false);
});

it('hides a detail that was stored after the user last saw the screen', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedPendingScan(storage, [LINES]);
  const request = await createRedactionRequest(storage, scan.id, (edits) => edits);
  await recognizePendingPages(storage, pageEngines);

  await applyRedaction(storage, request);

  const [page] = await readRedactedPages(storage, scan.id);
  expect(page.isCovered(findWordBox(LINES, EMAIL))).toBe(true);
});

it('reports progress after each page', async () => {
  const { storage, scan } = await createScan(2);
  const request = await createRedactionRequest(storage, scan.id, hideAll);
  const steps = [];

  await applyRedaction(storage, request, { onProgress: (progress) => steps.push(progress) });

  expect(steps).toEqual([
    { completed: 1, total: 2 },
    { completed: 2, total: 2 },
  ]);
});

it('changes nothing when it is cancelled', async () => {
  const { storage, scan } = await createScan(2);
  const request = await createRedactionRequest(storage, scan.id, hideAll);
  const initialDump = await dumpStorage(storage);
  const controller = new AbortController();

  const result = applyRedaction(storage, request, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(AbortError);
  expect(await dumpStorage(storage)).toEqual(initialDump);
});

it('creates a version all or nothing', () =>
  expectAtomicOperation(async (storage) => {
    const { scan } = await seedRecognizedScan(storage, [LINES, LINES]);
    return () => applyEdit(storage, scan.id, hideAll);
  }));

it('replaces a version all or nothing', () =>
  expectAtomicOperation(async (storage) => {
    const { scan, pages } = await seedRecognizedScan(storage, [LINES]);
    await applyEdit(storage, scan.id, hideAll);
    return () => applyEdit(storage, scan.id, drawBox(pages[0], findWordBox(LINES, 'Rivera')));
  }));

it('leaves no row or file after a redacted scan is deleted', async () => {
  const storage = await createTestStorage();
  const emptyDump = await dumpStorage(storage);
  const { scan } = await seedRecognizedScan(storage, [LINES, createLines('Nothing to hide')]);
  await applyEdit(storage, scan.id, hideAll);

  await deleteScans(storage, [scan.id]);

  expect(await dumpStorage(storage)).toEqual(emptyDump);
});
