import {
  createLogger,
  createSmtpMailer,
  type ServerParts,
  startServer,
} from '@stowshot/server';

import { ensureServerBuild } from '../../dev/environment/server-build';
import { createInstallation } from './installation';

type Installation = Omit<
  Awaited<ReturnType<typeof createInstallation>>,
  'remove'
>;

/** The real server, in this process and on loopback, with an installation of its own. */
export async function startTestServer(
  environment: Record<string, string> = {},
  replaceParts: (parts: ServerParts) => Partial<ServerParts> = () => ({}),
  beforeStart?: (installation: Installation) => Promise<void>,
) {
  await ensureServerBuild();
  const { remove, ...installation } = await createInstallation(environment);
  await beforeStart?.(installation);
  const { settings, files } = installation;
  const log: string[] = [];
  const parts: ServerParts = {
    settings,
    files,
    mailer: createSmtpMailer(settings),
    // The least there is, since every test enrols three people. A server that runs as a process pays the full cost.
    passwordCost: { memoryCost: 8, timeCost: 1 },
    logger: createLogger('info', { write: line => log.push(line) }),
  };
  const server = await startServer({ ...parts, ...replaceParts(parts) });

  return {
    ...installation,
    url: server.url,
    /** For starting a second server beside this one. */
    parts,
    /** Every line logged so far; the cause of a 500 is here. */
    log,
    async stop() {
      await server.stop();
      await remove();
    },
  };
}
