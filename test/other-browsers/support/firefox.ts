import browsingContextOf from 'selenium-webdriver/bidi/browsingContext.js';
import { Options } from 'selenium-webdriver/firefox.js';

import type { Engine, Folders } from './engine';
import { findProgram } from './programs';

const PREFERENCES = {
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  'ui.prefersReducedMotion': 1,
  // The driver switches off updates and telemetry. With no proxy and no names looked up, nothing else gets out either.
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  // 2 means the folder that browser.download.dir names.
  'browser.download.folderList': 2,
  'browser.download.alwaysOpenPanel': false,
};

export async function firefox({ downloads }: Folders): Promise<Engine> {
  const options = new Options()
    .setBinary(findProgram('firefox-esr'))
    .addArguments('-headless')
    .setPreference('browser.download.dir', downloads)
    .enableBidi();
  for (const [name, value] of Object.entries(PREFERENCES))
    options.setPreference(name, value);
  const faults: string[] = [];

  return {
    driverCommand: ['geckodriver', '--websocket-port=0'],
    capabilities: options,
    async prepare(driver) {
      const note = ({ level, text }) => level === 'error' && faults.push(text);
      await driver.script().addJavaScriptErrorHandler(note);
      await driver.script().addConsoleMessageHandler(note);
      // The window itself cannot be as narrow as a phone.
      const tab = await browsingContextOf(driver, {
        browsingContextId: await driver.getWindowHandle(),
      });
      await tab.setViewport(390, 844);
    },
    faults: async () => faults,
  };
}
