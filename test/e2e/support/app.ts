import { expect } from '@playwright/test';
import axe from 'axe-core';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

/** Screens lower in the stack stay mounted but hidden, so text must be filtered by visibility. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function expectNoSeriousAxeViolations(page) {
  await page.evaluate(axe.source);
  const findViolations = async () => {
    const { violations } = await page.evaluate(() => window.axe.run());
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  };
  // Polled, because contrast is too low while an overlay fades in.
  await expect.poll(findViolations, { timeout: 15_000 }).toEqual([]);
}
