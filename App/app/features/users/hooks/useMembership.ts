import { useEffect } from 'react';

import {
  type Invitation,
  LIMITS,
  type Problem,
  type User,
} from '@stowshot/data';

import { type ServerList, useServerList } from '@app/data';
import { useMailWatch } from '@app/features/accounts/hooks/useMailWatch';

interface Membership {
  /** Present and removed members, by name. */
  users: User[];
  invitations: Invitation[];
  loading: boolean;
  problem: Problem | undefined;
  refresh: () => Promise<unknown>;
}

const LARGEST_PAGE = { limit: LIMITS.pageRows };

/** Sorting and searching need the whole list, which is short. */
function useEveryPage<Item>(list: ServerList<Item>): ServerList<Item> {
  const { loadMore, problem } = list;
  useEffect(() => {
    if (!problem) loadMore();
  }, [loadMore, problem]);
  return list;
}

export function useMembership(): Membership {
  const users = useEveryPage(useServerList('listUsers', LARGEST_PAGE));
  const invitations = useEveryPage(
    useServerList('listInvitations', LARGEST_PAGE),
  );
  useMailWatch(invitations);
  return {
    users: [...users.items].sort((a, b) =>
      a.displayName.localeCompare(b.displayName),
    ),
    invitations: invitations.items,
    loading: users.loading || invitations.loading,
    problem: users.problem ?? invitations.problem,
    refresh: () => Promise.all([users.refresh(), invitations.refresh()]),
  };
}
