import { isStorageFullError, UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';
import type { ImportedPhoto, ImportOptions } from '@/imaging/photos';
import { readLocalUri } from '@/platform/readLocalUri';
import { loadImaging, queuePhotoTask } from './imagingModule';

export interface PhotoSource {
  uri: string;
  /** Identifies the file in error messages. */
  name: string;
}

/**
 * Makes a page from a photo. A file that cannot be used throws a `UserFacingError` that names it.
 * Decoding does not wait for `options` to resolve.
 */
export function importPhoto(
  { uri, name }: PhotoSource,
  options: ImportOptions | Promise<ImportOptions>,
): Promise<ImportedPhoto> {
  function throwUnreadable(cause: unknown): never {
    // On phones, decoding writes to the cache. The caller keeps the photo and retries a full disk.
    if (isStorageFullError(cause)) throw cause;
    throw new UserFacingError(messages.photos.unreadable(name), { cause });
  }
  return queuePhotoTask(
    async ({ inspectPhoto, decodePhoto, processPhoto, MAX_PHOTO_MEGAPIXELS }) => {
      const bytes = await readLocalUri(uri).catch(throwUnreadable);
      const inspection = inspectPhoto(bytes, MAX_PHOTO_MEGAPIXELS);
      if ('problem' in inspection) {
        throw new UserFacingError(messages.photos[inspection.problem](name, MAX_PHOTO_MEGAPIXELS));
      }
      const photo = await decodePhoto({ uri, bytes, ...inspection }).catch(throwUnreadable);
      return processPhoto(photo, options);
    },
  );
}

let warmUp: Promise<void> | undefined;

/** Call while the user is still choosing a photo. A failure is left for the import to report. */
export function warmUpPhotoImport(): Promise<void> {
  warmUp ??= loadImaging()
    .then((imaging) => imaging.warmUpProcessing())
    .catch(() => {});
  return warmUp;
}
