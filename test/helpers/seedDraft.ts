import { randomUUID } from 'node:crypto';
import { getDraft } from '@/db/drafts';
import { addDraftPhoto } from '@/services/drafts/addDraftPhoto';
import { createDraft } from '@/services/drafts/lifecycle';
import { drawPhoto, INVOICE } from './papers';

let photoPromise;

/** A JPEG that is small enough to import hundreds of times in one test. */
export const getSmallPhoto = () =>
  (photoPromise ??= drawPhoto(INVOICE, { size: { width: 90, height: 120 } }));

export function createPhotoSource(bytes, name = 'photo.jpg') {
  return { uri: URL.createObjectURL(new Blob([bytes])), name };
}

export async function addSmallPhoto(storage, draftId, { replacedPageId, signal } = {}) {
  const source = createPhotoSource(await getSmallPhoto());
  await addDraftPhoto(
    storage,
    { draftId, pageId: randomUUID(), source, replacedPageId },
    { signal },
  );
  return getDraft(storage.database, draftId);
}

export async function seedDraft(storage, { mode = 'document', pageCount = 1 } = {}) {
  const draftId = await createDraft(storage, mode);
  for (let index = 0; index < pageCount; index++) await addSmallPhoto(storage, draftId);
  return getDraft(storage.database, draftId);
}
