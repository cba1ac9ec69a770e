import type { Page } from '@playwright/test';

/** As the browser's Forward button would, which spares loading the website again. */
export function goWithinApp(page: Page, address: string) {
  return page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}
