import { useEffect, useMemo, useState } from 'react';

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

/** Sorting and searching need the whole list. */
function useEveryPage<Item>(list: ServerList<Item>): ServerList<Item> {
  const { items, hasMore, loadMore, problem } = list;
  useEffect(() => {
    if (!problem) loadMore();
  }, [loadMore, problem]);
  // Fetching again starts with one page. The other rows must stay meanwhile, or their open sheets would close.
  const [whole, setWhole] = useState<Item[]>([]);
  if (!hasMore && items !== whole) setWhole(items);
  return { ...list, items: hasMore && whole.length > 0 ? whole : items };
}

export function useMembership(): Membership {
  const users = useEveryPage(useServerList('listUsers', LARGEST_PAGE));
  const invitations = useEveryPage(
    useServerList('listInvitations', LARGEST_PAGE),
  );
  useMailWatch(invitations);
  const sorted = useMemo(
    () =>
      [...users.items].sort((a, b) =>
        a.displayName.localeCompare(b.displayName),
      ),
    [users.items],
  );
  return {
    users: sorted,
    invitations: invitations.items,
    loading: users.loading || invitations.loading,
    problem: users.problem ?? invitations.problem,
    refresh: () => Promise.all([users.refresh(), invitations.refresh()]),
  };
}
