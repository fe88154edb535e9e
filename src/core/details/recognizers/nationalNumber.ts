import { NATIONAL_NUMBER_FORMATS } from '../vocabulary/nationalNumbers';
import { createPatternRecognizer, isReference } from './patternRecognizer';

const FORMATS = Object.values(NATIONAL_NUMBER_FORMATS).join('|');
// A word boundary, or the end of a label that recognition joined to the digits.
const START = String.raw`(?:(?<![\w+]|\d[./-])|(?<=[A-Za-z]{4})(?=\d))`;

export const nationalNumberRecognizer = createPatternRecognizer({
  category: 'idNumber',
  source: 'text',
  pattern: new RegExp(String.raw`(?=[A-Z\dx*])${START}(?:${FORMATS})(?!\w|[./-]\d)`, 'g'),
  // A receipt's codes have these formats by chance, so there a number needs its label.
  validate: (_, labelKinds, { isReceipt }) =>
    !isReceipt &&
    !isReference(labelKinds) &&
    !labelKinds.includes('phone') &&
    !labelKinds.includes('account'),
});
