import type { ReactElement } from 'react';

import type { User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useCustomer, useOrganisation } from '@app/data';
import { useServerChoice } from '@app/features/accounts/hooks/useServerChoice';
import { roleWords } from '@app/features/accounts/roles';

/** What a person cannot change about their own account. */
export function AccountFacts({ user }: { user: User }): ReactElement {
  const organisation = useOrganisation();
  const customer = useCustomer(user.customerId);
  const server = useServerChoice();
  const role = roleWords(user.role);
  return (
    <Group label="Account">
      {!!user.email && (
        <Row label={user.email} detail="You sign in with this address" />
      )}
      {organisation && (
        <Row
          label={`${role.label} at ${organisation.name}`}
          detail={
            customer
              ? `Sees the submitted and closed shipments of ${customer.name}`
              : role.detail
          }
        />
      )}
      {!server.fixed && <Row label={server.serverUrl} detail="Your server" />}
    </Group>
  );
}
