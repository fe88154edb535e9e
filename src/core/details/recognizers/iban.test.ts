import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('ibanRecognizer', () => {
  it.each([
    'Pay [GB29 NWBK 6016 1331 9268 19] today',
    '[de89370400440532013000]',
    'IBAN[NL91ABNA0417164300] please',
    'Misread: [GB29 NWBK 6016 1331 9268 18]',
    'Cut off: [DE89 3704 0044 0532 0130]',
    'von Ihrem Konto[DE89 3704 0044\n0532 0130 00] ab',
    '[BE68 5390 0754 7034] BIC GKCCBEBB',
  ])('marks %j', (markedText) => expectMarkedDetails('account', markedText));

  it.each(['Invoice AD1234567', 'DE12 is the name of the gate'])('ignores %j', expectNoDetails);
});
