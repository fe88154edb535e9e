export * from './blurTexture';
export * from './edits';
export * from './mergeDetails';
export * from './pixelBoxes';
export * from './placement';
export * from './visibleText';
