import { hasRole, type Role, type User } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import { selectIsShared, selectUser } from '../crew/selectors';

export function useUser(): User | null {
  return useStoreSelector(selectUser);
}

/** Whether people take turns on this device, each with a PIN. */
export function useIsShared(): boolean {
  return useStoreSelector(selectIsShared);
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
