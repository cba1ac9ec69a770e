import type { ReactElement } from 'react';

import {
  countOf,
  hasRole,
  type Invitation,
  isFoundIn,
  type User,
} from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';

import { useStanding } from '../hooks/useStanding';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

interface MemberGroupsProps {
  users: User[];
  invitations: Invitation[];
  query: string;
}

export function MemberGroups({
  users,
  invitations,
  query,
}: MemberGroupsProps): ReactElement {
  const standingOf = useStanding();
  const matches = (...texts: string[]): boolean => isFoundIn(texts, query);
  const found = users.filter(user =>
    matches(user.displayName, user.email, ...standingOf(user)),
  );
  const invited = invitations.filter(each =>
    matches(each.email, ...standingOf(each)),
  );
  const present = found.filter(user => user.active);
  const removed = found.filter(user => !user.active);
  const admins = users.filter(user => user.active && hasRole(user, 'admin'));
  const alone = users.length + invitations.length === 1;

  if (found.length + invited.length === 0)
    return (
      <EmptyState
        icon="magnify"
        title="Nobody matches"
        message="Try part of a name or an e-mail address."
      />
    );

  return (
    <>
      {present.length > 0 && (
        <Group
          label={countOf(present.length, 'member')}
          footer={
            alone
              ? 'It is only you so far. Invite operators for the dock and viewers for the office.'
              : undefined
          }
        >
          {present.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onlyAdmin={admins.length === 1 && admins[0] === member}
            />
          ))}
        </Group>
      )}
      {invited.length > 0 && (
        <Group label="Invited">
          {invited.map(invitation => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </Group>
      )}
      {removed.length > 0 && (
        <Group
          label="Removed"
          footer="They have no access. Their photos stay, under “Former user”."
        >
          {removed.map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        </Group>
      )}
    </>
  );
}
