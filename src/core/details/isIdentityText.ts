import type { Label, LabelKind } from './labels/labelKinds';
import { findMrzFormat } from './mrz/mrzFormats';
import type { AnalyzedText } from './types';

/** In characters. A card or passport page says little; a letter that names one says more. */
const MAX_DOCUMENT_LENGTH = 2000;
const MAX_SPARSE_CARD_LENGTH = 300;
const MIN_FIELD_COUNT = 2;

const FIELD_KINDS: readonly LabelKind[] = ['holderField', 'birthDate', 'idNumber'];

/** A title is printed in capitals or on a line of its own, and not inside a sentence. */
function isHeading(text: string, { start, end }: Label): boolean {
  const isDelimiter = (character: string) => /^[\n\f/]?$/.test(character);
  const isAlone = isDelimiter(text.charAt(start - 1)) && isDelimiter(text.charAt(end));
  return isAlone || !/[a-z]/.test(text.slice(start, end));
}

export function isIdentityText(
  { text, labels, mrzLines }: Pick<AnalyzedText, 'text' | 'labels' | 'mrzLines'>,
  hasFace: boolean,
): boolean {
  if (text.length > MAX_DOCUMENT_LENGTH) return false;
  if (findMrzFormat(mrzLines)) return true;

  const fieldCount = labels.filter(({ kind }) => FIELD_KINDS.includes(kind)).length;
  const titles = labels.filter(({ kind }) => kind === 'identityTitle');
  if (hasFace) return titles.length > 0 || fieldCount >= MIN_FIELD_COUNT;
  const minFieldCount = text.length <= MAX_SPARSE_CARD_LENGTH ? 1 : MIN_FIELD_COUNT;
  return fieldCount >= minFieldCount && titles.some((title) => isHeading(text, title));
}
