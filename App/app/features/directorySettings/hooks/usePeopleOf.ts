import type { Invitation, Place, Problem, User } from '@stowshot/data';

import { useMembership } from '@app/features/users/hooks/useMembership';

export interface People {
  /** Present ones only. */
  members: User[];
  invitations: Invitation[];
  /** Not even a removed member, who would come back to it. */
  hasNobody: boolean;
  loading: boolean;
  problem: Problem | undefined;
}

/** Those who have this customer or home site. */
export function usePeopleOf(field: keyof Place, id: string): People {
  const { loading, problem, ...all } = useMembership();
  const users = all.users.filter(user => user[field] === id);
  const invitations = all.invitations.filter(each => each[field] === id);
  return {
    members: users.filter(({ active }) => active),
    invitations,
    hasNobody: !loading && !problem && users.length + invitations.length === 0,
    loading,
    problem,
  };
}
