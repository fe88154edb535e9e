import { hasDigit } from '../text/characters';
import {
  countLetters,
  cutAfterLegalForm,
  hasBusinessWord,
  hasInstitutionWord,
  hasLegalForm,
  isAddressLine,
  isContactLine,
  isGenericName,
} from '../organizations';
import { findBest, getWeightedScore } from '../scoring';
import { createTermMatcher } from '../text/termMatcher';
import { DOCUMENT_KINDS } from './vocabulary/documentKinds';

const WEIGHTS = {
  hasSenderLabel: 6,
  hasLegalForm: 4,
  hasInstitutionWord: 3,
  hasBusinessWord: 2,
  isLetterhead: 2,
  earliness: 1,
};
const MIN_SCORE = 2;
const MAX_WORD_COUNT = 7;
const MAX_LOWER_CASE_WORD_COUNT = 2;
const MIN_LETTER_COUNT = 3;
// Columns of one printed row, and the heading once it is masked.
const PART_SEPARATOR = / {2,}| [|·•–-] /;

const headings = createTermMatcher(...Object.values(DOCUMENT_KINDS).map((kind) => kind.headings));
const senderLabels = createTermMatcher({
  en: 'from, issued by, employer, company, supplier, seller, vendor, provider, insurer, landlord, lessor, agent',
  other:
    'absender, arbeitgeber, vermieter, employeur, bailleur, empresa, arrendador, locatore, werkgever, verhuurder, 销售方, 出租方, 单位',
});
const recipientLabels = createTermMatcher({
  en: 'to, attn, customer, client, employee, tenant, patient, name, dear, mr, mrs, ms',
  other:
    'kunde, empfänger, mieter, herr, herrn, frau, destinataire, locataire, cliente, 购买方, 御中, 様',
});

function isNameShaped(name: string): boolean {
  const words = name.split(' ');
  return (
    words.length <= MAX_WORD_COUNT &&
    words.filter((word) => /^[a-z]/.test(word)).length <= MAX_LOWER_CASE_WORD_COUNT &&
    countLetters(name) >= MIN_LETTER_COUNT &&
    !/\d[.,]\d\d/.test(name) &&
    !isAddressLine(name) &&
    !isContactLine(name) &&
    !isGenericName(name)
  );
}

function listCandidates(lines: readonly string[]) {
  return lines.flatMap((line, lineIndex) => {
    const colonIndex = line.indexOf(':');
    const previousLine = lines[lineIndex - 1] ?? '';
    const isBelowLabel = /(?::|\bto|\bfrom)$/i.test(previousLine);
    const labelAbove = isBelowLabel ? previousLine : '';
    const label = colonIndex < 0 ? labelAbove : line.slice(0, colonIndex);
    if (recipientLabels.hasTerm(label) && !senderLabels.hasTerm(label)) return [];
    // "Acme Ltd Date: 1 May" is a name followed by another column, not a label.
    const value = hasLegalForm(label) && !isGenericName(label) ? line : line.slice(colonIndex + 1);
    const hasSenderLabel = senderLabels.hasTerm(label);
    const isLabeled = value !== line;
    if (isLabeled && !hasSenderLabel) return [];
    return headings
      .maskTerms(value)
      .split(PART_SEPARATOR)
      .map((part) => ({ name: cutAfterLegalForm(part.trim()), lineIndex, hasSenderLabel }))
      .filter(({ name }) => isNameShaped(name));
  });
}

/** The organisation that issued a paper, or an empty string. */
export function findSender(lines: readonly string[]): string {
  const hasLetterhead = !headings.hasTerm(lines[0]) && !recipientLabels.hasTerm(lines[0]);
  const sender = findBest(
    listCandidates(lines),
    ({ name, lineIndex, hasSenderLabel }) =>
      getWeightedScore(WEIGHTS, {
        hasSenderLabel,
        hasLegalForm: hasLegalForm(name),
        hasInstitutionWord: hasInstitutionWord(name),
        hasBusinessWord: hasBusinessWord(name),
        isLetterhead: hasLetterhead && lineIndex === 0 && !hasDigit(name),
        earliness: 1 - lineIndex / lines.length,
      }),
    MIN_SCORE,
  );
  return sender?.name ?? '';
}
