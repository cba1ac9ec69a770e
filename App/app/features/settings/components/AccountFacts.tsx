import type { ReactElement } from 'react';

import type { User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useOrganisation } from '@app/data';
import { useServerChoice } from '@app/features/accounts/hooks/useServerChoice';
import { ROLE_WORDS } from '@app/features/users/roles';

/** What a person cannot change about their own account. */
export function AccountFacts({ user }: { user: User }): ReactElement {
  const organisation = useOrganisation();
  const server = useServerChoice();
  const role = ROLE_WORDS[user.role];
  return (
    <Group
      label="Account"
      footer={`${role.label}: ${role.detail.toLowerCase()}.`}
    >
      <Row label="E-mail" value={user.email} />
      <Row label="Member of" value={organisation?.name} />
      {!server.fixed && <Row label="Server" value={server.serverUrl} />}
      <Row label="Role" value={role.label} />
    </Group>
  );
}
