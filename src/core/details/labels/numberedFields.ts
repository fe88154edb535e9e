import { getMatchSpan } from '../../text/spans';
import type { Label, LabelKind } from './labelKinds';

/** The field numbers of ISO/IEC 18013-1, which European and North American licences print. */
const FIELD_KINDS: Record<string, LabelKind> = {
  '1': 'holderField',
  '2': 'holderField',
  '3': 'birthDate',
  '4a': 'otherDate',
  '4b': 'otherDate',
  '4c': 'holderField',
  '4d': 'idNumber',
  '5': 'idNumber',
  '7': 'holderField',
  '8': 'address',
  '9': 'holderField',
};

const FIELD_NUMBER = /(?<![a-z\d])(4 ?[a-d])(?![a-z])[.,)]?|(?<!\S)([1-35789])[.,)]/g;
const MIN_FIELD_COUNT = 3;

/** The field numbers of a driving licence, as labels. `foldedText` must have its dates masked. */
export function findNumberedFields(foldedText: string): Label[] {
  const fields = Array.from(foldedText.matchAll(FIELD_NUMBER), (match) => ({
    span: getMatchSpan(match),
    fieldNumber: (match[1] ?? match[2]).replace(' ', ''),
  }));
  // Passports and lists are numbered too, in other orders, but have no 4a or 4b.
  const fieldNumbers = new Set(fields.map(({ fieldNumber }) => fieldNumber));
  const hasValidityField = fieldNumbers.has('4a') || fieldNumbers.has('4b');
  if (!hasValidityField || fieldNumbers.size < MIN_FIELD_COUNT) return [];
  return fields.map(({ span, fieldNumber }) => ({ ...span, kind: FIELD_KINDS[fieldNumber] }));
}
