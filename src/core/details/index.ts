export { detectDetails, detectDetailsInSteps } from './detectDetails';
export { findDetailSpans } from './findDetailSpans';
export { findHiddenWords, findHiddenWordSpans } from './hiddenWords/findHiddenWords';
export type { DetailSpan } from './types';
