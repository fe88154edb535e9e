import { expect } from '@playwright/test';
import { getVisibleText, pressButton } from './app';

export async function deleteAllData(page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await pressButton(page, 'Delete all');
  await expect(getVisibleText(page, 'All data has been deleted')).toBeVisible();
}

/** Returns the path of the downloaded backup. */
export async function createBackup(page, passphrase) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Back up' }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await page.getByLabel('Repeat passphrase').fill(passphrase);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create backup'),
  ]);
  return download.path();
}

export async function submitRestore(page, backupPath, passphrase) {
  await page.goto('/settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Restore a backup' }).click(),
  ]);
  await fileChooser.setFiles(backupPath);
  await page.getByLabel('Passphrase').fill(passphrase);
  await pressButton(page, 'Restore');
}
