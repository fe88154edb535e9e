import { getButton, getVisibleText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { createBackup, submitRestore } from './support/settings';

async function submitWord(page, text) {
  await page.getByLabel('Word or phrase').fill(text);
  await pressButton(page, 'Save');
}

test.describe('always-hidden words', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/settings/hidden-words');
    await pressButton(page, 'Add word');
  });

  test('special characters are stored as text', async ({ page }) => {
    const text = `O'Neil "%_" <script> ../ $& (.*) 🙂`;
    await submitWord(page, text);
    await expect(getButton(page, text)).toBeVisible();
  });

  test('a word can be edited', async ({ page }) => {
    await submitWord(page, 'Rivera');
    await pressButton(page, 'Rivera');
    await submitWord(page, 'Lindqvist');
    await expect(page.getByRole('button', { name: /^Delete / })).toHaveAccessibleName(
      'Delete Lindqvist',
    );
  });

  test('a word can be deleted', async ({ page }) => {
    await submitWord(page, 'Rivera');
    await pressButton(page, 'Delete Rivera');
    await pressButton(page, 'Delete');
    await expect(getVisibleText(page, 'No words yet')).toBeVisible();
  });

  test('a word over 60 characters gives a field error', async ({ page }) => {
    await submitWord(page, 'a'.repeat(61));
    await expect(page.getByRole('alert')).toHaveText('Use 60 characters or fewer.');
  });
});

test('the appearance is remembered', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(241, 245, 249)',
  );
});

test("the licences include the models'", async ({ page }) => {
  await page.goto('/settings/licenses');
  await page.getByRole('button', { name: 'PP-OCRv4' }).click();
  await expect(page.getByRole('dialog')).toContainText('Apache License');
});

test('the production Paywall says that subscriptions are not available', async ({ page }) => {
  await page.goto('/settings');
  await pressButton(page, 'Upgrade');
  await expect(getVisibleText(page, 'Subscriptions are not available in this build')).toBeVisible();
});

test('a wrong backup passphrase gives a field error', async ({ page }) => {
  await submitRestore(page, await createBackup(page, 'harbour lantern'), 'another passphrase');
  await expect(page.getByRole('alert')).toContainText('Wrong passphrase');
});
