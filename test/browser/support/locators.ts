import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** A row, by the words that it starts with. */
export const row = (scope: Scope, start: string) =>
  button(scope, new RegExp(`^${start}`));

export const radio = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', { name });

export const tab = (scope: Scope, name: string) =>
  scope.getByRole('link', { name, exact: true });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const password = (scope: Scope, label = 'Password') =>
  scope.getByLabel(label, { exact: true });

/** Only what is on the screen in front: those under it stay in the page. */
export const words = (scope: Scope, text: string) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
