import { UserFacingError } from '@/core/errors';
import { inspectPhoto, type PhotoFile } from '@/core/photos';
import { messages } from '@/i18n';
import type { ImportedPhoto, ImportOptions } from '@/imaging/photos';
import { readLocalUri } from '@/platform/readLocalUri';
import { queuePhotoTask } from './imagingModule';

export interface PhotoSource {
  uri: string;
  /** Identifies the file in error messages. */
  name: string;
}

async function readPhotoFile({ uri, name }: PhotoSource): Promise<PhotoFile> {
  const bytes = await readLocalUri(uri).catch((cause: unknown) => {
    throw new UserFacingError(messages.photos.unreadable(name), { cause });
  });
  const inspection = inspectPhoto(bytes);
  if ('problem' in inspection) throw new UserFacingError(messages.photos[inspection.problem](name));
  return { uri, bytes, format: inspection.format };
}

/** Makes a page from a photo. A file that cannot be used throws a `UserFacingError` that names it. */
export function importPhoto(source: PhotoSource, options: ImportOptions): Promise<ImportedPhoto> {
  return queuePhotoTask(async ({ decodePhoto, processPhoto }) => {
    const file = await readPhotoFile(source);
    const photo = await decodePhoto(file).catch((cause: unknown) => {
      throw new UserFacingError(messages.photos.damaged(source.name), { cause });
    });
    return processPhoto(photo, options);
  });
}

/** Call while the user is still choosing a photo. A failure is left for the import to report. */
export function warmUpPhotoImport(): Promise<void> {
  return queuePhotoTask((imaging) => imaging.warmUpProcessing()).catch(() => {});
}
