import { describe, expect, it } from 'vitest';
import {
  BLOCK_PATTERNS,
  createGridPage,
  findCoveringCategory,
  isReadable,
  markSpans,
  removeMarks,
} from '../../../../test/helpers/details';
import { findHiddenWords, findHiddenWordSpans } from './findHiddenWords';

function createWord(text: string, caseSensitive = false) {
  return { id: text, text, caseSensitive };
}

function expectMarkedWords(markedText: string, ...words: ReturnType<typeof createWord>[]) {
  const text = removeMarks(markedText);
  expect(markSpans(text, findHiddenWordSpans(text, words))).toBe(markedText);
}

describe('findHiddenWordSpans', () => {
  it.each([
    ['Rivera', "[RIVERA], [Rivera]'s, [Rivera]-Lopez, [rivera]_lease"],
    ['Rivera', 'Riverside, Riveras, River, Riviera, Oliveira'],
    ['Rivera', '[R1vera], [Rlvera], [Rivcra], [RIV ERA]'],
    ['Rivera', 'Ana[Rivera], [Rivera]2026'],
    ['Rivera', 'P<UTO[RIVERA]<<ANA<<<<'],
    ['Ana Rivera', 'Dear [Ana\nRivera], or [ANARIVERA]'],
    ['Ana Rivera', 'Ana Lopez and Luis Rivera'],
    ['Anderson', '[Ander-\nson], [Andersan], Sanderson'],
    ['José Muñoz', '[JOSE MUNOZ]'],
    ['Jose', '[José], [Jose\u0301]'],
    ['Müller', '[MUELLER], [Muller], [Mller]'],
    ['Weiß', '[WEISS], [WeiB]'],
    ["O'Brien", '[O’Brien], [OBRIEN]'],
    ['Ali', '[Ali], all, Alice'],
    ['4471', 'INV-[4471], 44712, 4472'],
    ['王小明', '姓名[王小明]性别男, [王 小 明]'],
    ['a.c', '[a.c], abc'],
    ['C++', '[C++], C'],
    ['.*', 'anything, [.*]'],
    ['$&', 'a [$&] b'],
    ['🏠', 'my [🏠], 🏡'],
  ])('finds %j in %j', (word, markedText) => expectMarkedWords(markedText, createWord(word)));

  it('honours caseSensitive', () => {
    expectMarkedWords('[Rose], rose, ROSE, [R0se]', createWord('Rose', true));
  });

  it('merges the matches of overlapping phrases', () => {
    expectMarkedWords('[Ana Maria Rivera]', createWord('Ana Maria'), createWord('Maria Rivera'));
  });

  it('finds nothing for a blank word', () => {
    expectMarkedWords('Ana Rivera', createWord(' '));
  });
});

describe.each(Object.entries(BLOCK_PATTERNS))('findHiddenWords with a block a %s', (_, pattern) => {
  const words = [createWord('Ana Rivera')];

  it('follows a phrase down its column', () => {
    const page = createGridPage(
      `
      The tenant is Ana          Rent is due
      Rivera, of Leeds           every month`,
      pattern,
    );
    const details = findHiddenWords(page, words);

    expect(findCoveringCategory(details, page.getBox('Ana'))).toBe('customWord');
    expect(findCoveringCategory(details, page.getBox('Rivera'))).toBe('customWord');
    expect(isReadable(details, page.getBox('Rent is due'))).toBe(true);
  });

  it('follows a phrase across the cells of a row', () => {
    const page = createGridPage(
      `
      First name       Last name
      Ana              Rivera`,
      pattern,
    );
    expect(findHiddenWords(page, words).map(({ matchedText }) => matchedText)).toEqual([
      'Ana',
      'Rivera',
    ]);
  });

  it('boxes each appearance once', () => {
    expect(findHiddenWords(createGridPage(' Dear Ana Rivera', pattern), words)).toHaveLength(1);
  });
});
