import { NATIONAL_NUMBER_FORMATS } from '../vocabulary/nationalNumbers';
import { createPatternRecognizer, isReference } from './patternRecognizer';

const FORMATS = Object.values(NATIONAL_NUMBER_FORMATS).join('|');

export const nationalNumberRecognizer = createPatternRecognizer({
  category: 'idNumber',
  source: 'text',
  pattern: new RegExp(String.raw`(?=[A-Z\dx*])(?<![\w+]|\d[./-])(?:${FORMATS})(?!\w|[./-]\d)`, 'g'),
  validate: (_, labelKinds) =>
    !isReference(labelKinds) && !labelKinds.includes('phone') && !labelKinds.includes('account'),
});
