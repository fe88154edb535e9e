import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getBoxCenter } from '@/core/geometry';
import { DETECTION_CATEGORIES } from '@/core/model';
import { getPageText } from '@/core/recognition';
import { addDetection, createEdits, setCategoriesHidden } from '@/core/redaction';
import { insertPages } from '@/db/pages';
import { updateScan } from '@/db/scans';
import { recognizePendingPages } from '@/services/recognition/recognitionQueue';
import { replacePageImage } from '@/services/recognition/replacePageImage';
import { applyRedaction, loadScanRedaction, prepareRedactedPages } from '@/services/redaction';
import { commitRows, withNewImages } from '@/services/storage';
import { createStandInEngines, createTextBlock } from '../standIns/recognition';
import { seedScan } from './seedScan';

const PAGE_SIZE = { width: 420, height: 594 };
const CHARACTER_WIDTH = 0.02;

/** One line of text under another. */
export function createLines(...texts: string[]) {
  return texts.map((text, index) =>
    createTextBlock(text, {
      x: 0.1,
      y: 0.1 + index * 0.15,
      w: text.length * CHARACTER_WIDTH,
      h: 0.03,
    }),
  );
}

export function findWordBox(textBlocks, text) {
  return textBlocks.flatMap((block) => block.words).find((word) => word.text === text).box;
}

const textBlocksByUri = new Map();

/** Stand-in engines that read from each page image the text that it was created with. */
export const pageEngines = {
  ...createStandInEngines(),
  ocrEngine: {
    recognize: (uri, region?) =>
      createStandInEngines({ textBlocks: textBlocksByUri.get(uri) }).ocrEngine.recognize(
        uri,
        region,
      ),
  },
};

/** A white JPEG. Bytes after its end marker make it unique. */
async function createPageImage(textBlocks) {
  const create = { ...PAGE_SIZE, channels: 3, background: 'white' };
  const bytes = Buffer.concat([
    await sharp({ create }).jpeg().toBuffer(),
    Buffer.from(randomUUID()),
  ]);
  textBlocksByUri.set(`data:image/jpeg;base64,${bytes.toString('base64')}`, textBlocks);
  return bytes;
}

/** Stores a scan with one pending page for each list of text blocks. */
export async function seedPendingScan(storage, pageTextBlocks, scanOverrides = {}) {
  const images = await Promise.all(pageTextBlocks.map(createPageImage));
  const pages = images.map((bytes) => ({ bytes, ...PAGE_SIZE, ocrStatus: 'pending' }));
  return seedScan(storage, { ...scanOverrides, pages });
}

export async function seedRecognizedScan(storage, pageTextBlocks) {
  const seeded = await seedPendingScan(storage, pageTextBlocks);
  await recognizePendingPages(storage, pageEngines);
  return seeded;
}

async function commitWithImage(storage, textBlocks, task) {
  await withNewImages(storage, async (writeImage) => {
    const path = await writeImage(await createPageImage(textBlocks));
    await commitRows(storage, (tx) => task(tx, path));
  });
}

/** Crops `page` to `corners`, as Review does. Its next recognition reads `textBlocks`. */
export function cropPage(storage, page, corners, textBlocks = []) {
  return commitWithImage(storage, textBlocks, (tx, processedPath) =>
    replacePageImage(tx, page.id, { processedPath, corners }),
  );
}

/** Adds a pending page after `lastPage`, as Review does. */
export function appendPage(storage, lastPage, textBlocks) {
  return commitWithImage(storage, textBlocks, async (tx, processedPath) => {
    const index = lastPage.index + 1;
    await insertPages(tx, [
      { ...lastPage, id: randomUUID(), index, processedPath, ocrStatus: 'pending' },
    ]);
    await updateScan(tx, lastPage.scanId, { pageCount: index + 1 });
  });
}

/** The request that Redact sends after `edit(edits, detections)`. */
export async function createRedactionRequest(storage, scanId, edit) {
  const { pages, style } = await loadScanRedaction(storage, scanId);
  const detections = pages.flatMap((page) => page.storedDetections);
  const reviewedIds = new Set(detections.map(({ id }) => id));
  return { scanId, edits: edit(createEdits(style), detections), reviewedIds };
}

export async function applyEdit(storage, scanId, edit) {
  return applyRedaction(storage, await createRedactionRequest(storage, scanId, edit));
}

export function hideAll(edits, detections) {
  return setCategoriesHidden(edits, detections, DETECTION_CATEGORIES, true);
}

export function drawBox(page, box) {
  return (edits) => addDetection(edits, page, { id: randomUUID(), box, matchedText: null });
}

/** For each page as it would be shared: its text, and a test of whether a box's centre is black. */
export async function readRedactedPages(storage, scanId) {
  const pages = await prepareRedactedPages(storage, scanId);
  return Promise.all(
    pages.map(async ({ path, width, height, textBlocks }) => {
      const pixels = await sharp(await storage.files.read(path))
        .grayscale()
        .raw()
        .toBuffer();
      const isCovered = (box) => {
        const [x, y] = getBoxCenter(box);
        return pixels[Math.floor(y * height) * width + Math.floor(x * width)] < 20;
      };
      return { text: getPageText(textBlocks), isCovered };
    }),
  );
}
