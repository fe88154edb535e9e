import { cp, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import fc from 'fast-check';
import sqlite from 'node-sqlite3-wasm';
import sharp from 'sharp';
import { drawPhoto, ID_BACK, ID_FRONT } from '../helpers/papers';
import { getButton, getVisibleText, pressButton } from './support/app';
import { findDatabaseFile, readStoredFiles } from './support/browserStorage';
import { importPhotos, importScan, saveScan } from './support/capture';
import { countWrites, killBrowserAtWrite } from './support/crash';
import { collectViolations, expect, test } from './support/fixtures';
import { applyRedaction, waitForRecognition } from './support/redact';

const STATE_QUERY = `SELECT
  (SELECT group_concat(pageCount) FROM scans) AS pageCounts,
  (SELECT group_concat(originalPath ORDER BY "index") FROM pages) AS pageOrder,
  (SELECT count(*) FROM draft_pages) AS draftPageCount,
  (SELECT count(*) FROM redacted_pages WHERE versionId IS NOT NULL) AS redactedPageCount,
  (SELECT count(*) FROM detections WHERE hidden) AS hiddenCount`;

async function seedDraft(page, photos) {
  await importPhotos(page, { photos });
}

async function seedRecognizedScan(page, photos) {
  await importScan(page, { photos });
  await waitForRecognition(page);
}

async function seedReorderedScan(page, photos) {
  await seedRecognizedScan(page, photos);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Move later');
  await expect(page.getByRole('radio', { name: 'Page 2' })).toBeChecked();
}

async function applyHideAll(page) {
  await pressButton(page, 'Redact');
  await pressButton(page, 'Hide all');
  await applyRedaction(page);
}

async function deleteScan(page) {
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getVisibleText(page, '1 scan deleted')).toBeVisible();
}

/** Asserts that rows and files agree and that nothing is pending, then summarises the rows. */
async function readConsistentState(page) {
  const files = await readStoredFiles(page);
  const databasePath = test.info().outputPath('inkveil.db');
  await writeFile(databasePath, findDatabaseFile(files).bytes);
  const database = new sqlite.Database(databasePath);
  try {
    expect(database.get('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
    expect(database.all("SELECT id FROM pages WHERE ocrStatus != 'done'")).toEqual([]);
    const imagePaths = [...files.keys()].filter((path) => path.startsWith('scans/')).sort();
    expect(imagePaths).toEqual(
      database.all('SELECT path FROM files ORDER BY path').map(({ path }) => `scans/${path}`),
    );
    await Promise.all(imagePaths.map((path) => sharp(files.get(path)).raw().toBuffer()));
    return database.get(STATE_QUERY);
  } finally {
    database.close();
  }
}

async function waitForConsistentState(page) {
  let state;
  await expect(async () => (state = await readConsistentState(page))).toPass({ timeout: 120_000 });
  return state;
}

// 30 kills in all.
for (const { name, killCount, seedProfile, runOperation } of [
  { name: 'Save', killCount: 6, seedProfile: seedDraft, runOperation: saveScan },
  { name: 'Apply', killCount: 10, seedProfile: seedRecognizedScan, runOperation: applyHideAll },
  { name: 'an edit', killCount: 7, seedProfile: seedReorderedScan, runOperation: saveScan },
  { name: 'Delete', killCount: 7, seedProfile: seedRecognizedScan, runOperation: deleteScan },
]) {
  test(`killing the browser during ${name} leaves the old or the new state`, async ({
    baseURL,
    launchOptions,
    viewport,
  }) => {
    test.slow();
    const violationLists = [];
    const getProfilePath = (profileName) => test.info().outputPath(profileName);
    async function openProfile(profileName, url) {
      const context = await chromium.launchPersistentContext(getProfilePath(profileName), {
        ...launchOptions,
        viewport,
        serviceWorkers: 'block',
      });
      violationLists.push(collectViolations(context, baseURL));
      const [page] = context.pages();
      await page.goto(url);
      await expect(
        getButton(page, 'Go back')
          .or(page.getByRole('tab', { name: 'Home' }))
          .first(),
      ).toBeVisible();
      return page;
    }

    const seedPage = await openProfile('seed', baseURL);
    await seedProfile(seedPage, [await drawPhoto(ID_FRONT), await drawPhoto(ID_BACK)]);
    const startUrl = seedPage.url();
    const oldState = await waitForConsistentState(seedPage);
    await seedPage.context().close();

    async function openSeedCopy(profileName) {
      await cp(getProfilePath('seed'), getProfilePath(profileName), { recursive: true });
      return openProfile(profileName, startUrl);
    }

    const controlPage = await openSeedCopy('control');
    const writeCount = await countWrites(controlPage, () => runOperation(controlPage));
    const newState = await waitForConsistentState(controlPage);
    await controlPage.context().close();
    expect(newState).not.toEqual(oldState);

    const [writeNumbers] = fc.sample(
      fc.subarray(
        Array.from({ length: writeCount }, (_, index) => index + 1),
        { minLength: killCount, maxLength: killCount },
      ),
      { seed: 30, numRuns: 1 },
    );
    for (const writeNumber of writeNumbers) {
      const page = await openSeedCopy(`kill-${writeNumber}`);
      await killBrowserAtWrite(page, writeNumber, () => runOperation(page));
      const relaunchedPage = await openProfile(`kill-${writeNumber}`, baseURL);
      expect([oldState, newState], `after write ${writeNumber}`).toContainEqual(
        await waitForConsistentState(relaunchedPage),
      );
      await relaunchedPage.context().close();
    }
    expect(violationLists.flat()).toEqual([]);
  });
}
