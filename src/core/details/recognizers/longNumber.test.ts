import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('longNumberRecognizer', () => {
  it.each([
    'Supply point [1900012345]',
    'Current plus #[4417-2209]',
    'Anlage Nr. [12/345/678/9012345678]',
    'Ratepayer [441207]',
    'Policy: [MPV/447/1209]',
    'Henkilönumero [20447]',
    'They issued me [D447-1209-8311] today.',
    'What is the limit for [4006381333931]?',
    'Chart [A0044712]\n10000011 a\n10000012 b\n10000013 c\n10000014 d\n10000015 e',
  ])('marks %j', (markedText) => expectMarkedDetails('account', markedText));

  it.each([
    'Invoice 1900012345',
    '4006381333931 Pencil',
    'Platelets 150000 - 400000',
    'Printed 20260109',
    'https://example.com/p/1900012345',
    '10000011 a\n10000012 b\n10000013 c\n10000014 d\n10000015 e\n10000016 f\n10000017 g',
  ])('ignores %j', expectNoDetails);
});
