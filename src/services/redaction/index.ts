export { applyRedaction } from './applyRedaction';
export { loadScanRedaction } from './loadScanRedaction';
export { prepareRedactedPages } from './prepareRedactedPages';
export type { RedactionPage, ScanRedaction } from './readScanRedaction';
export { getCurrentRedactedPath, getPageHiddenBoxes, getSourceSignature } from './redactedFiles';
export { getPagesText } from './redactedText';
export { getRedactionStatus, summarizeRedaction, type RedactionSummary } from './redactionStatus';
