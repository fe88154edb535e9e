import {
  deleteDraftPhoto,
  insertDraftPhoto,
  listDraftPhotos,
  type DraftPhotoRow,
} from '@/db/draftPhotos';
import { readLocalUri } from '@/platform/readLocalUri';
import { removeTemporaryPhoto } from '@/platform/removeTemporaryPhoto';
import { commitRows, withNewImages, type AppStorage } from '../storage';
import type { DraftPhoto } from './addDraftPhoto';
import { commitDraftChange } from './lifecycle';

async function resolveStoredPhoto(
  storage: AppStorage,
  { draftId, pageId, path, name, replacedPageId }: DraftPhotoRow,
): Promise<DraftPhoto> {
  const source = { uri: await storage.files.getUri(path), name };
  return {
    draftId,
    pageId,
    source,
    replacedPageId: replacedPageId ?? undefined,
    isFromCamera: true,
    isStored: true,
  };
}

/** Moves a camera photo into private storage, where it survives the app being killed. */
export function storeDraftPhoto(storage: AppStorage, photo: DraftPhoto): Promise<DraftPhoto> {
  const { draftId, pageId, source, replacedPageId = null } = photo;
  return withNewImages(storage, async (writeImage) => {
    const path = await writeImage(await readLocalUri(source.uri));
    const row = { draftId, pageId, path, name: source.name, replacedPageId };
    await commitDraftChange(storage, draftId, (tx) => insertDraftPhoto(tx, row));
    removeTemporaryPhoto(source.uri);
    return resolveStoredPhoto(storage, row);
  });
}

export async function listStoredPhotos(
  storage: AppStorage,
  draftId: string,
): Promise<DraftPhoto[]> {
  const rows = await listDraftPhotos(storage.database, draftId);
  return Promise.all(rows.map((row) => resolveStoredPhoto(storage, row)));
}

/** Removes the photo's source file, whether it is stored or temporary. */
export async function releaseDraftPhoto(storage: AppStorage, photo: DraftPhoto): Promise<void> {
  if (photo.isStored) await commitRows(storage, (tx) => deleteDraftPhoto(tx, photo.pageId));
  else removeTemporaryPhoto(photo.source.uri);
}
