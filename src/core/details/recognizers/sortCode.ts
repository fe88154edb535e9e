import { createPatternRecognizer } from './patternRecognizer';

/** A British sort code, which without its label reads as a date. */
export const sortCodeRecognizer = createPatternRecognizer({
  category: 'account',
  source: 'text',
  pattern: /(?<![\d-])\d\d-\d\d-\d\d(?![\d-])/g,
  context: ['account'],
});
