import { hasRole, type Role, type User } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

export function useUser(): User | null {
  return useStoreSelector(state => state.session.user);
}

export function useHasRole(least: Role): boolean {
  const user = useUser();
  return user !== null && hasRole(user, least);
}

/** Such a person sees one customer's submitted and closed shipments, without their history. */
export function useIsCustomersViewer(): boolean {
  return useStoreSelector(state => !!state.session.user?.customerId);
}

/** Whether our server can be reached. */
export function useOnline(): boolean {
  return useStoreSelector(state => state.sync.reach === 'online');
}
