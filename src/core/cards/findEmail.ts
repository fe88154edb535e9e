import { mergeLookalikes } from '../text/lookalikes';
import { createTermSet } from '../text/vocabulary';
import type { CardLine } from './cardLines';
import { listWordKeys } from './lineTraits';
import { DOMAIN_SUFFIXES, SHARED_DOMAINS } from './vocabulary/contactLabels';

const SUFFIX = `(?:${DOMAIN_SUFFIXES.join('|')})`;
const INITIAL_LABEL = /^E[.-]?(?=[a-z][a-z\d._-]*@)/;
const EMAIL = /([a-z\d][\w.+'-]{0,63})@([a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,5})/i;
const WEBSITE = new RegExp(
  String.raw`\bw{3}\.? ?([a-z\d.-]{3,80})|(?<![\w@.-])([a-z\d-]{2,63}\.${SUFFIX})\b(?!@)`,
  'i',
);
const SHARED_MAILBOX =
  /^(?:info|contact|office|sales|hello|admin|mail|support|enquiries|service)@/i;
const MISREAD_INITIAL_L = /^[I1](?!nfo)(?=[a-z.])/;
const MISREAD_AT_SIGN = /\w\w[aegoOQ08?]$/;
const MIN_REPAIR_LENGTH = 3;

/** Applied in order. Each comment shows the misreading that the entry repairs. */
const PUNCTUATION_REPAIRS: [pattern: RegExp, replacement: string][] = [
  // E-mailana@corvane.com
  [/(?<![\w@.])(?:e-mai[l1i]|e ?mai[l1i]\b)(?!@) ?[:.-]?/i, ' '],
  // ana @ corvane.com, ana©corvane.com, ana(at)corvane.com
  [/ ?(?:@|(?<=\w ?)[©®](?= ?[a-z\d-]+\.)|[[(]at[\])]) ?/i, '@'],
  // ana. ruiz@corvane.com
  [/(?<=\w\w) ?([._]) ?(?=[\w.-]*@)/g, '$1'],
  // ana@corvane com
  [new RegExp(String.raw`(?<=@[\w.-]+) ?[., ] ?(?=${SUFFIX}\b|(?:co|ac)[.,])`, 'gi'), '.'],
  // ana@corvane.co. uk
  [/(?<=@[\w.-]+) ?[.,] ?(?=[a-z]{2}\b|[a-z]+\.[a-z]{2,3}$)(?!www)/g, '.'],
  // ana@cor vane. studio
  [/(?<=@[\w -]+\.?) (?=[\w -]*\.|(?<=\. ))/g, ''],
  // ana@corvanecom
  [new RegExp(String.raw`(?<=@[\w-]+)(?=${SUFFIX}$)`, 'i'), '.'],
];

const sharedDomains = createTermSet(SHARED_DOMAINS);

function restorePunctuation(line: string): string {
  return PUNCTUATION_REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    line,
  );
}

function listWebsites(lines: readonly CardLine[]): string[] {
  return lines.flatMap((line) => {
    const match = WEBSITE.exec(line.text);
    return match ? (match[1] ?? match[2]) : [];
  });
}

/** An "@" that was read as a letter or a digit is found by the web domain that follows it. */
function restoreAtSign(text: string, websites: readonly string[]): string {
  const domain = websites.find(
    (website) => text.endsWith(website) && MISREAD_AT_SIGN.test(text.slice(0, -website.length)),
  );
  return domain && !text.includes('@') ? `${text.slice(0, -domain.length - 1)}@${domain}` : text;
}

function readEmail(line: string, printedWords: readonly string[]): string | undefined {
  const text = restorePunctuation(line);
  const match = EMAIL.exec(text);
  if (!match) return undefined;
  const [address] = match;
  // A lower-case word of the name just before the address has lost its dot.
  const previousWord = text.slice(0, match.index).trim().split(/[ :]/).at(-1) ?? '';
  if (previousWord.length > 1 && printedWords.includes(previousWord))
    return `${previousWord}.${address}`;
  const startsWithWord = (candidate: string) =>
    printedWords.some((word) => word.length > 1 && candidate.toLowerCase().startsWith(word));
  if (startsWithWord(address)) return address;
  // A word of the name may have gained a space.
  const isSplitWord = /^[a-z]+$/.test(previousWord) && startsWithWord(previousWord + address);
  return isSplitWord ? previousWord + address : address.replace(INITIAL_LABEL, '');
}

/** The holder's own address if there is one, otherwise a shared mailbox. */
export function findEmail(
  lines: readonly CardLine[],
  descriptiveLines: readonly CardLine[],
): string {
  const printedWords = descriptiveLines.flatMap((line) => listWordKeys(line.text));
  const websites = listWebsites(lines);
  const addresses = lines.flatMap(
    ({ text }) => readEmail(restoreAtSign(text, websites), printedWords) ?? [],
  );
  const completeAddresses = addresses.filter((address) => /@.+\./.test(address));
  return (
    completeAddresses.find((address) => !SHARED_MAILBOX.test(address)) ?? completeAddresses[0] ?? ''
  );
}

/** Respells the parts of `email` that differ from a word of `printedText` only by lookalike characters. */
export function repairEmail(email: string, printedText: string): string {
  const withInitial = /^L/i.test(printedText) ? email.replace(MISREAD_INITIAL_L, 'l') : email;
  return listWordKeys(printedText)
    .filter((word) => word.length >= MIN_REPAIR_LENGTH && /^[a-z]+$/.test(word))
    .reduce((address, word) => {
      const start = mergeLookalikes(address.toLowerCase()).indexOf(mergeLookalikes(word));
      const end = start + word.length;
      const isMisread = start >= 0 && address.slice(start, end).toLowerCase() !== word;
      return isMisread ? address.slice(0, start) + word + address.slice(end) : address;
    }, withInitial);
}

/** "cs.northport.ac.uk" is owned by "northport". */
function getDomainOwner(domain: string): string | undefined {
  const labels = domain.toLowerCase().split('.').filter(Boolean).slice(0, -1);
  const isSuffix = (label: string) => label.length <= 2 || DOMAIN_SUFFIXES.includes(label);
  return labels.length > 1 && isSuffix(labels[labels.length - 1]) ? labels.at(-2) : labels.at(-1);
}

/** The names in the card's e-mail and web domains, which usually spell its company. */
export function listDomainOwners(lines: readonly CardLine[], email: string): string[] {
  return [email.split('@')[1] ?? '', ...listWebsites(lines)]
    .flatMap((domain) => getDomainOwner(domain) ?? [])
    .filter((owner) => !sharedDomains.has(owner));
}
