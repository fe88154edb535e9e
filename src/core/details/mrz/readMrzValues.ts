import { parse } from 'mrz';
import type { MrzLine } from './findMrzLines';
import { findMrzFormat } from './mrzFormats';

export interface MrzValues {
  /** As YYMMDD. */
  birthDate?: string;
  /** As YYMMDD. */
  expiryDate?: string;
  documentNumber?: string;
}

/** `parse` gives null for a check digit that fails. A misread date would mislead other rules. */
function getVerifiedDate(date?: string | null, checkDigit?: string | null): string | undefined {
  return date && checkDigit && /^\d{6}$/.test(date) ? date : undefined;
}

/** Reads the fields that the document prints elsewhere too. Missing rows and tails are filled. */
export function readMrzValues(lines: readonly MrzLine[]): MrzValues {
  const format = findMrzFormat(lines);
  if (!format) return {};

  const rows = format.rowPatterns.map((pattern) => {
    const row = lines.find(({ text }) => pattern.test(text))?.text ?? '';
    return row.padEnd(format.rowLength, '<').slice(0, format.rowLength);
  });
  const { fields } = parse(rows, { autocorrect: true });
  return {
    birthDate: getVerifiedDate(fields.birthDate, fields.birthDateCheckDigit),
    expiryDate: getVerifiedDate(fields.expirationDate, fields.expirationDateCheckDigit),
    documentNumber: fields.documentNumber ?? undefined,
  };
}
