import { beforeEach, expect, it, vi } from 'vitest';
import { FULL_FRAME, rotateBox, rotateCorners } from '@/core/geometry';
import { listPageDetections } from '@/db/detections';
import { getPage, listPages, updatePage } from '@/db/pages';
import { recordRecognitionAttempt } from '@/db/recognition';
import { dumpStorage, expectAtomicOperation } from '../../../test/helpers/atomicity';
import {
  createLines,
  cropPage,
  pageEngines,
  seedPendingScan,
} from '../../../test/helpers/redaction';
import { createTestStorage } from '../../../test/helpers/storage';
import { deleteScans } from '../scans';
import { commitRows } from '../storage';
import { processPendingPage } from './processPendingPage';
import { recognizePendingPages, requeueFailedPages } from './recognitionQueue';
import { recognizePage } from './recognizePage';

vi.mock('./recognizePage', { spy: true });
vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

const LINES = createLines('Write to alex@mail.example');
const SIDEWAYS_LINES = LINES.map((line) => ({
  ...line,
  angle: 90,
  box: rotateBox(line.box, 1),
  words: line.words.map((word) => ({ ...word, box: rotateBox(word.box, 1) })),
}));

/** Engines that run `action` during their first recognition. */
function createInterruptedEngines(action) {
  const recognize = vi
    .fn(pageEngines.ocrEngine.recognize)
    .mockImplementationOnce(async (...args) => {
      await action();
      return pageEngines.ocrEngine.recognize(...args);
    });
  return { ...pageEngines, ocrEngine: { recognize } };
}

function listRecognizedUris() {
  return vi.mocked(recognizePage).mock.calls.map(([, image]) => image.uri);
}

async function listStatuses(storage, scanId) {
  return (await listPages(storage.database, scanId)).map((page) => page.ocrStatus);
}

beforeEach(() => {
  vi.clearAllMocks();
});

it.each([
  [2, 'done'],
  [3, 'failed'],
])('after %i interrupted attempts a page ends as %s', async (attemptCount, expected) => {
  const storage = await createTestStorage();
  const { scan, pages } = await seedPendingScan(storage, [LINES]);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await commitRows(storage, (tx) => recordRecognitionAttempt(tx, pages[0].id));
  }

  await recognizePendingPages(storage, pageEngines);

  expect(await listStatuses(storage, scan.id)).toEqual([expected]);
});

it('stores the text of every pending page', async () => {
  const storage = await createTestStorage();
  const texts = ['First', 'Second', 'Third'];
  const { scan } = await seedPendingScan(
    storage,
    texts.map((text) => createLines(text)),
  );

  await recognizePendingPages(storage, pageEngines);

  expect(await listPages(storage.database, scan.id)).toMatchObject(
    texts.map((ocrText) => ({ ocrText, ocrStatus: 'done' })),
  );
});

it('recognises each page once when it is started twice', async () => {
  const storage = await createTestStorage();
  await seedPendingScan(storage, [LINES, LINES, LINES]);

  await Promise.all([
    recognizePendingPages(storage, pageEngines),
    recognizePendingPages(storage, pageEngines),
  ]);

  expect(listRecognizedUris()).toHaveLength(3);
});

it('starts with the latest scan', async () => {
  const storage = await createTestStorage();
  await seedPendingScan(storage, [LINES, LINES, LINES], { updatedAt: '2020-01-01T00:00:00.000Z' });
  const { pages } = await seedPendingScan(storage, [LINES]);

  await recognizePendingPages(storage, pageEngines);

  const firstUris = listRecognizedUris().slice(0, 2);
  expect(firstUris).toContain(await storage.files.getUri(pages[0].processedPath));
});

it('finds a value on a page where it has no label', async () => {
  const storage = await createTestStorage();
  const { pages } = await seedPendingScan(storage, [
    createLines('Registered 14 March 1988'),
    createLines('Date of birth: 14.03.1988'),
  ]);

  await recognizePendingPages(storage, pageEngines);

  expect(await listPageDetections(storage.database, pages[0].id)).toMatchObject([
    { category: 'birthDate', matchedText: '14 March 1988' },
  ]);
  expect(await listPageDetections(storage.database, pages[1].id)).toHaveLength(1);
});

it('renders a sideways page upright', async () => {
  const storage = await createTestStorage();
  const { pages } = await seedPendingScan(storage, [SIDEWAYS_LINES]);

  await recognizePendingPages(storage, pageEngines);

  const page = await getPage(storage.database, pages[0].id);
  expect(page).toMatchObject({ ocrStatus: 'done', corners: rotateCorners(FULL_FRAME, 3) });
  expect(page.width).toBeGreaterThan(page.height);
});

it('keeps the rotation that the user chose', async () => {
  const storage = await createTestStorage();
  const { pages } = await seedPendingScan(storage, [SIDEWAYS_LINES]);
  await commitRows(storage, (tx) => updatePage(tx, pages[0].id, { orientationLocked: true }));

  await recognizePendingPages(storage, pageEngines);

  expect(await getPage(storage.database, pages[0].id)).toMatchObject({
    ocrStatus: 'done',
    processedPath: pages[0].processedPath,
  });
});

it('marks a page as failed and continues with the others', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedPendingScan(storage, [LINES, LINES, LINES]);
  const engines = createInterruptedEngines(() => Promise.reject(new Error('Engine failure')));

  await recognizePendingPages(storage, engines);

  expect((await listStatuses(storage, scan.id)).sort()).toEqual(['done', 'done', 'failed']);
});

it('recognises a failed page after it is requeued', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedPendingScan(storage, [LINES]);
  const engines = createInterruptedEngines(() => Promise.reject(new Error('Engine failure')));
  await recognizePendingPages(storage, engines);

  await requeueFailedPages(storage, scan.id);
  await recognizePendingPages(storage, engines);

  expect(await listStatuses(storage, scan.id)).toEqual(['done']);
});

it('drops the result for a page that was edited during recognition', async () => {
  const storage = await createTestStorage();
  const { pages } = await seedPendingScan(storage, [LINES]);
  const engines = createInterruptedEngines(() =>
    cropPage(storage, pages[0], FULL_FRAME, createLines('Edited')),
  );

  await recognizePendingPages(storage, engines);

  expect((await getPage(storage.database, pages[0].id)).ocrText).toBe('Edited');
  expect(await listPageDetections(storage.database, pages[0].id)).toEqual([]);
});

it('stores nothing for a scan that was deleted during recognition', async () => {
  const storage = await createTestStorage();
  const emptyDump = await dumpStorage(storage);
  const { scan } = await seedPendingScan(storage, [LINES]);
  const engines = createInterruptedEngines(() => deleteScans(storage, [scan.id]));

  await recognizePendingPages(storage, engines);

  expect(await dumpStorage(storage)).toEqual(emptyDump);
});

it('stores the upright image, text and detections of a page all or nothing', () =>
  expectAtomicOperation(async (storage) => {
    const { pages } = await seedPendingScan(storage, [SIDEWAYS_LINES]);
    return () => processPendingPage(storage, pageEngines, pages[0]);
  }));
