import { expect, it } from 'vitest';
import { formatVCard } from './vCard';

const EMPTY_FIELDS = { name: '', title: '', company: '', phone: '', email: '' };
const listLines = (fields) => formatVCard({ ...EMPTY_FIELDS, ...fields }).split('\r\n');

it.each([
  ['Maya Lindqvist', 'N:Lindqvist;Maya;;;'],
  ['Dr. Lucia de la Vega, Ph.D.', 'N:de la Vega;Lucia;;Dr.;Ph.D.'],
  ['山田 健一', 'N:山田;健一;;;'],
  ['Maya', 'N:;Maya;;;'],
])('splits the name %s', (name, expected) => {
  expect(listLines({ name })).toContain(expected);
});

it('omits empty fields, and uses the company when there is no name', () => {
  expect(listLines({ company: 'Corvane' })).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;;;;',
    'FN:Corvane',
    'ORG:Corvane',
    'END:VCARD',
    '',
  ]);
});

it('escapes separators and line breaks', () => {
  expect(listLines({ title: 'a;b,c\\d $&\nEND:VCARD' })).toContain(
    String.raw`TITLE:a\;b\,c\\d $&\nEND:VCARD`,
  );
});

it('folds a long line at 75 bytes without splitting a character', () => {
  expect(listLines({ title: '😀'.repeat(20) })).toEqual(
    expect.arrayContaining([`TITLE:${'😀'.repeat(17)}`, ` ${'😀'.repeat(3)}`]),
  );
});
