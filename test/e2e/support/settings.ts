import { expect, type Page } from '@playwright/test';
import { getVisibleText, pressButton } from './app';

export async function deleteAllData(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await pressButton(page, 'Delete all');
  await expect(getVisibleText(page, 'All data has been deleted')).toBeVisible();
}

export async function openBackupDialog(page: Page, passphrase: string) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Back up' }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await page.getByLabel('Repeat passphrase').fill(passphrase);
}

/** Returns the path of the downloaded backup. */
export async function createBackup(page: Page, passphrase: string) {
  await openBackupDialog(page, passphrase);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create backup'),
  ]);
  return download.path();
}

export async function submitRestore(page: Page, backupPath: string, passphrase: string) {
  await page.goto('/settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Restore a backup' }).click(),
  ]);
  await fileChooser.setFiles(backupPath);
  await page.getByLabel('Passphrase').fill(passphrase);
  await pressButton(page, 'Restore');
}
