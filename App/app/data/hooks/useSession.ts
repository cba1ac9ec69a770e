import { hasRole, type Role, type User } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

export function useUser(): User | null {
  return useStoreSelector(state => state.session.user);
}

export function useHasRole(least: Role): boolean {
  const user = useUser();
  return user !== null && hasRole(user, least);
}

/** Whether our server can be reached. */
export function useOnline(): boolean {
  return useStoreSelector(state => state.sync.reach === 'online');
}
