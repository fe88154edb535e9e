import type { DetectionCategory } from '../../model';
import { resolveOverlaps } from '../resolveOverlaps';
import { getCodeStart } from '../text/codes';
import type { AnalyzedText, Findings, Recognizer } from '../types';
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
import { labeledPhoneRecognizer, misreadPhoneRecognizer, unlabeledPhoneRecognizer } from './phone';
import {
  accountEndingRecognizer,
  securityCodeRecognizer,
  shortIdNumberRecognizer,
} from './shortNumber';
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
  accountEndingRecognizer,
  securityCodeRecognizer,
  shortIdNumberRecognizer,
  cjkAddressRecognizer,
  misreadPhoneRecognizer,
  unexplainedNumberRecognizer,
  unlabeledPhoneRecognizer,
  longNumberRecognizer,
];

const CODE_CATEGORIES: readonly DetectionCategory[] = ['idNumber', 'account'];

export function runRecognizers(analysis: AnalyzedText): Findings {
  const spans = RECOGNIZERS.flatMap(({ category, findSpans }) =>
    findSpans(analysis).map(({ start, end }) => ({
      category,
      start: CODE_CATEGORIES.includes(category) ? getCodeStart(analysis.text, start) : start,
      end,
    })),
  );
  return { analysis, spans: resolveOverlaps(analysis.text, spans) };
}
