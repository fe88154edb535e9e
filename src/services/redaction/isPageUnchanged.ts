import type { Page } from '@/core/model';
import type { Transaction } from '@/db/database';
import { getPage } from '@/db/pages';

/** False when `page` was deleted, or its image replaced, after it was read. */
export async function isPageUnchanged(tx: Transaction, page: Page): Promise<boolean> {
  return (await getPage(tx, page.id))?.processedPath === page.processedPath;
}
