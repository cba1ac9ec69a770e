import type { RootState } from '@app/redux';

/** Tells members apart, across servers and organisations. Undefined for a guest or a newcomer. */
export function selectPerson({
  session: { serverUrl, user },
}: RootState): string | undefined {
  return user?.orgId ? `${serverUrl} ${user.orgId} ${user.id}` : undefined;
}
