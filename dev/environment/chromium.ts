import which from 'which';

import { setting } from './checkout';
import { SetupError } from './setup-error';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export interface ChromiumLaunch {
  executablePath: string;
  args: string[];
}

/** How to launch this machine's Chromium so that it talks to nobody but the page's server. */
export function findChromium(): ChromiumLaunch {
  const chosen = setting('CHROMIUM_PATH');
  const candidates = chosen ? [chosen] : COMMANDS;
  const [executablePath] = candidates.flatMap(
    command => which.sync(command, { nothrow: true }) ?? [],
  );
  if (!executablePath) {
    throw new SetupError(
      `Cannot find Chromium. Tried: ${candidates.join(', ')}.`,
      'Install it, or set CHROMIUM_PATH, in the environment or in .env, to the full path of Chromium or Chrome.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}
