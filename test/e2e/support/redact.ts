import { expect } from '@playwright/test';
import { getButton, getVisibleText, pressButton } from './app';

const RECOGNITION_TIMEOUT_MS = 240_000;

/** Waits on Scan Detail until every page is recognised. */
export async function waitForRecognition(page) {
  await expect(getButton(page, 'Redact')).toBeVisible();
  await expect(getVisibleText(page, 'Looking for personal details')).toBeHidden({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  expect(await getButton(page, 'Retry text recognition').count()).toBe(0);
}

/** Goes from Scan Detail to Redact. */
export async function openRedact(page) {
  await pressButton(page, 'Redact');
  await expect(getButton(page, 'Hide all')).toBeVisible();
}

/** Goes from Redact back to Scan Detail. */
export async function applyRedaction(page) {
  await pressButton(page, 'Apply');
  await expect(page.getByRole('radio', { name: 'Redacted' })).toBeChecked();
}

/** Goes from Scan Detail through Redact and back. */
export async function hideAllAndApply(page) {
  await waitForRecognition(page);
  await openRedact(page);
  await pressButton(page, 'Hide all');
  await applyRedaction(page);
}
