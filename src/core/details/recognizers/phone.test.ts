import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('labeledPhoneRecognizer', () => {
  it.each([
    'Tel.[5550134]',
    'Tel: [O77OO 9OO46l]',
    'Mobile: [07700900461]',
    '[4930901820] (fax)',
    'Phone:\n[12 34 56 78]',
    '电话：[01012345678]',
  ])('marks %j', (markedText) => expectMarkedDetails('phone', markedText));

  it.each(['Call 999', 'Phone bill 1,234,567.00'])('ignores %j', expectNoDetails);
});

describe('unlabeledPhoneRecognizer', () => {
  it.each([
    '[+44 (0)20 7946 0958]',
    '[+14155550134]',
    '[(212) 555-0147 ext. 12]',
    '[06.12.34.56.78]',
    '[030/901820]',
    '[555-0134]',
    '[13812345678]',
  ])('marks %j', (markedText) => expectMarkedDetails('phone', markedText));

  it.each([
    'Invoice 2026-004471',
    '1998-2004',
    '1 240 000,00',
    '12.345.678',
    '2026-01-05 12:20:39',
    '1 2 3 4 5 6 7 8',
    '9555060603162 1',
    'ISBN 978-3-16-148410-0',
  ])('ignores %j', expectNoDetails);
});
