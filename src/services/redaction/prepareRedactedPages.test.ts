import { describe, expect, it, vi } from 'vitest';
import { FULL_FRAME, getBoxCorners, rotateBox, rotateCorners } from '@/core/geometry';
import { deleteDetection } from '@/core/redaction';
import { listHiddenWords } from '@/db/hiddenWords';
import { expectAtomicOperation } from '../../../test/helpers/atomicity';
import {
  appendPage,
  applyEdit,
  createLines,
  cropPage,
  drawBox,
  findWordBox,
  hideAll,
  pageEngines,
  readRedactedPages,
  seedPendingScan,
  seedRecognizedScan,
} from '../../../test/helpers/redaction';
import { createTestStorage } from '../../../test/helpers/storage';
import { addHiddenWord, removeHiddenWord, updateHiddenWord } from '../hiddenWords';
import { recognizePendingPages } from '../recognition/recognitionQueue';
import { commitRows } from '../storage';
import { getRedactionStatus, prepareRedactedPages } from '.';

const EMAIL = 'alex@mail.example';
const LINES = createLines('Tenant Alex Rivera', `Write to ${EMAIL}`);
const EMAIL_BOX = findWordBox(LINES, EMAIL);
const NAME_BOX = findWordBox(LINES, 'Rivera');
const SIGNATURE_BOX = { x: 0.6, y: 0.8, w: 0.3, h: 0.1 };
const TOP_HALF = getBoxCorners({ x: 0, y: 0, w: 1, h: 0.5 });
const WORD = { text: 'Rivera', caseSensitive: false };

async function createScan() {
  const storage = await createTestStorage();
  const { scan, pages } = await seedRecognizedScan(storage, [LINES]);
  return { storage, scanId: scan.id, page: pages[0] };
}

describe('an always-hidden word', () => {
  it('is covered although Redact was never opened', async () => {
    const storage = await createTestStorage();
    await addHiddenWord(storage, WORD);

    const { scan } = await seedRecognizedScan(storage, [LINES]);

    const [page] = await readRedactedPages(storage, scan.id);
    expect(page.isCovered(NAME_BOX)).toBe(true);
    expect(page.text).not.toContain('Rivera');
  });

  it('gives a scan that was saved earlier a redacted version', async () => {
    const { storage, scanId } = await createScan();

    await addHiddenWord(storage, WORD);

    expect(await getRedactionStatus(storage, scanId)).toMatchObject({
      hasRedaction: true,
      hiddenDetailCount: 1,
      unhiddenDetailCount: 1,
    });
  });

  it('is covered in a version that was applied before it was added', async () => {
    const { storage, scanId } = await createScan();
    await applyEdit(storage, scanId, hideAll);

    await addHiddenWord(storage, WORD);

    const [page] = await readRedactedPages(storage, scanId);
    expect(page.isCovered(NAME_BOX)).toBe(true);
  });

  it('covers its new text after it is edited', async () => {
    const { storage, scanId } = await createScan();
    await addHiddenWord(storage, WORD);
    await prepareRedactedPages(storage, scanId);
    const [word] = await listHiddenWords(storage.database);

    await updateHiddenWord(storage, { ...word, text: 'Tenant' });

    const [page] = await readRedactedPages(storage, scanId);
    expect(page.isCovered(findWordBox(LINES, 'Tenant'))).toBe(true);
    expect(page.isCovered(NAME_BOX)).toBe(false);
  });

  it('stays covered in an applied version after it is removed', async () => {
    const { storage, scanId } = await createScan();
    await addHiddenWord(storage, WORD);
    await applyEdit(storage, scanId, hideAll);
    const [word] = await listHiddenWords(storage.database);

    await removeHiddenWord(storage, word.id);

    const [page] = await readRedactedPages(storage, scanId);
    expect(page.isCovered(NAME_BOX)).toBe(true);
  });
});

describe('after a page is edited', () => {
  it('covers the rotated boxes before the page is recognised again', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, hideAll);

    await cropPage(storage, page, rotateCorners(FULL_FRAME, 2));

    const [redactedPage] = await readRedactedPages(storage, scanId);
    expect(redactedPage.isCovered(rotateBox(EMAIL_BOX, 2))).toBe(true);
    expect(redactedPage.isCovered(EMAIL_BOX)).toBe(false);
  });

  it('keeps a detail hidden that the next recognition misses', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, hideAll);

    await cropPage(storage, page, FULL_FRAME, []);
    await recognizePendingPages(storage, pageEngines);

    const [redactedPage] = await readRedactedPages(storage, scanId);
    expect(redactedPage.isCovered(EMAIL_BOX)).toBe(true);
  });

  it('keeps an always-hidden word covered that the next recognition misses', async () => {
    const { storage, scanId, page } = await createScan();
    await addHiddenWord(storage, WORD);
    await prepareRedactedPages(storage, scanId);

    await cropPage(storage, page, FULL_FRAME, []);
    await recognizePendingPages(storage, pageEngines);

    const [redactedPage] = await readRedactedPages(storage, scanId);
    expect(redactedPage.isCovered(NAME_BOX)).toBe(true);
  });

  it('covers a drawn box again after it was cropped away and back', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, drawBox(page, SIGNATURE_BOX));

    await cropPage(storage, page, TOP_HALF, LINES);
    await recognizePendingPages(storage, pageEngines);
    await applyEdit(storage, scanId, hideAll);
    await cropPage(storage, page, FULL_FRAME, LINES);
    await recognizePendingPages(storage, pageEngines);

    const [redactedPage] = await readRedactedPages(storage, scanId);
    expect(redactedPage.isCovered(SIGNATURE_BOX)).toBe(true);
  });
});

