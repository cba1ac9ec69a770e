import { type Organisation, ProblemError, type User } from '@stowshot/data';

import type { Handlers } from '../handlers';
import { foundOrganisation, type World } from '../world';

function enrol(
  { users }: World,
  me: User,
  organisation: Organisation,
  role: User['role'],
): Organisation {
  users.put({ ...users.get(me.id), orgId: organisation.id, role });
  return organisation;
}

/** No mail is sent, so any code opens the invitation that was made for the caller's address. */
function acceptInvitation(world: World, me: User): Organisation {
  const invitation = world.invitations
    .all()
    .find(({ email }) => email === me.email);
  const records = world.organisations.get(invitation?.orgId ?? '');
  if (!invitation || !records) throw new ProblemError('invalid_code');
  world.invitations.remove(invitation.id);
  return enrol(world, me, records.organisation, invitation.role);
}

export const accountCalls: Handlers = {
  signIn({ email, password }, { world }) {
    const user = world.users
      .all()
      .find(
        each =>
          each.active && each.email === email && each.password === password,
      );
    if (!user) throw new ProblemError('wrong_credentials');
    return { accessToken: user.id, refreshToken: user.id, user };
  },
  signOut: () => undefined,
  requestReset: () => undefined,

  getMe: (_input, { me }) => me,
  updateMe: (fields, { world: { users }, me }) =>
    users.put({ ...users.get(me.id), ...fields }),

  enterOrganisation(
    { id = crypto.randomUUID(), name, timeZone = 'UTC' },
    { world, me },
  ) {
    if (me.orgId) throw new ProblemError('already_member');
    if (name === undefined) return acceptInvitation(world, me);
    return enrol(
      world,
      me,
      foundOrganisation(world, { id, name, timeZone }),
      'admin',
    );
  },
  getOrganisation: (_input, { organisation }) => organisation,
  updateOrganisation: (fields, { organisation }) =>
    Object.assign(organisation, fields),
};
