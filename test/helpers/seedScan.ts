import { randomUUID } from 'node:crypto';
import { FULL_FRAME } from '@/core/geometry';
import { insertPages } from '@/db/pages';
import { insertScan } from '@/db/scans';
import { commitRows, withNewImages } from '@/services/storage';

/** Stores a scan. Each entry of `pages` overrides `Page` fields and may give the image `bytes`. */
export function seedScan(storage, { pages: pageOverrides = [{}], ...scanOverrides } = {}) {
  return withNewImages(storage, async (writeImage) => {
    const now = new Date().toISOString();
    const scan = {
      id: randomUUID(),
      mode: 'document',
      title: 'Untitled',
      folderId: null,
      tags: [],
      createdAt: now,
      updatedAt: now,
      pageCount: pageOverrides.length,
      ...scanOverrides,
    };
    const pages = [];
    for (const { bytes = Uint8Array.of(pages.length), ...overrides } of pageOverrides) {
      pages.push({
        id: randomUUID(),
        scanId: scan.id,
        index: pages.length,
        side: 'none',
        originalPath: await writeImage(bytes),
        processedPath: await writeImage(bytes),
        thumbnailPath: await writeImage(bytes),
        width: 1240,
        height: 1754,
        corners: FULL_FRAME,
        shadowRemoved: true,
        filter: 'color',
        orientationLocked: false,
        ocrStatus: 'done',
        ocrText: '',
        ...overrides,
      });
    }
    await commitRows(storage, async (tx) => {
      await insertScan(tx, scan);
      await insertPages(tx, pages);
    });
    return { scan, pages };
  });
}
