import { LETTERS } from '../../text/characters';
import { createPatternRecognizer } from './patternRecognizer';

const LOCAL_CHARACTER = String.raw`[${LETTERS}\d._%+'-]`;
// At the start of a line, "ana. berg@" is one name that recognition split.
const SPLIT_NAME = String.raw`(?:(?<=^|[\n\f]|: )[a-z\d]{1,20}[._] )?`;
const LOCAL_PART = `(?<!${LOCAL_CHARACTER})${SPLIT_NAME}${LOCAL_CHARACTER}{1,64}`;
const DOMAIN_LABEL = String.raw`[${LETTERS}\d-]{1,63}`;
const DOMAIN = String.raw`${DOMAIN_LABEL}(?:\.${DOMAIN_LABEL}){0,5}`;
// Recognition adds spaces around signs, and reads a dot as a comma or not at all.
const MISREAD_ENDING = String.raw`(?: ?[.,] ?| )(?:com|org|net|edu|gov)\b`;
const AT_DOMAIN = String.raw` ?[@©] ?${DOMAIN}(?:${MISREAD_ENDING}|\.[a-z]{2,24})`;
const SPELLED_DOMAIN = String.raw` ?[([]at[)\]] ?${DOMAIN}(?: ?[([]dot[)\]] ?${DOMAIN_LABEL}){0,3}`;

export const emailRecognizer = createPatternRecognizer({
  category: 'email',
  source: 'text',
  pattern: new RegExp(
    String.raw`${LOCAL_PART}(?:${AT_DOMAIN}|${SPELLED_DOMAIN}|@[a-z-]{5,63}\b)`,
    'gi',
  ),
});
