import {
  isLinkLive,
  MAIL_REASONS,
  type MailOutcome,
  ProblemError,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { RateLimits } from '../../http/rate-limits';
import type { JobHandlers } from '../../jobs/jobs';
import { inLanguageOf } from '../../language';
import { deliver } from '../../mail/deliver';
import { composeMail } from '../../mail/letter';
import type { Mailer } from '../../mail/mailer';
import type { Settings } from '../../settings';
import { keptTemplate } from '../reports/queries';
import { writeLetter } from './letters';
import { linkContacts, revokeUnlessDue } from './mail-on-submit';
import { findLink, noteLinkMail, type StoredLink } from './queries';
import { addressOf } from './tokens';

/** Undefined if its mail has gone, since a job can run twice. */
async function findUnsentLink(
  db: OrgDatabase,
  id: string,
): Promise<StoredLink | undefined> {
  const link = await findLink(db, id);
  if (link?.mailStatus === 'sent') return undefined;
  if (!link?.automatic || !isLinkLive(link)) return link;
  return db.transaction().execute(async trx => {
    await revokeUnlessDue(trx, link);
    return findLink(trx, id);
  });
}

export function linkJobs(
  database: Database,
  mailer: Mailer,
  settings: Settings,
  limits: RateLimits,
): JobHandlers<'linkContacts' | 'mailLink'> {
  return {
    linkContacts: ({ orgId, ...submission }) =>
      scopeTo(database, asServer(orgId))
        .transaction()
        .execute(db => linkContacts(db, submission)),

    async mailLink({ orgId, linkId }, { job }) {
      const db = scopeTo(database, asServer(orgId));
      const link = await findUnsentLink(db, linkId);
      if (!link?.email) return;
      const { email } = link;
      const note = (outcome: MailOutcome): Promise<void> =>
        noteLinkMail(db, { id: linkId, email }, outcome);
      if (!isLinkLive(link)) {
        if (link.mailStatus === 'waiting')
          await note({ mailStatus: 'failed', mailReason: MAIL_REASONS.ended });
        return;
      }
      const { url } = addressOf(settings, link.selector);
      const mail = await inLanguageOf(keptTemplate(link), async () => ({
        ...composeMail(email, await writeLetter(db, link, url)),
        identity: [linkId, job.id],
      }));
      const send = (): Promise<void> => deliver(mailer, mail, job, note);
      // A mail that a person asked for was counted with their request.
      if (!link.automatic || link.resent) return send();
      try {
        await limits.attempt('mailOnSubmit', { account: orgId }, send);
      } catch (error) {
        if (error instanceof ProblemError && error.problem.code === 'too_often')
          await note({
            mailStatus: 'waiting',
            mailReason: MAIL_REASONS.tooMany,
          });
        throw error;
      }
    },
  };
}
