import type { CardFields, PageRecognition } from '../model';
import { repairMisreadings } from '../organizations';
import { listCardLines, type CardLine, type Phrase } from './cardLines';
import { findCompany } from './findCompany';
import { findEmail, listDomainOwners, repairEmail } from './findEmail';
import { findName } from './findName';
import { findPhone } from './findPhone';
import { findTitle } from './findTitle';
import { isDescriptiveLine } from './lineTraits';
import { removeCredentials } from './personName';
import { splitMixedLine } from './splitMixedLine';
import type { CardContext } from './types';

const STRAY_MARKS = /[®™©]|^[\s.,:;*_~·-]+|[\s:;*_~·]+$/g;

function listDescriptiveLines(lines: readonly CardLine[]): CardLine[] {
  return lines.filter((line) => isDescriptiveLine(line.text));
}

function cleanLine(line: CardLine): CardLine {
  if (!isDescriptiveLine(line.text)) return line;
  return { ...line, text: repairMisreadings(line.text.replace(STRAY_MARKS, '')) };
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
    title: titlePhrase?.text ?? '',
    company,
    phone: findPhone(lines),
    email: repairEmail(email, `${name} ${company}`),
  };
}
