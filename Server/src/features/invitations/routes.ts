import { notFound } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { endInvitation, listInvitations } from './queries';
import { invite, resendInvitation } from './service';

export function invitationRoutes({
  limits,
}: Services): Handlers<
  'listInvitations' | 'inviteUser' | 'resendInvitation' | 'withdrawInvitation'
> {
  return {
    listInvitations: ({ db, input }) => listInvitations(db, input),
    inviteUser: context =>
      limits.attempt('invitation', { account: context.user.email }, () =>
        invite(context),
      ),
    resendInvitation: context =>
      limits.attempt('invitation', { account: context.user.email }, () =>
        resendInvitation(context),
      ),
    async withdrawInvitation({ db, input }) {
      if (!(await endInvitation(db, input, 'withdrawn'))) throw notFound();
    },
  };
}
