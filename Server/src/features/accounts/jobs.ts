import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import { inLanguageOf } from '../../language';
import { deliver } from '../../mail/deliver';
import { composeMail, type Letter } from '../../mail/letter';
import type { Mailer } from '../../mail/mailer';
import type { Settings } from '../../settings';
import { HOUR } from '../../utils/seconds';
import { noteInvitationMail } from '../users/invitation-queries';
import { issueCode } from './codes';
import {
  alreadySignedUpLetter,
  invitationLetter,
  invitationNeededLetter,
  RESET_HOURS,
  resetLetter,
  SIGN_UP_HOURS,
  signUpLetter,
} from './letters';
import { findOffers, type OfferMatch } from './offers';
import { findAccount } from './queries';
import { admitsStrangers } from './strangers';

function inHours(hours: number): string {
  return new Date(Date.now() + hours * HOUR * 1000).toISOString();
}

/** The letter for the newest matching invitation that still stands, with a new code. */
async function writeInvitation(
  db: Database,
  origin: string,
  match: OfferMatch,
): Promise<{ to: string; write: () => Letter } | undefined> {
  const found = (await findOffers(db, match)).find(({ expired }) => !expired);
  if (!found) return undefined;

  const { orgId, invitationId, email, expiresAt } = found;
  const code = await issueCode(db, {
    purpose: 'invitation',
    orgId,
    invitationId,
    email,
    expiresAt,
  });
  return { to: email, write: () => invitationLetter(origin, code, found) };
}

export function accountJobs(
  db: Database,
  mailer: Mailer,
  settings: Settings,
): JobHandlers<'mailSignUp' | 'mailReset' | 'mailInvitation'> {
  const origin = settings.PUBLIC_URL;
  const send = (to: string, letter: Letter): Promise<void> =>
    mailer.send(composeMail(to, letter));

  async function answerSignUp(email: string): Promise<Letter> {
    if (await findAccount(db, email)) return alreadySignedUpLetter(origin);
    if (!(await admitsStrangers(db, settings))) {
      const invited = await writeInvitation(db, origin, { 'i.email': email });
      return invited?.write() ?? invitationNeededLetter();
    }
    const expiresAt = inHours(SIGN_UP_HOURS);
    const code = await issueCode(db, { purpose: 'signUp', email, expiresAt });
    return signUpLetter(origin, code);
  }

  return {
    mailSignUp: async ({ email }) =>
      inLanguageOf(await findAccount(db, email), async () =>
        send(email, await answerSignUp(email)),
      ),

    async mailReset({ email }) {
      const account = await findAccount(db, email);
      if (!account) return;
      const expiresAt = inHours(RESET_HOURS);
      const code = await issueCode(db, { purpose: 'reset', email, expiresAt });
      await inLanguageOf(account, () => send(email, resetLetter(origin, code)));
    },

    async mailInvitation({ orgId, invitationId }, { job }) {
      const invited = await writeInvitation(db, origin, {
        'i.orgId': orgId,
        'i.id': invitationId,
      });
      if (!invited) return;
      const { to: email, write } = invited;
      const mail = inLanguageOf(await findAccount(db, email), () =>
        composeMail(email, write()),
      );
      await deliver(mailer, mail, job, outcome =>
        noteInvitationMail(
          scopeTo(db, asServer(orgId)),
          { id: invitationId, email },
          outcome,
        ),
      );
    },
  };
}
