import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('emailRecognizer', () => {
  it.each([
    'Write to [ana.rivera+rent@mail.example.co.uk].',
    '[JÖRG_BERG@EXAMPLE.DE]',
    'E-mail:[ana@example.org]',
    '[ana @ example.com]',
    '[ana@example, com]',
    '[ana@examplecom]',
    '[ana. berg@example.com]',
    '邮箱[li.na@example.cn]',
    'Write to [anna (at) example (dot) com]',
  ])('marks %j', (markedText) => expectMarkedDetails('email', markedText));

  it.each(['2 @ 4.50', 'Follow @inkveil', 'Copyright © Northgate Bank'])(
    'ignores %j',
    expectNoDetails,
  );
});
