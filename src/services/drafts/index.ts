export { addDraftPhoto, type DraftPhoto } from './addDraftPhoto';
export { observeCameraFrame, readPhotoSignature, type FrameObservation } from './cameraFrames';
export { listStoredPhotos, releaseDraftPhoto, storeDraftPhoto } from './draftPhotos';
export { adjustDraftPages, moveDraftPage, removeDraftPage } from './editDraftPages';
export { createDraft, discardDraft, openScanDraft } from './lifecycle';
export { pickDraftPhotos } from './pickDraftPhotos';
export { saveDraft } from './saveDraft';
