import { mergeLookalikes } from '../text/lookalikes';
import { createTermSet } from '../text/vocabulary';
import type { CardLine } from './cardLines';
import { listWordKeys } from './lineTraits';
import { DOMAIN_SUFFIXES, MAIL_PROVIDERS } from './vocabulary/contactLabels';

const SUFFIX = `(?:${DOMAIN_SUFFIXES.join('|')})`;
const EMAIL_LABEL = /(?<![\w@.])(?:e-mai[l1i]|e ?mai[l1i]\b)(?!@) ?[:.-]?/i;
const INITIAL_LABEL = /^E[.-]?(?=[a-z][a-z\d._-]*@)/;
const EMAIL = /([a-z\d][\w.+'-]{0,63})@([a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,5})/i;
const WEBSITE = new RegExp(
  String.raw`\bw{3}\.? ?([a-z\d.-]{3,80})|(?<![\w@.-])([a-z\d-]{2,63}\.${SUFFIX})\b(?!@)`,
  'i',
);
const SHARED_MAILBOX =
  /^(?:info|contact|office|sales|hello|admin|mail|support|enquiries|service)@/i;
const MISREAD_INITIAL_L = /^[I1](?!nfo)(?=[a-z.])/;
const MIN_REPAIR_LENGTH = 3;

const mailProviders = createTermSet(MAIL_PROVIDERS);

/** Recognition adds spaces around signs, reads "." as "," and "@" as "©", and drops small dots. */
function restorePunctuation(text: string): string {
  return text
    .replace(EMAIL_LABEL, ' ')
    .replace(/ ?(?:@|(?<=\w ?)[©®](?= ?[a-z\d-]+\.)|[[(]at[\])]) ?/i, '@')
    .replace(/(?<=\w\w) ?([._]) ?(?=[\w.-]*@)/g, '$1')
    .replace(new RegExp(String.raw`(?<=@[\w.-]+) ?[., ] ?(?=${SUFFIX}\b|(?:co|ac)[.,])`, 'gi'), '.')
    .replace(/(?<=@[\w.-]+) ?[.,] ?(?=[a-z]{2}\b|[a-z]+\.[a-z]{2,3}$)(?!www)/g, '.')
    .replace(new RegExp(String.raw`(?<=@[\w-]+)(?=${SUFFIX}$)`, 'i'), '.');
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
  const startsWithWord = printedWords.some(
    (word) => address.toLowerCase().startsWith(word) && word.length > 1,
  );
  return startsWithWord ? address : address.replace(INITIAL_LABEL, '');
}

/** The holder's own address if there is one, otherwise a shared mailbox. */
export function findEmail(
  lines: readonly CardLine[],
  descriptiveLines: readonly CardLine[],
): string {
  const printedWords = descriptiveLines.flatMap((line) => listWordKeys(line.text));
  const addresses = lines.flatMap((line) => readEmail(line.text, printedWords) ?? []);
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
      const isMisread = start >= 0 && /\d|[a-z]I|^I[a-z]/.test(address.slice(start, end));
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
  const websites = lines.flatMap((line) => {
    const match = WEBSITE.exec(line.text);
    return match ? (match[1] ?? match[2]) : [];
  });
  return [email.split('@')[1] ?? '', ...websites]
    .flatMap((domain) => getDomainOwner(domain) ?? [])
    .filter((owner) => !mailProviders.has(owner));
}
