import type { PageImage } from '@/core/model';
import type { Transaction } from '@/db/database';
import { getPage, updatePage } from '@/db/pages';
import { deletePageRecognition } from '@/db/recognition';
import { deleteRedactedFile } from '@/db/redactedVersions';

/**
 * Stores a new crop, rotation or filter of a saved page's photo, and discards what was derived from
 * the old image. Detections are kept: they are tied to the photo, not to the crop.
 */
export async function replacePageImage(
  tx: Transaction,
  pageId: string,
  image: Partial<PageImage> & Pick<PageImage, 'processedPath'>,
): Promise<void> {
  if ((await getPage(tx, pageId))?.processedPath === image.processedPath) return;
  await updatePage(tx, pageId, { ...image, ocrStatus: 'pending', ocrText: '' });
  await deletePageRecognition(tx, pageId);
  await deleteRedactedFile(tx, pageId);
}
