import { fork } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * An upgraded site for Jest and Playwright, which cannot load the server themselves. Given the address of another
 * site, it serves that one's website.
 */
export async function forkUpgradedSite(format: string, websiteUrl = '') {
  const child = fork('test/upgrade/serve.ts', [format, websiteUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [site] = await Promise.race([once(child, 'message'), exited]);
  if (!site?.url) throw new Error(`The server did not start on ${format}`);

  return {
    ...site,
    /** What has reached the server. `shipments` has the shape of a fixture's `*-sent.json`. */
    async arrivals() {
      const asking = get(`${site.url}/arrivals`, { agent: false });
      return json((await once(asking, 'response'))[0]);
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
