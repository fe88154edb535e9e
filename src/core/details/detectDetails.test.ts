import { describe, expect, it } from 'vitest';
import { DOCUMENT_CASES } from '../../../test/fixtures/detailDocuments';
import {
  BLOCK_PATTERNS,
  createGridPage,
  findCoveringCategory,
  isReadable,
} from '../../../test/helpers/details';
import { getCoverage, normalizeBox, rotateBox, scaleBox, type Box } from '../geometry';
import { getSum } from '../math';
import type { PageRecognition } from '../model';
import { detectDetails, detectDetailsInSteps } from './detectDetails';
import { convertToPage } from './layout/frame';

function transformText(page: PageRecognition, angle: number, transform: (box: Box) => Box) {
  return page.textBlocks.map((block) => ({
    ...block,
    angle,
    box: transform(block.box),
    words: block.words.map((word) => ({ ...word, box: transform(word.box) })),
  }));
}

describe.each(Object.entries(BLOCK_PATTERNS))('detectDetails with a block a %s', (_, pattern) => {
  describe.each(DOCUMENT_CASES)('$name', ({ drawing, hidden, readable }) => {
    const page = createGridPage(drawing, pattern);
    const [details] = detectDetails([page], { mode: 'document' });

    it('covers its personal details', () => {
      const categories = Object.keys(hidden).map((text) => [
        text,
        findCoveringCategory(details, page.getBox(text)),
      ]);
      expect(Object.fromEntries(categories)).toEqual(hidden);
    });

    it('leaves the rest readable', () => {
      expect(readable.filter((text) => !isReadable(details, page.getBox(text)))).toEqual([]);
    });
  });
});

describe('detectDetails', () => {
  const table = createGridPage(`


            Due date        Account number        Order number
            01.02.2026      43817265              88217340`);

  it('pairs labels with values on a skewed page', () => {
    const skew = (box: Box) => normalizeBox(convertToPage(scaleBox(box, table), 12), table);
    const page = { ...table, textBlocks: transformText(table, 12, skew) };

    expect(detectDetails([page], { mode: 'document' })).toMatchObject([
      [{ category: 'account', matchedText: '43817265' }],
    ]);
  });

  it('leaves the line under a long skewed value readable', () => {
    const page = createGridPage(`
            IBAN DE89 3704 0044 0532 0130 00
            Total 1,250.00`);
    const skew = (box: Box) => normalizeBox(convertToPage(scaleBox(box, page), 7), page);
    const textBlocks = transformText(page, 7, skew);
    const [details] = detectDetails([{ ...page, textBlocks }], { mode: 'document' });

    const coverages = details.map(({ box }) => getCoverage(skew(page.getBox('1,250.00')), box));
    expect(getSum(coverages)).toBeLessThan(0.5);
  });

  it('does not take the rows of a statement for an address', () => {
    const page = createGridPage(`
      FRESHWAY STORES 3312        41.72
      CORNER BAKERY 0441          12.10`);
    expect(detectDetails([page], { mode: 'document' })).toEqual([[]]);
  });

  it.each(['004-7120', '5447 1209 8311'])('leaves the code %s readable on a receipt', (code) => {
    expect(detectDetails([createGridPage(code)], { mode: 'receipt' })).toEqual([[]]);
  });

  it('covers a value that is printed sideways', () => {
    const textBlocks = transformText(table, 90, (box) => rotateBox(box, 1));
    const [details] = detectDetails([{ ...table, textBlocks }], { mode: 'document' });

    expect(findCoveringCategory(details, rotateBox(table.getBox('43817265'), 1))).toBe('account');
  });

  it.each([
    ['id', ['938568']],
    ['receipt', []],
  ] as const)('in %s mode finds %j in an unlabelled number', (mode, expected) => {
    const [details] = detectDetails([createGridPage('  938568')], { mode });
    expect(details.map(({ matchedText }) => matchedText)).toEqual(expected);
  });

  it('treats a card-shaped page after an identity document as its back', () => {
    const front = createGridPage('  IDENTITY CARD\n  Surname BERG');
    const back = { ...createGridPage('  93856'), width: 856, height: 540 };

    expect(detectDetails([front, back], { mode: 'document' })[1]).toHaveLength(1);
  });

  it('takes the earliest unlabelled date of an identity document for the birth date', () => {
    const page = createGridPage('  13.07.2016     30.03.1972     13.07.2026');

    expect(detectDetails([page], { mode: 'id' })).toMatchObject([
      [{ category: 'birthDate', matchedText: '30.03.1972' }],
    ]);
  });

  it('covers the widely spaced groups of a card number', () => {
    const page = createGridPage('  5412          7534          4471          2098');
    expect(detectDetails([page], { mode: 'id' })[0]).toHaveLength(4);
  });

  it('returns an empty list for a blank page', () => {
    expect(detectDetails([createGridPage('')], { mode: 'id' })).toEqual([[]]);
  });
});

describe('detectDetailsInSteps', () => {
  it('pauses at least once for each page', () => {
    const pages = Array.from({ length: 5 }, () => createGridPage('Account 43817265'));
    const steps = Array.from(detectDetailsInSteps(pages, { mode: 'document' }));
    expect(steps.length).toBeGreaterThanOrEqual(pages.length);
  });
});
