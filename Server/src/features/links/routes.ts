import type { Link } from '@stowshot/data';

import type { Context, Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { requireShipment } from '../shipments/queries';
import { listLinks, type StoredLink } from './queries';
import { createLink, revokeLink } from './service';
import { addressOf } from './tokens';

export function linkRoutes({
  settings,
  limits,
  mailer,
}: Services): Handlers<'listLinks' | 'createLink' | 'revokeLink'> {
  const withAddress = ({ selector, ...link }: StoredLink): Link => ({
    ...link,
    ...addressOf(settings, selector),
  });

  async function create(context: Context<'createLink'>): Promise<Link> {
    if (context.input.email) {
      const sender = { account: (context.user.sentBy ?? context.user).email };
      await limits.attempt('linkMail', sender, () => mailer.check());
    }
    const link = await context.db
      .transaction()
      .execute(db => createLink({ ...context, db }));
    return withAddress(link);
  }

  return {
    async listLinks({ db, input }) {
      await requireShipment(db, input.shipmentId);
      const page = await listLinks(db, input);
      return { ...page, items: page.items.map(withAddress) };
    },
    // It must take no Idempotency-Key, which would store the reply, token and all.
    createLink: { ownTransaction: create },
    revokeLink,
  };
}
