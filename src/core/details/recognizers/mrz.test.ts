import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('mrzRecognizer', () => {
  it.each([
    '[P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<]',
    'Misread: [L898902C30UTO7408120F1204150ZE184226B]',
    '[P«UTO ERIKSSON««ANNA]',
    '[I<UTOD231458907]',
    '[>>>>>>>>ANNA>>NOSSKIRE]',
  ])('marks %j', (markedText) => expectMarkedDetails('idNumber', markedText));

  it.each([
    '>>> THANK YOU <<<',
    'CHOLESTEROL < 200 MG PER DL',
    'GLUCOSE<100MGDL',
    'output << value << endl',
  ])('ignores %j', expectNoDetails);
});
