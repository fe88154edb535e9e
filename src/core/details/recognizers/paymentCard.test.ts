import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('paymentCardRecognizer', () => {
  it.each([
    '[4111111111111111]',
    '[3782 822463 10005]',
    '[5500-0000-0000-0004]',
    'Misread: [4111 1111 1111 1112]',
    'Misread: [4111111111111112]',
    'Misread: [54l2 75I2 34O2 3456]',
    'VISA [**** **** **** 4471]',
    '[411111XXXXXX1111]',
  ])('marks %j', (markedText) => expectMarkedDetails('account', markedText));

  it.each(['4006381333931 Pencil', 'Tracking 9400111899223100012'])('ignores %j', expectNoDetails);
});
