import { i18n, type Place, type User } from '@stowshot/data';

import { useCustomers, useSites } from '@app/data';
import { roleWords } from '@app/features/accounts/roles';

/** A person's role, then whose shipments they see and where they work, as far as there is anything to say. */
export function useStanding(): (
  person: Place & Pick<User, 'role'>,
) => string[] {
  const customers = useCustomers();
  const sites = useSites();
  return ({ role, customerId, homeSiteId }) => {
    const { label } = roleWords(role);
    const customer = customers.find(({ id }) => id === customerId);
    const site = sites.find(({ id }) => id === homeSiteId);
    const seesAll = role === 'viewer' && customers.length > 0;
    const parts = customerId
      ? [label, customer?.name]
      : [label, seesAll && i18n.t('Sees everything'), site?.name];
    return parts.filter(part => typeof part === 'string');
  };
}
