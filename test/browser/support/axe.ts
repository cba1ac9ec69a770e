import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

const AXE = new URL(import.meta.resolve('axe-core/axe.min.js'));

/** Checks the page as it stands against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  if (await page.evaluate('!window.axe'))
    await page.evaluate(await readFile(AXE, 'utf8'));
  const faults = await page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
  });
  expect(faults).toEqual([]);
}
