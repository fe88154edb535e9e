import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

type Scope = Page | Locator | FrameLocator;

export const getButton = (scope: Scope, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const pressButton = (scope: Scope, name: string) => getButton(scope, name).click();

/** Screens lower in the stack stay mounted but hidden, so text must be filtered by visibility. */
export const getVisibleText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function expectNoSeriousAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  const findViolations = async () => {
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  };
  // Polled, because contrast is too low while an overlay fades in.
  await expect.configure({ soft: true }).poll(findViolations, { timeout: 15_000 }).toEqual([]);
}
