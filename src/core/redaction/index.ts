export * from './blurTexture';
export * from './pixelBoxes';
