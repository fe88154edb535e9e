import { findDates } from '../dates';
import type { PageRecognition, ReceiptFields } from '../model';
import { getPageText } from '../recognition';
import { getSpanText } from '../text/spans';

export function extractReceiptFields(pages: readonly PageRecognition[]): ReceiptFields {
  const text = pages.map((page) => getPageText(page.textBlocks)).join('\n');
  const [date] = findDates(text);
  return {
    merchant: text.split('\n')[0],
    date: date ? getSpanText(text, date) : '',
    total: /\btotal\D{0,40}(\d{1,9}[.,]\d\d)/i.exec(text)?.[1] ?? '',
  };
}
