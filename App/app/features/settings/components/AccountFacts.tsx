import type { ReactElement } from 'react';

import { i18n, lookUp, type Role, type User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useCustomer, useOrganisation } from '@app/data';
import { useServerChoice } from '@app/features/accounts/hooks/useServerChoice';
import { roleWords } from '@app/features/accounts/roles';

const MEMBER_AT: Record<Role, (organisation: string) => string> = {
  admin: organisation => i18n.t('Admin at {organisation}', { organisation }),
  operator: organisation =>
    i18n.t('Operator at {organisation}', { organisation }),
  viewer: organisation => i18n.t('Viewer at {organisation}', { organisation }),
};

/** What a person cannot change about their own account. */
export function AccountFacts({ user }: { user: User }): ReactElement {
  const organisation = useOrganisation();
  const customer = useCustomer(user.customerId);
  const server = useServerChoice();
  const role = roleWords(user.role);
  return (
    <Group label={i18n.t('Account')}>
      {!!user.email && (
        <Row
          label={user.email}
          detail={i18n.t('You sign in with this address')}
        />
      )}
      {organisation && (
        <Row
          label={
            lookUp(MEMBER_AT, user.role)?.(organisation.name) ??
            `${role.label} · ${organisation.name}`
          }
          detail={
            customer
              ? i18n.t(
                  'Sees the submitted and closed shipments of {customer}',
                  { customer: customer.name },
                )
              : role.detail
          }
        />
      )}
      {!server.fixed && (
        <Row label={server.serverUrl} detail={i18n.t('Your server')} />
      )}
    </Group>
  );
}
