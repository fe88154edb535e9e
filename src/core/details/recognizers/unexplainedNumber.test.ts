import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('unexplainedNumberRecognizer', () => {
  it.each([
    'IDENTITY CARD\nSurname BERG\nNationality UTOPIAN\n[938568]',
    'IDENTITY CARD\nSurname BERG\nNationality UTOPIAN\n[LKX0T4C7]',
  ])('marks %j', (markedText) => expectMarkedDetails('idNumber', markedText));

  it.each([
    'IDENTITY CARD\nSurname BERG\nHeight 168 cm',
    'IDENTITY CARD\nSurname BERG\nDate of expiry 0107 2034',
    'Delivery note\nName BERG\n93856',
  ])('ignores %j', expectNoDetails);
});
