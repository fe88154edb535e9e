export { applyRedaction, type RedactionRequest } from './applyRedaction';
export { loadScanRedaction } from './loadScanRedaction';
export {
  listVisibleTextBlocks,
  prepareRedactedPages,
  type RedactedPage,
} from './prepareRedactedPages';
export type { RedactionPage, ScanRedaction } from './readScanRedaction';
export { getCurrentRedactedPath, getSourceSignature } from './redactedFiles';
export {
  getRedactionStatus,
  summarizeRedaction,
  type RedactionStatus,
  type RedactionSummary,
} from './redactionStatus';
