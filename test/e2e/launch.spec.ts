import { getVisibleText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test('a fresh install opens on the three tabs', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab')).toContainText(['Home', 'Library', 'Settings']);
});

test('a second tab opens once the first is closed', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getVisibleText(secondTab, 'Inkveil is open in another tab')).toBeVisible();

  await page.close();
  await pressButton(secondTab, 'Retry');
  await expect(secondTab.getByRole('tab', { name: 'Home' })).toBeVisible();
});
