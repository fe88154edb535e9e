import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('sortCodeRecognizer', () => {
  it.each(['Sort code [20-11-45]', 'Sort code: [40-47-84] Account: [70872490]'])(
    'marks %j',
    (markedText) => expectMarkedDetails('account', markedText),
  );

  it.each(['Printed 20-11-25', 'Account opened 20-11-2025'])('ignores %j', expectNoDetails);
});
