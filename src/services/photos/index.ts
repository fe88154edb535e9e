export type { RenderedPage, QualityIssue } from '@/core/photos';
export type { ImportedPhoto } from '@/imaging/photos';
export { importPhoto, warmUpPhotoImport, type PhotoSource } from './importPhoto';
export { findPhotoCorners, readFramePixels, renderFilterPreviews, renderPage } from './rendering';
