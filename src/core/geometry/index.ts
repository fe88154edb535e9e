export * from './box';
export * from './homography';
export * from './quad';
export * from './size';
export type * from './types';
