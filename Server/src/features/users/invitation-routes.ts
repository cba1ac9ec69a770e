import type { Invitation } from '@stowshot/data';

import type { Handlers, MemberContext } from '../../http/handler';
import type { Services } from '../../services';
import { listInvitations } from './invitation-queries';
import { invite, resendInvitation, withdrawInvitation } from './invitations';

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
    withdrawInvitation,
  };
}
