import {
  type CallInput,
  type CallName,
  type CallOptions,
  ProblemError,
  type Reply,
} from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { type CacheTag, serverCache } from '@app/redux/serverCache';

import { newsOfReply } from './records/newsOfReply';
import { type News, received, type RecordsState } from './records/slice';
import { userRefreshed } from './session/slice';
import { noteAnswer } from './sync/noteAnswer';

const MEMBERSHIP_CALLS: CallName[] = [
  'inviteUser',
  'resendInvitation',
  'withdrawInvitation',
  'removeUser',
];

const LINK_CALLS: CallName[] = ['createLink', 'resendLink', 'revokeLink'];
const REPORT_CALLS: CallName[] = ['listReports', 'getReport'];

/** The replies about reports that news may have overtaken. Only the server knows which reports are out of date. */
function outdatedReports(records: RecordsState, news: News = {}): CacheTag[] {
  const { organisation = records.organisation, shipments = [] } = news;
  const { reports, deleted, people, steps, templates } = news;
  const touchesAll =
    [reports, deleted, people, steps, templates].some(list => list?.length) ||
    JSON.stringify(organisation) !== JSON.stringify(records.organisation);
  if (touchesAll) return REPORT_CALLS;
  return REPORT_CALLS.flatMap(type =>
    shipments.map(({ id }) => ({ type, id })),
  );
}

/** The lists outside the local store that must be fetched again. */
function outdatedLists(name: CallName, news: News = {}): CallName[] {
  const lists: CallName[] = [];
  if (news.people?.length || MEMBERSHIP_CALLS.includes(name))
    lists.push('listUsers', 'listInvitations');
  if (LINK_CALLS.includes(name)) lists.push('listLinks');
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
    const startedAt = Date.now();
    const reply = await backend().call(name, input, options);
    dispatch(noteAnswer(Date.now() - startedAt));
    // A reply that outlived its sign-in must not reach the next person's screens.
    if (getState().session.user?.id !== callerId)
      throw new ProblemError('not_signed_in');

    const { records } = getState();
    const news = newsOfReply(name, reply, input, records);
    if (news) dispatch(everywhere(received(news)));
    if (news?.me) dispatch(everywhere(userRefreshed(news.me)));
    const outdated = [
      ...outdatedLists(name, news),
      ...outdatedReports(records, news),
    ];
    if (outdated.length > 0)
      dispatch(serverCache.util.invalidateTags(outdated));
    return reply;
  };
}
