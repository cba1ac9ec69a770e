import { ProblemError, type User } from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { pageOf } from '../table';

const INVITATION_LIFE_MS = 7 * 24 * 3600_000;

export function membersOf(
  { world, organisation }: MemberContext,
  sinceTick?: number,
): User[] {
  return world.users
    .all(sinceTick)
    .filter(user => user.orgId === organisation.id);
}

function changeMember(
  context: MemberContext,
  id: string,
  fields: Partial<Pick<User, 'role' | 'active'>>,
): User {
  const changed = { ...context.world.users.get(id), ...fields };
  if (changed.orgId !== context.organisation.id)
    throw new ProblemError('not_found');
  const after = membersOf(context).map(user =>
    user.id === id ? changed : user,
  );
  const admins = after.filter(user => user.active && user.role === 'admin');
  if (admins.length === 0) throw new ProblemError('last_admin');
  const { invitations } = context.world;
  if (!admins.includes(changed))
    for (const sent of invitations.all())
      if (sent.invitedBy === id) invitations.remove(sent.id);
  return context.world.users.put(changed);
}

export const memberCalls: Handlers = {
  listPeople: (page, context) => pageOf(membersOf(context), page),
  listUsers: (page, context) => pageOf(membersOf(context), page),
  updateUser: ({ id, ...fields }, context) => changeMember(context, id, fields),
  removeUser({ id }, context) {
    changeMember(context, id, { active: false });
  },

  inviteUser: (input, { world, organisation, me }) =>
    world.invitations.create(input.id, id => ({
      ...input,
      id,
      orgId: organisation.id,
      invitedBy: me.id,
      customerId: null,
      homeSiteId: null,
      mailStatus: null,
      mailReason: null,
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + INVITATION_LIFE_MS).toISOString(),
    })),
  listInvitations: (page, { world, organisation }) =>
    pageOf(
      world.invitations.all().filter(({ orgId }) => orgId === organisation.id),
      page,
    ),
};
