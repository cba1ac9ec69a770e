import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium itself logs each refused call, and each request made while offline. The app handles both. */
function isChromiumsOwnNote(message: ConsoleMessage) {
  if (!message.text().startsWith('Failed to load resource')) return false;
  return (
    message.text().includes('net::ERR_') ||
    (message.location().url.includes('/api/') &&
      message.text().includes('status of 4'))
  );
}

/** Collects what no test should see: a crash, a complaint in the console, a request to another origin. */
export function watchForFaults(
  context: BrowserContext,
  origin: string,
  faults: string[],
) {
  context.on('weberror', event =>
    faults.push(`Uncaught: ${event.error().stack || event.error()}`),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !isChromiumsOwnNote(message))
      faults.push(`Console: ${message.text()} (${message.location().url})`);
  });
  context.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin)
      faults.push(`Request to another origin: ${url}`);
  });
  return () => {
    for (const event of ['weberror', 'console', 'request'])
      context.removeAllListeners(event);
  };
}
