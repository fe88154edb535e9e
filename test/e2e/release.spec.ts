import { cp } from 'node:fs/promises';
import { startStaticServer } from '../../scripts/staticServer';
import { drawPhoto, ID_FRONT } from '../helpers/papers';
import { importScan } from './support/capture';
import { test as baseTest, expect } from './support/fixtures';
import { PRODUCTION_BUILD_DIRECTORY } from './support/globalSetup';
import { hideAllAndApply } from './support/redact';
import { readPdf, shareScan } from './support/share';

const test = baseTest.extend({
  /** Serves a copy of the production build with no special headers. */
  plainServer: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath('site');
    await cp(PRODUCTION_BUILD_DIRECTORY, directory, { recursive: true });
    const server = await startStaticServer(directory, { crossOriginIsolated: false });
    await provide(server);
    server.close();
  },
  baseURL: ({ plainServer }, provide) => provide(plainServer.url),
});

async function expectRedactedExport(page) {
  await importScan(page, { mode: 'id', photos: [await drawPhoto(ID_FRONT)] });
  await hideAllAndApply(page);
  const { text } = await readPdf((await shareScan(page)).bytes);
  expect(text).toContain('UTOPIA');
  expect(text).not.toContain('1988');
}

test('the main job runs on a plain static server', async ({ page }) => {
  await page.goto('/');
  await expectRedactedExport(page);
});

test('the content security policy names no other origin', async ({ page }) => {
  await page.goto('/');
  const policy = await page
    .locator('meta[http-equiv="Content-Security-Policy"]')
    .getAttribute('content');
  const sources = policy.split('; ').flatMap((directive) => directive.split(' ').slice(1));
  expect(policy).toContain("default-src 'self'");
  expect(sources.filter((source) => !/^('[a-z-]+'|blob:|data:)$/.test(source))).toEqual([]);
});

test('Home loads no engine', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(urls.filter((url) => url.includes('/engines/'))).toEqual([]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  });

  test('the main job runs offline after the first load', async ({ page, plainServer }) => {
    plainServer.close();
    await page.reload();
    await expectRedactedExport(page);
  });

  test('the app is installable', async ({ page, context }) => {
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    // Playwright's contexts are incognito, where no app can be installed.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });
});
