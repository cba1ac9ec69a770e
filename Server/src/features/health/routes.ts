import { sql } from 'kysely';

import { i18n, inEnglish, ProblemError, type Words } from '@stowshot/data';

import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';

export function healthRoutes(
  { files, logger }: Services,
  isFeedLive: () => boolean,
): Handlers<'checkHealth'> {
  const blame = (fault: Words) => (error: unknown) => {
    logger.error({ err: error }, inEnglish(fault));
    throw new ProblemError('unavailable', { detail: fault() });
  };

  return {
    async checkHealth({ db }) {
      await sql`select 1`
        .execute(db)
        .catch(blame(() => i18n.t('The database does not answer')));
      await files
        .check()
        .catch(blame(() => i18n.t('The file store does not answer')));
      // Not a failure: devices poll meanwhile, and must go on sending.
      return { status: 'ok', feed: isFeedLive() ? 'live' : 'lagging' };
    },
  };
}
