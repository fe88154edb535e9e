export { alignCorners, getPhotoBox } from './corners';
export * from './cropHandles';
export * from './draft';
export * from './observePage';
export type { PageSignature } from './pageSignature';
export * from './pageTracker';
