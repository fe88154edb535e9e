export * from './layoutWatermark';
export * from './missingGlyphs';
export { deriveReference } from './seed';
export * from './template';
export type { MeasureText } from './wrapText';