describe('after Apply', () => {
  it('hides what a recognition that was still pending finds', async () => {
    const storage = await createTestStorage();
    const { scan } = await seedPendingScan(storage, [LINES]);
    await applyEdit(storage, scan.id, hideAll);

    await recognizePendingPages(storage, pageEngines);

    const [page] = await readRedactedPages(storage, scan.id);
    expect(page.isCovered(EMAIL_BOX)).toBe(true);
  });

  it('hides the details of an added page', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, drawBox(page, SIGNATURE_BOX));

    await appendPage(storage, page, LINES);
    await recognizePendingPages(storage, pageEngines);

    const pages = await readRedactedPages(storage, scanId);
    expect(pages.map(({ isCovered }) => isCovered(EMAIL_BOX))).toEqual([false, true]);
  });

  it('hides on a retaken page the name that the user hid on the old one', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, drawBox(page, NAME_BOX));
    const retakenLines = createLines('Lease', 'Tenant Alex Rivera');

    await appendPage(storage, page, retakenLines);
    await commitRows(storage, (tx) => tx.run('DELETE FROM pages WHERE id = ?', [page.id]));
    await recognizePendingPages(storage, pageEngines);

    const [retakenPage] = await readRedactedPages(storage, scanId);
    expect(retakenPage.isCovered(findWordBox(retakenLines, 'Rivera'))).toBe(true);
  });

  it('still hides that name when Apply runs before the retaken page is recognised', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, drawBox(page, NAME_BOX));
    await appendPage(storage, page, LINES);
    await commitRows(storage, (tx) => tx.run('DELETE FROM pages WHERE id = ?', [page.id]));

    await applyEdit(storage, scanId, hideAll);
    await recognizePendingPages(storage, pageEngines);

    const [retakenPage] = await readRedactedPages(storage, scanId);
    expect(retakenPage.isCovered(NAME_BOX)).toBe(true);
  });

  it('keeps a name among the hidden texts after its page is deleted', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, drawBox(page, NAME_BOX));

    await appendPage(storage, page, []);
    await commitRows(storage, (tx) => tx.run('DELETE FROM pages WHERE id = ?', [page.id]));

    expect((await getRedactionStatus(storage, scanId)).hiddenTexts).toContain('Rivera');
  });

  it('counts an added page as unreviewed until the next Apply', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, hideAll);
    await appendPage(storage, page, LINES);
    await prepareRedactedPages(storage, scanId);
    expect((await getRedactionStatus(storage, scanId)).unreviewedPageCount).toBe(1);

    await applyEdit(storage, scanId, hideAll);

    expect((await getRedactionStatus(storage, scanId)).unreviewedPageCount).toBe(0);
  });

  it('does not suggest a deleted box again', async () => {
    const { storage, scanId, page } = await createScan();
    await applyEdit(storage, scanId, (edits, [email]) => deleteDetection(edits, email));

    await appendPage(storage, page, []);
    await recognizePendingPages(storage, pageEngines);

    expect(await getRedactionStatus(storage, scanId)).toMatchObject({
      hiddenDetailCount: 0,
      unhiddenDetailCount: 0,
    });
  });
});

it('renders and returns only the requested pages', async () => {
  const storage = await createTestStorage();
  await addHiddenWord(storage, WORD);
  const { scan, pages } = await seedRecognizedScan(storage, [LINES, LINES]);
  const initialPaths = await storage.files.listPaths();

  const result = await prepareRedactedPages(storage, scan.id, { pageIds: [pages[1].id] });

  expect(result.map(({ id }) => id)).toEqual([pages[1].id]);
  expect(await storage.files.listPaths()).toHaveLength(initialPaths.length + 1);
});

it('commits nothing once the pages are current', async () => {
  const { storage, scanId } = await createScan();
  await addHiddenWord(storage, WORD);
  await prepareRedactedPages(storage, scanId);
  const commitListener = vi.fn();
  storage.database.addCommitListener(commitListener);

  await prepareRedactedPages(storage, scanId);

  expect(commitListener).not.toHaveBeenCalled();
});

it('gives concurrent callers the same file', async () => {
  const { storage, scanId } = await createScan();
  await addHiddenWord(storage, WORD);

  const [first, second] = await Promise.all([
    prepareRedactedPages(storage, scanId),
    prepareRedactedPages(storage, scanId),
  ]);

  expect(first).toEqual(second);
});

it('replaces an out-of-date file all or nothing', () =>
  expectAtomicOperation(async (storage) => {
    const { scan } = await seedPendingScan(storage, [LINES]);
    await applyEdit(storage, scan.id, hideAll);
    await recognizePendingPages(storage, pageEngines);
    return () => prepareRedactedPages(storage, scan.id);
  }));
