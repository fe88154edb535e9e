import type { AnalyzedText, DetailSpan, Recognizer } from '../types';
import { addressRecognizer } from './address';
import { birthDateRecognizer } from './birthDate';
import { cjkAddressRecognizer } from './cjkAddress';
import { emailRecognizer } from './email';
import { ibanRecognizer } from './iban';
import { labeledAccountRecognizer, labeledIdNumberRecognizer } from './labeledNumber';
import { longNumberRecognizer } from './longNumber';
import { mrzRecognizer } from './mrz';
import { nationalNumberRecognizer } from './nationalNumber';
import { paymentCardRecognizer } from './paymentCard';
import { labeledPhoneRecognizer, unlabeledPhoneRecognizer } from './phone';
import { sortCodeRecognizer } from './sortCode';
import { unexplainedNumberRecognizer } from './unexplainedNumber';

/** Most specific first: where spans overlap, the earlier recognizer names the category. */
const RECOGNIZERS: Recognizer[] = [
  emailRecognizer,
  mrzRecognizer,
  ibanRecognizer,
  nationalNumberRecognizer,
  birthDateRecognizer,
  labeledPhoneRecognizer,
  addressRecognizer,
  labeledIdNumberRecognizer,
  paymentCardRecognizer,
  sortCodeRecognizer,
  labeledAccountRecognizer,
  cjkAddressRecognizer,
  unexplainedNumberRecognizer,
  unlabeledPhoneRecognizer,
  longNumberRecognizer,
];

/** The spans of every recognizer, in order of precedence. They may overlap. */
export function runRecognizers(analysis: AnalyzedText): DetailSpan[] {
  return RECOGNIZERS.flatMap(({ category, findSpans }) =>
    findSpans(analysis).map(({ start, end }) => ({ category, start, end })),
  );
}
