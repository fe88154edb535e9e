import type { CardFields } from '../model';
import { splitPersonName } from './personName';

const LINE_BREAK = '\r\n';
const MAX_LINE_BYTE_COUNT = 75;

function escapeValue(value: string): string {
  return value.replace(/[\\,;]/g, (character) => `\\${character}`).replace(/\r\n?|\n/g, '\\n');
}

/** Continues a long line after a line break and a space, never inside a character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  const parts = [''];
  for (const character of line) {
    const extendedPart = parts[parts.length - 1] + character;
    if (encoder.encode(extendedPart).length > MAX_LINE_BYTE_COUNT) parts.push(` ${character}`);
    else parts[parts.length - 1] = extendedPart;
  }
  return parts.join(LINE_BREAK);
}

/** A vCard 3.0 (RFC 2426). */
export function formatVCard({ name, title, company, phone, email }: CardFields): string {
  const { familyName, givenName, prefix, suffix } = splitPersonName(name);
  const optionalProperties = [
    ['TITLE', title],
    ['ORG', company],
    ['TEL;TYPE=WORK', phone],
    ['EMAIL;TYPE=WORK', email],
  ].filter(([, value]) => value !== '');
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${[familyName, givenName, '', prefix, suffix].map(escapeValue).join(';')}`,
    `FN:${escapeValue(name || company)}`,
    ...optionalProperties.map(([property, value]) => `${property}:${escapeValue(value)}`),
    'END:VCARD',
  ];
  return lines.map((line) => foldLine(line) + LINE_BREAK).join('');
}
