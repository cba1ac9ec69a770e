import { sql } from 'kysely';

import { ProblemError } from '@stowshot/data';

import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';

export function healthRoutes(
  { files, logger }: Services,
  isFeedLive: () => boolean,
): Handlers<'checkHealth'> {
  const blame = (part: string) => (error: unknown) => {
    const detail = `${part} does not answer`;
    logger.error({ err: error }, detail);
    throw new ProblemError('unavailable', { detail });
  };

  return {
    async checkHealth({ db }) {
      await sql`select 1`.execute(db).catch(blame('The database'));
      await files.check().catch(blame('The file store'));
      // Not a failure: devices poll meanwhile, and must go on sending.
      return { status: 'ok', feed: isFeedLive() ? 'live' : 'lagging' };
    },
  };
}
