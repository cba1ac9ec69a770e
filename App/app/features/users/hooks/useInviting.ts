import { useNavigation } from '@react-navigation/native';

import {
  type CallInput,
  emailSchema,
  type Invitation,
  type Problem,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { useBackend } from '@app/data';
import { problemOf } from '@app/utils/problemOf';

import { notAnAddress } from '../addressesIn';
import { liftingQuestion } from '../liftingQuestion';
import { useRequestId } from './useRequestId';

type Terms = Omit<CallInput<'inviteUser'>, 'id' | 'email'>;

export interface InvitingOutcome {
  invited: Invitation[];
  /** The addresses that were not invited. One without a `fault` was never judged, and may be in order. */
  left: { address: string; fault?: string }[];
  /** A failure that no one address is to blame for, after which the rest were not tried. */
  problem?: Problem;
}

interface Inviting {
  inviteOne: (email: string, terms: Terms) => Promise<Invitation>;
  inviteEach: (addresses: string[], terms: Terms) => Promise<InvitingOutcome>;
}

export function useInviting(): Inviting {
  const navigation = useNavigation();
  const backend = useBackend();
  const confirm = useConfirm();
  const idOf = useRequestId();

  // While no customer is named, an address that has been tied to one stays so, and is refused another role or a home site.
  async function inviteOne(email: string, terms: Terms): Promise<Invitation> {
    const request = { ...terms, email, id: idOf(terms, email) };
    try {
      return await backend.call('inviteUser', request);
    } catch (error) {
      const { fields } = problemOf(error);
      const isTied = fields?.customerId ?? fields?.homeSiteId;
      if (!isTied || !(await confirm(liftingQuestion(email)))) throw error;
      return backend.call('inviteUser', { ...request, customerId: null });
    }
  }

  async function inviteEach(
    addresses: string[],
    terms: Terms,
  ): Promise<InvitingOutcome> {
    const outcome: InvitingOutcome = { invited: [], left: [] };
    const { invited, left } = outcome;
    const seen = new Set<string>();
    for (const address of addresses) {
      const email = emailSchema.safeParse(address).data;
      if (seen.has(email ?? address)) continue;
      seen.add(email ?? address);
      const wasCancelled = !navigation.isFocused();
      try {
        if (!email) left.push({ address, fault: notAnAddress(address) });
        else if (outcome.problem || wasCancelled) left.push({ address });
        else invited.push(await inviteOne(email, terms));
      } catch (error) {
        const problem = problemOf(error);
        const [reason] = Object.values(problem.fields ?? {});
        left.push({ address, fault: reason && `${address}: ${reason}` });
        if (!reason) outcome.problem = problem;
      }
    }
    return outcome;
  }

  return { inviteOne, inviteEach };
}
