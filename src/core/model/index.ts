export type * from './recognition';
export * from './redaction';
export * from './scan';
