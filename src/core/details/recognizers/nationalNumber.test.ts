import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('nationalNumberRecognizer', () => {
  it.each([
    '[078-05-1120]',
    '[XXX-XX-1120]',
    '[QQ 12 34 56 C]',
    '[11010519491231002X]',
    '[RSSMRA85T10A562S]',
    '[123.456.789-09]',
    '[12345678Z]',
    '[GOVM800705MCLMLR01]',
    '[4821 7730 5562]',
    '[756.1234.5678.97]',
    '[85.07.30-033.61]',
    '[1 84 12 76 451 089 46]',
    '[19900101-1234]',
  ])('marks %j', (markedText) => expectMarkedDetails('idNumber', markedText));

  it.each(['Invoice no. 123-45-6789', 'Order 12345678Z'])('ignores %j', expectNoDetails);
});
