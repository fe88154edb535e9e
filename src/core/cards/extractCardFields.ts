import type { CardFields, PageRecognition } from '../model';
import { repairMisreadings } from '../organizations';
import { listCardLines, type CardLine, type Phrase } from './cardLines';
import { findCompany } from './findCompany';
import { findEmail, listDomainOwners, repairEmail } from './findEmail';
import { findName } from './findName';
import { findPhone } from './findPhone';
import { findTitle } from './findTitle';
import { containsCommonName, isDescriptiveLine, jobTitles } from './lineTraits';
import { isCredential, removeCredentials } from './personName';
import { splitMixedLine } from './splitMixedLine';
import type { CardContext } from './types';

// Recognition reads a sign that it does not know as a question mark.
const STRAY_MARKS = /[®™©?]|^[\s.,:;*_~·-]+|[\s:;*_~·]+$/g;
const JOINED_PUNCTUATION = /(?<=,)(?=[A-Za-z])|(?<=\.)(?=[A-Z][A-Za-z]{2})/g;
const JOINED_WORDS = /(?<=[A-Za-z][a-z]{2})(?<!Mac)(?=[A-Z][a-z.])/g;

function listDescriptiveLines(lines: readonly CardLine[]): CardLine[] {
  return lines.filter((line) => isDescriptiveLine(line.text));
}

/** Brands join words on purpose, so only a name or a title is split. */
function restoreSpaces(line: string): string {
  const text = line.replace(JOINED_PUNCTUATION, ' ');
  const spacedText = text.replace(JOINED_WORDS, ' ');
  return containsCommonName(spacedText) || jobTitles.hasTerm(spacedText) ? spacedText : text;
}

function cleanLine(line: CardLine): CardLine {
  if (!isDescriptiveLine(line.text)) return line;
  return { ...line, text: restoreSpaces(repairMisreadings(line.text.replace(STRAY_MARKS, ''))) };
}

function removeTrailingCredentials(title: string): string {
  return title
    .split(',')
    .filter((part, index) => index === 0 || !isCredential(part.trim()))
    .join(',');
}

function excludePhrase(context: CardContext, phrase: Phrase | undefined): CardContext {
  const descriptiveLines = context.descriptiveLines.filter((line) => !phrase?.lines.includes(line));
  return { ...context, descriptiveLines };
}

/**
 * Reads the fields from the most certain to the least. The e-mail address points to the name and
 * the company, and the name's position points to the title.
 */
export function extractCardFields(page: PageRecognition): CardFields {
  const printedLines = listCardLines(page);
  const email = findEmail(printedLines, listDescriptiveLines(printedLines));
  const clues = { email, domainOwners: listDomainOwners(printedLines, email) };
  const lines = printedLines.flatMap((line) => splitMixedLine(line, clues)).map(cleanLine);
  const context = { ...clues, lines, descriptiveLines: listDescriptiveLines(lines) };

  const namePhrase = findName(context);
  const contextWithoutName = excludePhrase(context, namePhrase);
  const titlePhrase = findTitle(contextWithoutName, namePhrase);
  const company = findCompany(excludePhrase(contextWithoutName, titlePhrase), namePhrase);
  const name = removeCredentials(namePhrase?.text ?? '');
  return {
    name,
    title: removeTrailingCredentials(titlePhrase?.text ?? ''),
    company,
    phone: findPhone(lines),
    email: repairEmail(email, `${name} ${company}`),
  };
}
