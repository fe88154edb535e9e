import { LETTERS } from '../../text/characters';
import { foldText } from '../../text/foldText';
import { mergeLookalikes } from '../../text/lookalikes';
import { getMatchSpan, type TextSpan } from '../../text/spans';

export interface Token extends TextSpan {
  foldedText: string;
  /** `foldedText` with lookalikes merged, so that a misread word has the same shape. */
  shape: string;
}

// Punctuation inside a name or phrase, which print and recognition add and drop freely.
const JOINER = String.raw`(?<=[${LETTERS}\d])[-‐‑–\u00ad'’_,<]{1,2}(?=[${LETTERS}\d\s]|$)`;
// A machine-readable line joins the surname to the document and country codes: "P<UTORIVERA<<".
const MRZ_PREFIX = String.raw`\b[PIVAC][A-Z<][A-Z]{3}(?=[A-Z<]{2,39}<<)`;
// An upper-case letter after a lower-case one marks a dropped space: "AnaRivera".
const WORD = `[${LETTERS}](?:(?![A-Z])[${LETTERS}]|(?<![a-z])[A-Z]){0,99}`;
const SURROGATE_PAIR = String.raw`[\ud800-\udbff][\udc00-\udfff]`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(${JOINER})|${MRZ_PREFIX}|${WORD}|\d{1,100}|${SURROGATE_PAIR}|\S`,
  'g',
);

const LETTER_LOOKALIKES: Record<string, string> = { m: 'rn', w: 'vv', c: 'e', q: 'g' };

function createToken(match: RegExpExecArray): Token {
  const foldedText = foldText(match[0]);
  const shape = mergeLookalikes(foldedText).replace(
    /[mwcq]/g,
    (letter) => LETTER_LOOKALIKES[letter],
  );
  const { start, end } = getMatchSpan(match);
  return { start, end, foldedText, shape };
}

/** Splits `text` wherever a whole word may begin or end. Each CJK character or sign is a token. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN))
    .filter(([, joiner]) => joiner === undefined)
    .map(createToken);
}
