export type * from './shareRecord';
