import type { Locator, Page } from '@playwright/test';

/** Counted by the page itself from now on, so that no tap of a test can be left out. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });
  return async () => (await counter.jsonValue()).count;
}

/** Taps a control's right end, and again whatever is drawn there next. From within the page, to be quick on a busy machine. */
export async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  await control.evaluate(async (element: HTMLElement) => {
    const { right, bottom } = element.getBoundingClientRect();
    element.click();
    await new Promise(requestAnimationFrame);
    (document.elementFromPoint(right - 30, bottom - 25) as HTMLElement).click();
  });
}
