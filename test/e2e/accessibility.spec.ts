import { BACKUP_FIXTURE_PASSPHRASE, BACKUP_FIXTURE_PATH } from '../helpers/formatFixtures';
import { expectNoSeriousAxeViolations, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { submitRestore } from './support/settings';

/** For each screen: a URL, the buttons to press by the start of their names, and a text it shows. */
const SCREENS = {
  home: ['/', [], 'Recent scans'],
  capture: ['/', ['Document Letters'], '0 pages'],
  library: ['/library', [], '2 pages'],
  sorting: ['/library', ['Sort by'], 'Oldest'],
  scanActions: ['/library', ['More actions for Identity'], 'Rename'],
  organize: ['/library', ['Smart Organize'], 'Accept all'],
  receipt: ['/library', ['Receipt '], 'Merchant'],
  card: ['/library', ['Business card '], 'Save to Contacts'],
  scan: ['/library', ['Identity card'], 'flat rental'],
  move: ['/library', ['Identity card', 'Move'], 'New folder'],
  deletion: ['/library', ['Identity card', 'Delete'], 'Delete this scan?'],
  redact: ['/library', ['Identity card', 'Redact'], 'Hide all'],
  review: ['/library', ['Identity card', 'Edit'], 'Retake'],
  crop: ['/library', ['Identity card', 'Edit', 'Crop'], 'Find edges'],
  look: ['/library', ['Identity card', 'Edit', 'Look'], 'Greyscale'],
  share: ['/library', ['Identity card', 'Share$'], / KB$/],
  shareOptions: ['/library', ['Identity card', 'Share$', 'More options'], 'Select none'],
  settings: ['/settings', [], 'Free plan'],
  backup: ['/settings', ['Back up'], 'Create backup'],
  hiddenWords: ['/settings/hidden-words', [], 'Rivera'],
  templates: ['/settings/watermarks', [], 'Standard'],
  template: ['/settings/watermarks/new', [], 'Opacity'],
  privacy: ['/settings/privacy', [], 'No tracking'],
  licenses: ['/settings/licenses', [], 'Inter typeface'],
  paywall: ['/paywall', [], 'No ads'],
};

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 390, 844],
]) {
  test.describe(`${colorScheme} at ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('no screen has a serious accessibility violation', async ({ page }, testInfo) => {
      test.slow();
      await submitRestore(page, BACKUP_FIXTURE_PATH, BACKUP_FIXTURE_PASSPHRASE);
      await expect(getVisibleText(page, 'Restored 3 scans')).toBeVisible();

      for (const [screenName, [url, buttonNames, text]] of Object.entries(SCREENS)) {
        await test.step(screenName, async () => {
          await page.goto(url);
          for (const name of buttonNames)
            await page
              .getByRole('button', { name: new RegExp(`^${name}`) })
              .last()
              .click();
          await expect(getVisibleText(page, text).first()).toBeVisible();
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          await expectNoSeriousAxeViolations(page);
          await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`) });
        });
      }
    });
  });
}
