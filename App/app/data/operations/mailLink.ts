import { i18n, ProblemError } from '@stowshot/data';

import { tolerate } from '../operation/courier';
import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';

export interface MailLink extends Change {
  kind: 'mailLink';
  email: string;
  expiresInDays: number;
  message?: string | null;
  /** Null for no report. Left out, the server chooses. */
  templateId?: string | null;
  seenCustomerId?: string | null;
}

export const isMail = (entry: Entry): entry is Entry<MailLink> =>
  entry.kind === 'mailLink';

/** Any other "not found" is worded as a deleted shipment. */
function blameTemplate(error: unknown): never {
  const detail =
    error instanceof ProblemError && error.problem.fields?.templateId;
  throw detail ? new ProblemError('invalid', { detail }) : error;
}

/** Has the server make a link and mail it, once all that was recorded before has arrived. */
export const mailLink: Operation<MailLink, Omit<MailLink, 'kind'>> = {
  plan: mail => ({ add: [{ kind: 'mailLink', ...mail }] }),

  touches: ({ shipmentId }) => [shipmentId],
  waitsFor: 'photos',
  // Otherwise a mail server that is down would hold photos back.
  holdsNobodyUp: true,
  sets: () => ({}),

  async send(mail, { call }) {
    const { id, shipmentId, email, message, templateId, expiresInDays } = mail;
    const link = { id, shipmentId, email, message, templateId, expiresInDays };
    await call('createLink', { ...link, seenCustomerId: mail.seenCustomerId })
      .catch(tolerate('already_deleted'))
      .catch(blameTemplate);
  },

  icon: 'email-outline',
  describe: ({ email }) => i18n.t('Mail a link to {email}', { email }),
  whenGone: () => i18n.t('The shipment has been deleted'),
};
