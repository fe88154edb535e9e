import { findPatternSpans } from '../../text/spans';
import type { Recognizer } from '../types';
import { createPatternRecognizer } from './patternRecognizer';
import { paymentCardRecognizer } from './paymentCard';

// Three or four digits could be a year or an amount, so each rule here needs a sign next to them.

const NUMBER_SIGN = String.raw`(?:\b(?:[Nn]o|[Nn]r|[Nn]umber|ID)\.?(?::| is)?|#) ?`;
const SHORT_CODE = String.raw`(?!19|20)[A-Z]?\d{4}`;
const OMITTED_DIGITS = String.raw`(?<!\.)\.{3}|…|\d{0,6}[*•]{2,16}|\bx{1,16}(?=\d{4})`;
const ENDING_PHRASE = String.raw`\bend(?:ing|ing in|ing with|s in|s with):? `;
const LABELED_SECURITY_CODE = /(?<=\b(?:cv[cv]2?|csc|security code)(?::| is)? ?)\d{3,4}(?!\d)/g;
const LONE_SECURITY_CODE = /(?<![^\n\f])(?!(?:19|20)\d\d)\d{3,4}(?![^\n\f])/g;
/** In characters. */
const MAX_PAYMENT_CARD_LENGTH = 250;

/** Straight after a sign for "number", or alone in its cell. */
export const shortIdNumberRecognizer = createPatternRecognizer({
  category: 'idNumber',
  source: 'text',
  pattern: new RegExp(
    String.raw`(?<=${NUMBER_SIGN})${SHORT_CODE}(?![\w/-]|[ .,]\d)|(?<![^\n\f])${SHORT_CODE}(?![^\n\f])`,
    'g',
  ),
  context: ['idNumber', 'identityTitle'],
});

/** The last digits of a card or an account: "ending in 4471", "...4471". */
export const accountEndingRecognizer = createPatternRecognizer({
  category: 'account',
  pattern: new RegExp(
    String.raw`(?:${OMITTED_DIGITS}|(?<=${ENDING_PHRASE})(?!19|20))\d{3,6}(?![\w*]|[.,]\d)`,
    'gi',
  ),
});

/** After its label, or alone on a page that is a payment card. */
export const securityCodeRecognizer: Recognizer = {
  category: 'account',
  findSpans(analysis) {
    const { foldedText, quantities } = analysis;
    const isPaymentCard =
      quantities.length === 0 &&
      foldedText.length <= MAX_PAYMENT_CARD_LENGTH &&
      paymentCardRecognizer.findSpans(analysis).length > 0;
    return [
      ...findPatternSpans(foldedText, LABELED_SECURITY_CODE),
      ...(isPaymentCard ? findPatternSpans(foldedText, LONE_SECURITY_CODE) : []),
    ];
  },
};
