import { expect } from '@playwright/test';
import { openTab, pressButton } from './app';

/** The row or tile of a scan. Its name is the title followed by the date. */
export const getScanItem = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Goes from Scan Detail to the Library. */
export async function returnToLibrary(page) {
  await pressButton(page, 'Go back');
  await openTab(page, 'Library');
}

export function searchLibrary(page, query) {
  return page.getByRole('searchbox').fill(query);
}

/** Answers the open dialog that asks for one line of text. */
export async function submitPrompt(page, text) {
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toBeHidden();
}
