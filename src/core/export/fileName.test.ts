import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildFileName, buildPageFileName } from '.';
import { removeHiddenText } from './removeHiddenText';

const buildName = (title, purpose = '') =>
  buildFileName({ title, purpose, fallbackTitle: 'Document' });

describe('buildFileName', () => {
  it.each([
    ['Lease 2027', 'flat rental', 'Lease 2027 - flat rental'],
    ['Receipt 18/12/2026, 17:42', '', 'Receipt 18-12-2026 17-42'],
    ['Müller 身份证', '', 'Müller 身份证'],
    ['../../etc/passwd', '', 'etc passwd'],
    ['<script>"a"</script>', '100% $&', 'script a script - 100'],
    ['🏠', 'bank', 'Document - bank'],
    ['CON', '', 'Document'],
  ])('names "%s" for "%s"', (title, purpose, expected) => {
    expect(buildName(title, purpose)).toBe(expected);
  });

  it('gives a valid name for any text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(text, text, (title, purpose) => {
        const name = buildPageFileName(buildName(title, purpose), 0, 200);
        expect(name).toMatch(/^[^./\\:*?"<>|%#\p{Cc}\p{Cf}]+ 001\.jpg$/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});

describe('removeHiddenText', () => {
  it.each([
    ['another case and accents', 'RIVÉRA passport', 'Rivera', 'passport'],
    ['a slip of recognition', 'Rivera passport', 'R1VERA', 'passport'],
    ['a word joined to another', 'alexrivera_passport', 'Rivera', 'passport'],
    ['a number grouped differently', 'Statement 31 92 68 19', '31926819', 'Statement'],
    ['the end of a number', 'Visa ending 4242', '4000056655664242', 'Visa ending'],
    ['a part of an address', 'Lease Linden Street', '27 Linden Street', 'Lease'],
    ['a date in another spelling', 'Certificate 14 March 88', '14.03.1988', 'Certificate'],
    ['a name in a machine-readable line', 'Rivera passport', 'P<UTORIVERA<<ALEX<<<', 'passport'],
    ['a Chinese name', '张伟的身份证', '张伟', 'Document'],
    ['nothing from an unrelated title', 'Boiler invoice 4471', 'Rivera', 'Boiler invoice 4471'],
  ])('removes %s', (_, title, hiddenText, expected) => {
    expect(buildName(removeHiddenText(title, [hiddenText]))).toBe(expected);
  });
});
