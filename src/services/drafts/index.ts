export { addDraftPhoto, type DraftPhoto } from './addDraftPhoto';
export { observeCameraFrame, readPhotoSignature, type FrameObservation } from './cameraFrames';
export { adjustDraftPages, moveDraftPage, removeDraftPage } from './editDraftPages';
export { createDraft, discardDraft, openScanDraft } from './lifecycle';
export { pickDraftPhotos } from './pickDraftPhotos';
export { saveDraft } from './saveDraft';
