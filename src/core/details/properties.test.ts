import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DOCUMENT_CASES } from '../../../test/fixtures/detailDocuments';
import { createGridPage } from '../../../test/helpers/details';
import { createTextBlock } from '../../../test/standIns/recognition';
import { SCAN_MODES } from '../model';
import { detectDetails, findDetailSpans, findHiddenWords, findHiddenWordSpans } from '.';

const PARAMETERS = { seed: 4471, numRuns: 200 };

// The `mrz` package has unbounded patterns, and is given rows of at most this length.
const MRZ_ROW_LENGTH = 44;

/** Pieces that begin a match of some recognizer. Repeated, they are its worst case. */
const FRAGMENTS = [
  ...['1', '1 ', '12-', '1.', '1,000', '+1 (2)', 'A', 'a', 'A1', 'A ', ' ', '\n', '<', 'A<', '*'],
  ...['a@', '@a.', 'GB29 ', 'P<UTO', 'IDFRA', 'D1FRA', '7408122F1204159', '12 May ', '1.2.1990 '],
  ...['DOB ', 'Account ', 'Address: ', 'date of birt', '4a. 3. 8. ', 'PASSPORT\n', 'Tel 5550134 '],
  ...[
    '12 High Street, ',
    'Apt 1\n',
    'Elm, ',
    'rue de ',
    '北京市',
    '1号',
    '年',
    'é',
    'İ',
    'ß',
    '🏠',
  ],
];
const HIDDEN_WORDS = ['a a a a b', 'Rivera', '北京'].map((text) => ({
  id: text,
  text,
  caseSensitive: false,
}));

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 2 })), {
    maxLength: 40,
    size: 'max',
  })
  .map((fragments) => fragments.join(''));
const fractionArbitrary = fc.integer({ min: 0, max: 50 }).map((percent) => percent / 100);
const boxArbitrary = fc.record({
  x: fractionArbitrary,
  y: fractionArbitrary,
  w: fractionArbitrary,
  h: fractionArbitrary,
});
const blockArbitrary = fc
  .tuple(textArbitrary, boxArbitrary, fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 359 })))
  .map(([text, box, angle]) => ({ ...createTextBlock(text, box), angle }));
const pageArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 4000 }),
  height: fc.integer({ min: 1, max: 4000 }),
  textBlocks: fc.array(blockArbitrary),
  faces: fc.array(boxArbitrary, { maxLength: 2 }),
  barcodes: fc.array(boxArbitrary, { maxLength: 2 }),
});

/* eslint-disable no-extend-native -- A `vi.spyOn` would keep the arguments of every call. */
/** Runs `operation`, and records the regular expressions that it executes. */
function recordPatterns(operation: () => void) {
  const sources = new Set<string>();
  let executionCount = 0;
  const { exec } = RegExp.prototype;
  RegExp.prototype.exec = function (this: RegExp, text) {
    if (text.length > MRZ_ROW_LENGTH) sources.add(this.source);
    executionCount++;
    return exec.call(this, text);
  };
  try {
    operation();
  } finally {
    RegExp.prototype.exec = exec;
  }
  return { sources: [...sources], executionCount };
}

function hasUnboundedQuantifier(source: string): boolean {
  return /[*+]|,\}/.test(source.replace(/\\./g, '').replace(/\[[^\]]*\]/g, ''));
}

function findAllSpans(text: string) {
  return [findDetailSpans(text), findHiddenWordSpans(text, HIDDEN_WORDS)];
}

describe('any input', () => {
  it('gives sorted, disjoint spans inside the text', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const spans of findAllSpans(text)) {
        const positions = [0, ...spans.flatMap(({ start, end }) => [start, end]), text.length];
        expect(positions).toEqual([...positions].sort((a, b) => a - b));
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives boxes inside the page', () => {
    const property = fc.property(pageArbitrary, fc.constantFrom(...SCAN_MODES), (page, mode) => {
      const [details] = detectDetails([page], { mode });
      for (const { box } of [...details, ...findHiddenWords(page, HIDDEN_WORDS)]) {
        expect(Math.min(box.x, box.y, box.w, box.h)).toBeGreaterThanOrEqual(0);
        expect(Math.max(box.x + box.w, box.y + box.h)).toBeLessThanOrEqual(1 + Number.EPSILON);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('is found as a hidden word where it stands in a sentence', () => {
    const wordArbitrary = fc
      .oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'grapheme', minLength: 1 }))
      .filter((text) => text.trim() !== '');
    const property = fc.property(wordArbitrary, fc.boolean(), (text, caseSensitive) => {
      const spans = findHiddenWordSpans(`for ${text} only`, [{ id: '', text, caseSensitive }]);
      expect(spans).not.toEqual([]);
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 2000 });
  });
});

describe('linear time', () => {
  it('bounds every quantifier, so a pattern does constant work at each position', () => {
    const pages = DOCUMENT_CASES.map(({ drawing }) => createGridPage(drawing));
    const { sources } = recordPatterns(() => {
      detectDetails(pages, { mode: 'document' });
      FRAGMENTS.forEach((fragment) => findAllSpans(fragment.repeat(MRZ_ROW_LENGTH + 1)));
    });
    expect(sources.filter(hasUnboundedQuantifier)).toEqual([]);
  });

  it.each(FRAGMENTS)('executes patterns in proportion to the repeats of %j', (fragment) => {
    const countExecutions = (repeatCount: number) =>
      recordPatterns(() => findAllSpans(fragment.repeat(repeatCount))).executionCount;
    expect(countExecutions(400)).toBeLessThan(5 * countExecutions(100));
  });

  it('executes patterns in proportion to the pages of a scan', () => {
    const countExecutions = (pageCount: number) => {
      const pages = Array.from({ length: pageCount }, (_, index) =>
        createGridPage(`Account ${43817000 + index}\nDOB 01.02.${1900 + index}`),
      );
      return recordPatterns(() => detectDetails(pages, { mode: 'document' })).executionCount;
    };
    expect(countExecutions(100)).toBeLessThan(11 * countExecutions(10));
  });
});
