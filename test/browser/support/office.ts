import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { readPdf } from '../../support/read-pdf';

/** A row, by the words that it starts with. */
export const row = (page: Page, start: string) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) });

export const tab = (page: Page, name: string) =>
  page.getByRole('link', { name, exact: true });

export const password = (page: Page, label = 'Password') =>
  page.getByLabel(label, { exact: true });

export async function downloadOpenReport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    ...(await readPdf(await readFile(await download.path()))),
  };
}
