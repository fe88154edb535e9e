import { parse } from 'mrz';
import { findMrzLines, normalizeMrzLine } from './findMrzLines';
import { findMrzFormat } from './mrzFormats';
import { getSpanText } from '../../text/spans';

export interface MrzValues {
  /** As YYMMDD. */
  birthDate?: string;
  /** As YYMMDD. */
  expiryDate?: string;
  documentNumber?: string;
}

/** Reads the fields that the document prints elsewhere too. Missing rows and tails are filled. */
export function readMrzValues(text: string): MrzValues {
  const lines = findMrzLines(text).map((span) => normalizeMrzLine(getSpanText(text, span)));
  const format = findMrzFormat(lines);
  if (!format) return {};

  const rows = format.rowPatterns.map((pattern) => {
    const row = lines.find((line) => pattern.test(line)) ?? '';
    return row.padEnd(format.rowLength, '<').slice(0, format.rowLength);
  });
  const { fields } = parse(rows, { autocorrect: true });
  return {
    birthDate: fields.birthDate ?? undefined,
    expiryDate: fields.expirationDate ?? undefined,
    documentNumber: fields.documentNumber ?? undefined,
  };
}
