import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('labeledIdNumberRecognizer', () => {
  it.each([
    'Passport No. [L898902C3]',
    'My driving licence is [D2H6862M].',
    'Passport [PH044712]',
    'Staff [EMP044712]',
    'ID: [AB-123456]',
    'Employee ID\n[004417]',
    'Docurnent Number [ZS 0000177]',
    'PASSPORTNO[X1234567]',
    'T.C. Kimlik No [10000000146]',
    'Steuer-ID [12 345 678 901]',
    '证件号码：[E12345678]',
  ])('marks %j', (markedText) => expectMarkedDetails('idNumber', markedText));

  it.each([
    'Licence valid for 12 months',
    'Tax ID required for 2024-2025',
    "I'd like 250000 of them",
    'Transaction ID 88421907',
  ])('ignores %j', expectNoDetails);
});

describe('labeledAccountRecognizer', () => {
  it.each([
    'Account number: [43817265]',
    'Acct. No. [00412-7781]',
    'A/C [0012 3456 7890]',
    'Transfer it to my account ending [88217340] today',
    'Kundennummer [700 412 883]',
    'N° de compte [00012345678]',
    '账号：[62220212020012]',
  ])('marks %j', (markedText) => expectMarkedDetails('account', markedText));

  it.each([
    'Account balance 1250000',
    'Account opened 01/02/2020',
    'Paid into the account: 12,500.00',
    'Card fee EUR 12500',
  ])('ignores %j', expectNoDetails);
});
