import type { Invitation } from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { Handlers, MemberContext } from '../../http/handler';
import type { Services } from '../../services';
import { endInvitation, listInvitations } from './invitation-queries';
import { invite, resendInvitation } from './invitations';

export function invitationRoutes({
  limits,
  mailer,
}: Services): Handlers<
  'listInvitations' | 'inviteUser' | 'resendInvitation' | 'withdrawInvitation'
> {
  const mailing =
    <Request extends MemberContext>(
      queue: (context: Request) => Promise<Invitation>,
    ) =>
    (context: Request): Promise<Invitation> =>
      limits.attempt(
        'invitation',
        { account: context.user.email },
        async () => {
          await mailer.check();
          return context.db
            .transaction()
            .execute(db => queue({ ...context, db }));
        },
      );

  return {
    listInvitations: ({ db, input }) => listInvitations(db, input),
    inviteUser: { ownTransaction: mailing(invite) },
    resendInvitation: { ownTransaction: mailing(resendInvitation) },
    async withdrawInvitation({ db, input }) {
      if (!(await endInvitation(db, input, 'withdrawn'))) throw notFound();
    },
  };
}
