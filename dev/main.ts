import getPort from 'get-port';

import { DEMO_ORGANISATION, teamAt } from './demo/accounts';
import { prepareDemo } from './demo/prepare-demo';
import { writeSamples } from './demo/samples';
import { inCheckout, setting } from './environment/checkout';
import { databaseUrl, ensureDatabase } from './environment/postgres';
import { exitOnError, SetupError } from './environment/setup-error';
import { liveWebsite, MAILBOX_PATH } from './live-website';
import { type LocalSite, LOOPBACK, startLocalSite } from './local-site';

const SAMPLES = inCheckout('.dev-data/samples');

async function choosePort(): Promise<number> {
  const port = Number(setting('PORT') ?? 3000);
  const advice = 'choose another: PORT=3100 npm run dev';
  if (!Number.isInteger(port) || port < 1 || port > 65_535)
    throw new SetupError(
      'PORT must be a whole number from 1 to 65535.',
      `Leave it out, or ${advice}`,
    );
  if ((await getPort({ port, host: LOOPBACK })) !== port)
    throw new SetupError(
      `Cannot listen on ${LOOPBACK}:${port}: the port is taken.`,
      `Stop the program that has it, or ${advice}`,
    );
  return port;
}

async function start(): Promise<void> {
  const place = {
    port: await choosePort(),
    databaseUrl: databaseUrl(),
    mediaDir: inCheckout(setting('MEDIA_DIR') ?? '.dev-data/media'),
  };
  await ensureDatabase(place.databaseUrl);

  // Vite needs the listening server for its socket, so a page that is asked for early waits for it.
  const site: LocalSite = await startLocalSite(place, async (...request) => {
    (await website)(...request);
  });
  const website = liveWebsite(site);
  await Promise.all([website, prepareDemo(site), writeSamples(SAMPLES)]);

  const { admin } = teamAt();
  console.log(`
  Stowshot is running at ${site.url}

  Sign in to ${DEMO_ORGANISATION} as ${admin.email}, password ${admin.password}

  All test logins   dev/README.md
  Mailbox           ${site.url}${MAILBOX_PATH}
  Pictures to try   ${SAMPLES}
`);
}

await start().catch(exitOnError);
