import { type Link, linkSchema } from '@stowshot/data';

import type { Handlers, MemberContext } from '../../http/handler';
import type { Services } from '../../services';
import { keptTemplate } from '../reports/queries';
import { requireShipment } from '../shipments/queries';
import { listLinks, listUnsentLinks, type StoredLink } from './queries';
import { createLink, resendLink, revokeLink } from './service';
import { addressOf } from './tokens';

export function linkRoutes({
  settings,
  limits,
  mailer,
}: Services): Handlers<
  'listLinks' | 'listUnsentLinks' | 'createLink' | 'resendLink' | 'revokeLink'
> {
  function toReply(link: StoredLink): Link {
    const template = keptTemplate(link);
    // Parsing drops the columns that only the server may see.
    return linkSchema.parse({
      ...link,
      ...addressOf(settings, link.selector),
      templateId: template?.id ?? null,
      templateName: template?.name ?? null,
    } satisfies Link);
  }

  /** These routes take no Idempotency-Key, which would store the reply, token and all. */
  async function write<Request extends MemberContext>(
    context: Request,
    change: (context: Request) => Promise<StoredLink>,
    { mails }: { mails: boolean },
  ): Promise<Link> {
    if (mails) {
      const { id, orgId, onDevice, isKey } =
        context.user.sentBy ?? context.user;
      // Workers, devices and API keys need no mailbox, so an allowance for each would let any admin mail without limit.
      const sender = {
        // eslint-disable-next-line lingui/no-unlocalized-strings -- a key
        account: onDevice || isKey ? `devices of ${orgId}` : id,
      };
      await limits.attempt('linkMail', sender, () => mailer.check());
    }
    const link = await context.db
      .transaction()
      .execute(db => change({ ...context, db }));
    return toReply(link);
  }

  return {
    async listLinks({ db, input }) {
      await requireShipment(db, input.shipmentId);
      const page = await listLinks(db, input);
      return { ...page, items: page.items.map(toReply) };
    },
    listUnsentLinks: ({ db, input }) => listUnsentLinks(db, input),
    createLink: {
      ownTransaction: context =>
        write(context, createLink, { mails: !!context.input.email }),
    },
    resendLink: {
      ownTransaction: context => write(context, resendLink, { mails: true }),
    },
    revokeLink,
  };
}
