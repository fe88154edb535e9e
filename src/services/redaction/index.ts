export { applyRedaction, type RedactionRequest } from './applyRedaction';
export { loadScanRedaction } from './loadScanRedaction';
export { prepareRedactedPages, type RedactedPage } from './prepareRedactedPages';
export type { RedactionPage, ScanRedaction } from './readScanRedaction';
export { getCurrentRedactedPath, getPageHiddenBoxes, getSourceSignature } from './redactedFiles';
export { getPagesText } from './redactedText';
export {
  getRedactionStatus,
  summarizeRedaction,
  type RedactionStatus,
  type RedactionSummary,
} from './redactionStatus';
