import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildShareRequest, createShareFormSchema } from './shareRequest';
import { DEFAULT_TEMPLATE } from './watermarkTemplates';

const VALUES = {
  version: 'redacted',
  excludedPageIds: [],
  hasWatermark: true,
  purpose: 'flat rental',
  recipient: '',
  hasPassword: false,
  password: '',
};

function createContext({ pattern = DEFAULT_TEMPLATE.pattern, format = 'pdf' } = {}) {
  return {
    template: { ...DEFAULT_TEMPLATE, pattern },
    preferences: { format, isIdOnOneSheet: {} },
    seed: 'seed',
  };
}

describe('createShareFormSchema', () => {
  it.each([
    ['a blank purpose', { purpose: '  ' }, {}, ['purpose']],
    ['a 60-character purpose', { purpose: 'x'.repeat(60) }, {}, []],
    ['a 61-character purpose', { purpose: 'x'.repeat(61) }, {}, ['purpose']],
    ['no purpose without a watermark', { purpose: '', hasWatermark: false }, {}, []],
    [
      'no recipient for a pattern with one',
      {},
      { pattern: '{purpose} {recipient}' },
      ['recipient'],
    ],
    ['a short password', { hasPassword: true, password: 'abc' }, {}, ['password']],
    ['an unused password', { hasPassword: true }, { format: 'jpeg' }, []],
  ])('validates %s', (_, values, context, expectedFields) => {
    const { error } = createShareFormSchema(createContext(context)).safeParse({
      ...VALUES,
      ...values,
    });
    expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expectedFields);
  });
});

describe('buildShareRequest', () => {
  it('fills the default sentence', () => {
    expect(buildShareRequest(VALUES, createContext()).watermark.text).toBe(
      'For flat rental use only. Not valid otherwise.',
    );
  });

  it('fills the recipient and the date', () => {
    vi.setSystemTime(new Date(2027, 0, 8));
    onTestFinished(() => void vi.useRealTimers());
    const context = createContext({ pattern: '{purpose}, {recipient}, {date}' });
    expect(buildShareRequest({ ...VALUES, recipient: 'Oakfield' }, context).watermark.text).toBe(
      'flat rental, Oakfield, 8 Jan 2027',
    );
  });
});
