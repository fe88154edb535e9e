export type * from './recognition';
export * from './redaction';
export * from './scan';
export type * from './subscription';
