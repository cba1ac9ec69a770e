import {
  type CallInput,
  type CallName,
  type CallOptions,
  ProblemError,
  type Reply,
} from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { serverCache } from '@app/redux/serverCache';

import { newsOfReply } from './records/newsOfReply';
import { type News, received } from './records/slice';
import { userRefreshed } from './session/slice';

const MEMBERSHIP_CALLS: CallName[] = [
  'inviteUser',
  'resendInvitation',
  'withdrawInvitation',
  'removeUser',
];

/** The lists outside the local store that must be fetched again. */
function outdatedLists(name: CallName, news: News = {}): CallName[] {
  const lists: CallName[] = [];
  if (news.people?.length || MEMBERSHIP_CALLS.includes(name))
    lists.push('listUsers', 'listInvitations');
  if (news.reports?.length || news.deleted?.length || name === 'movePhoto')
    lists.push('listReports');
  if (name === 'createLink' || name === 'revokeLink') lists.push('listLinks');
  if (name === 'importShipments') lists.push('listShipments');
  return lists;
}

/** Calls the backend now, and puts what its reply tells into the local store. */
export function callBackend<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options?: CallOptions,
): AsyncThunk<Reply<Name>> {
  return async (dispatch, getState, { backend }) => {
    const callerId = getState().session.user?.id;
    const reply = await backend().call(name, input, options);
    // A reply that outlived its sign-in must not reach the next person's screens.
    if (getState().session.user?.id !== callerId)
      throw new ProblemError('not_signed_in');

    const news = newsOfReply(name, reply, input, getState().records);
    if (news) dispatch(everywhere(received(news)));
    if (news?.me) dispatch(everywhere(userRefreshed(news.me)));
    const outdated = outdatedLists(name, news);
    if (outdated.length > 0)
      dispatch(serverCache.util.invalidateTags(outdated));
    return reply;
  };
}
