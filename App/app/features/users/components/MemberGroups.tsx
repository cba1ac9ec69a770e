import type { ReactElement } from 'react';

import {
  hasRole,
  i18n,
  type Invitation,
  isFoundIn,
  type User,
} from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { useServerData } from '@app/data';

import { useIsPast } from '../hooks/useIsPast';
import { useStanding } from '../hooks/useStanding';
import { InvitationRow } from './InvitationRow';
import { MemberGroup } from './MemberGroup';
import { PinActions } from './PinActions';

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
  const isPast = useIsPast();
  const devices = useServerData('listDevices', {}).data?.items ?? [];
  const usesPins =
    devices.some(({ endedAt }) => !endedAt) ||
    users.some(user => user.active && user.pinState !== 'none');
  const matches = (...texts: string[]): boolean => isFoundIn(texts, query);
  const found = users.filter(user =>
    matches(user.displayName, user.email, ...standingOf(user)),
  );
  const invited = invitations.filter(each =>
    matches(each.email, ...standingOf(each)),
  );
  const present = found.filter(user => user.active);
  const past = new Set(present.filter(isPast));
  const withEmail = present.filter(user => user.email);
  const withoutEmail = present.filter(user => !user.email && !past.has(user));
  const admins = users.filter(user => user.active && hasRole(user, 'admin'));
  const alone = users.length + invitations.length === 1;

  if (found.length + invited.length === 0)
    return (
      <EmptyState
        icon="magnify"
        title={i18n.t('Nobody matches')}
        message={i18n.t('Try part of a name or an e-mail address.')}
      />
    );

  return (
    <>
      {usesPins && !query && <PinActions users={users} />}
      <MemberGroup
        label={i18n.t('{count, plural, one {# member} other {# members}}', {
          count: withEmail.length,
        })}
        footer={
          alone
            ? i18n.t(
                'It is only you so far. Invite operators for the dock and viewers for the office.',
              )
            : undefined
        }
        members={withEmail}
        onlyAdminId={admins.length === 1 ? admins[0]?.id : undefined}
        offersPins={usesPins}
      />
      {invited.length > 0 && (
        <Group
          label={i18n.t({
            id: 'Invited [a list of people]',
            message: 'Invited',
          })}
        >
          {invited.map(invitation => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </Group>
      )}
      <MemberGroup
        label={i18n.t(
          '{count, plural, one {# person} other {# people}} without e-mail',
          { count: withoutEmail.length },
        )}
        members={withoutEmail}
      />
      <MemberGroup
        label={i18n.t('Past their last day')}
        footer={i18n.t(
          'They cannot work, and their photos keep their name. A later last day lets them work again.',
        )}
        members={[...past]}
      />
      <MemberGroup
        label={i18n.t({ id: 'Removed [a list of people]', message: 'Removed' })}
        footer={i18n.t(
          'They have no access. Their photos stay, under “Former user”.',
        )}
        members={found.filter(user => !user.active)}
      />
    </>
  );
}
