import { tolerate } from '../operation/courier';
import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';

export interface MailLink extends Change {
  kind: 'mailLink';
  email: string;
  expiresInDays: number;
}

export const isMail = (entry: Entry): entry is Entry<MailLink> =>
  entry.kind === 'mailLink';

/** Has the server make a link and mail it, once all that was recorded before has arrived. */
export const mailLink: Operation<MailLink, Omit<MailLink, 'kind'>> = {
  plan: mail => ({ add: [{ kind: 'mailLink', ...mail }] }),

  touches: ({ shipmentId }) => [shipmentId],
  waitsFor: 'photos',
  // Or a mail server that is down would hold photos back.
  holdsNobodyUp: true,
  sets: () => ({}),

  async send({ id, shipmentId, email, expiresInDays }, { call }) {
    await call('createLink', { id, shipmentId, email, expiresInDays }).catch(
      tolerate('already_deleted'),
    );
  },

  icon: 'email-outline',
  describe: ({ email }) => `Mail a link to ${email}`,
  whenGone: 'The shipment has been deleted',
};
