import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('birthDateRecognizer', () => {
  it.each([
    'DOB: [03/23/1988] EXP: 03/23/2026',
    'D.O.B. [23-Mar-88]',
    'She was born on [March 3rd, 1985].',
    'Date of birth\n[12 AUG/AOÛT 74]',
    'Date of blrth [12.08.1964]',
    'DATEOFBIRTH[12081964]',
    'Geburtsdatum [12.O8.1964]',
    'Né(e) le : [6 décembre 1965]',
    'Doğum Tarihi [29 Mayıs 1993]',
    '出生 [1988年8月16日]',
    '[昭和61年5月1日]生',
    'Date of birth [1Z.0B.1964]',
    'Okafor, Chidi [02/17/1984]\nCollected 04/24/2025',
    'DRIVER LICENSE\nDOB [10/31/1990]\nSex F\n[OCT90]',
  ])('marks %j', (markedText) => expectMarkedDetails('birthDate', markedText));

  it.each([
    'Invoice date 12.08.2024',
    'The idea was born in 1977.',
    'Place of birth Leeds, issued 01.02.2020',
  ])('ignores %j', expectNoDetails);
});
