import { normalizeSigns } from '../text/characters';
import type { PageRecognition, ReceiptFields } from '../model';
import { getPageText } from '../recognition';
import { findIssueDate } from './findIssueDate';
import { findMerchant } from './findMerchant';
import { findTotal } from './findTotal';

export function extractReceiptFields(pages: readonly PageRecognition[]): ReceiptFields {
  const blocksByPage = pages.map(({ textBlocks }) =>
    textBlocks
      .filter((block) => block.text !== '')
      .map((block) => ({ ...block, text: normalizeSigns(block.text) })),
  );
  const lines = blocksByPage.flatMap((blocks) => getPageText(blocks).split('\n'));
  return {
    merchant: findMerchant(blocksByPage[0] ?? []),
    date: findIssueDate(lines)?.text ?? '',
    total: findTotal(lines),
  };
}
