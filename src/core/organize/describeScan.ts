import { findDates, type CalendarDate } from '../dates';
import { hasLowerCase, normalizeSigns } from '../text/characters';
import { countLetters } from '../organizations';
import { findIssueDate } from '../receipts';
import { classifyScan } from './classifyScan';
import { findSender } from './findSender';
import type { ScanContent, ScanKind } from './types';
import { TOPIC_BY_KIND } from './vocabulary/folderTopics';

/** What a scan says about itself. Texts are as printed, and empty when unknown. */
export interface ScanDescription {
  kind: ScanKind;
  /** The person on a card, or the first line of a paper of unknown kind. */
  subject: string;
  sender: string;
  date?: { printedText: string; value: Date };
}

const MAX_TEXT_LENGTH = 4000;
const MIN_HEADING_LETTER_COUNT = 4;
const MAX_HEADING_LENGTH = 50;

function toDate({ year, month, day }: CalendarDate): Date {
  return new Date(year, month - 1, day);
}

function readDate(
  lines: string[],
  content: ScanContent,
  isMonthFirst: boolean,
): ScanDescription['date'] {
  const date = findIssueDate(lines);
  if (!date) return undefined;
  const readings = date.candidates.map(toDate);
  // A detected date stays private in every spelling.
  const privateTimes = content.privateTexts
    .flatMap((text) => findDates(text))
    .flatMap(({ candidates }) => candidates.map((candidate) => toDate(candidate).getTime()));
  if (readings.some((reading) => privateTimes.includes(reading.getTime()))) return undefined;

  const pastReadings = readings.filter((reading) => reading <= new Date(content.createdAt));
  const leadingNumber = Number.parseInt(date.text, 10);
  const monthFirstReading = pastReadings.find(
    (reading) => reading.getMonth() + 1 === leadingNumber,
  );
  const value = (isMonthFirst ? monthFirstReading : undefined) ?? pastReadings[0] ?? readings[0];
  return { printedText: date.text, value };
}

function isHeading(line: string): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    countLetters(line) >= MIN_HEADING_LETTER_COUNT &&
    !hasLowerCase(line[0])
  );
}

export function describeScan(content: ScanContent, isMonthFirst: boolean): ScanDescription {
  const { mode, card, receipt } = content;
  const text = normalizeSigns(content.text.slice(0, MAX_TEXT_LENGTH));
  const kind = classifyScan({ mode, text });
  if (card) return { kind, subject: card.name.trim(), sender: card.company.trim() };
  if (receipt) {
    return {
      kind,
      subject: '',
      sender: receipt.merchant,
      date: readDate([receipt.date], content, isMonthFirst),
    };
  }
  // Every name and date on an identity document is personal.
  if (TOPIC_BY_KIND[kind] === 'identity') return { kind, subject: '', sender: '' };

  const lines = text.split('\n');
  const subject = kind === 'document' && isHeading(lines[0]) ? lines[0] : '';
  const sender = findSender(lines);
  return {
    kind,
    subject,
    sender: subject.includes(sender) ? '' : sender,
    date: readDate(lines, content, isMonthFirst),
  };
}
