import { FULL_FRAME } from '@/core/geometry';

const IMAGE = { width: 1240, height: 1754, bytes: Uint8Array.of(1) };
const RENDERED_PAGE = { image: IMAGE, thumbnail: IMAGE };
const EMPTY_FRAME = { width: 24, height: 32, data: new Uint8Array(24 * 32 * 4) };

export const importPhoto = async () => ({
  original: IMAGE,
  adjustments: { corners: FULL_FRAME, shadowRemoved: true, filter: 'color' },
  page: RENDERED_PAGE,
  qualityIssues: [],
});
export const renderPage = async () => RENDERED_PAGE;
export const readFramePixels = async () => EMPTY_FRAME;
export const warmUpPhotoImport = async () => {};
