import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('shortIdNumberRecognizer', () => {
  it.each(['Employee no. [4471]', 'My licence number is [A4471]'])('marks %j', (markedText) =>
    expectMarkedDetails('idNumber', markedText),
  );

  it.each(['The licence costs 1500', 'Invoice no. 4471'])('ignores %j', expectNoDetails);
});

describe('accountEndingRecognizer', () => {
  it.each(['Transfer to savings ...[4471]', 'Visa ending in [4471]', 'Paid from [x4471]'])(
    'marks %j',
    (markedText) => expectMarkedDetails('account', markedText),
  );

  it.each(['For the year ending in 2025', 'Contents ........ 120'])('ignores %j', expectNoDetails);
});

describe('securityCodeRecognizer', () => {
  it.each(['CVV: [447]', 'PLATINUM\n[7997]\nC F FROST\n[3759 876543 21001]'])(
    'marks %j',
    (markedText) => expectMarkedDetails('account', markedText),
  );

  it('ignores a lone number on a page without a card number', () => expectNoDetails('Room\n412'));
});
