import { PAGE_LIMITS } from '@/core/capture';
import { UserFacingError } from '@/core/errors';
import type { ScanMode } from '@/core/model';
import { messages } from '@/i18n';
import { pickPhotos } from '@/platform/photoPicker';
import { removeTemporaryPhoto } from '@/platform/removeTemporaryPhoto';
import { warmUpPhotoImport, type PhotoSource } from '../photos';

/** Lets the user choose photos. More than `maxCount` are refused before any is decoded. */
export async function pickDraftPhotos(
  mode: ScanMode,
  maxCount = PAGE_LIMITS[mode],
): Promise<PhotoSource[]> {
  void warmUpPhotoImport();
  const photos = await pickPhotos(maxCount);
  // Browsers and older Android pickers do not enforce the count.
  if (photos.length > maxCount) {
    photos.forEach(({ uri }) => removeTemporaryPhoto(uri));
    throw new UserFacingError(messages.review.pageLimit[mode]);
  }
  return photos.map(({ uri, name }) => ({ uri, name: name ?? messages.capture.unnamedPhoto }));
}
