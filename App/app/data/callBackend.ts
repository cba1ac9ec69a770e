import {
  type CallInput,
  type CallName,
  type CallOptions,
  ProblemError,
  type Reply,
} from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { type CacheTag, serverCache } from '@app/redux/serverCache';
import { problemOf } from '@app/utils/problemOf';

import { callAsActor } from './callAsActor';
import { newsOfReply } from './records/newsOfReply';
import { type News, received, type RecordsState } from './records/slice';
import { readerOf, tieChanged, userRefreshed } from './session/slice';
import { noteAnswer } from './sync/noteAnswer';

const MEMBERSHIP_CALLS: CallName[] = [
  'inviteUser',
  'resendInvitation',
  'withdrawInvitation',
  'removeUser',
  'resetPin',
  'removePin',
];

const LINK_CALLS: CallName[] = ['createLink', 'resendLink', 'revokeLink'];
const DEVICE_CALLS: CallName[] = [
  'createDevice',
  'updateDevice',
  'revokeDevice',
];
const KEY_CALLS: CallName[] = ['createApiKey', 'revokeApiKey'];
const WEBHOOK_CALLS: CallName[] = [
  'createWebhook',
  'updateWebhook',
  'deleteWebhook',
];
const DELIVERY_CALLS: CallName[] = [
  'updateWebhook',
  'testWebhook',
  'resendDelivery',
];
const REPORT_CALLS: CallName[] = ['listReports', 'getReport'];

/**
 * The cached replies about reports that this news may have made stale. Only the server can say, so they are fetched
 * again.
 */
function outdatedReports(records: RecordsState, news: News = {}): CacheTag[] {
  const { organisation = records.organisation, shipments = [] } = news;
  const { reports, deleted, people, steps, templates, customers, sites } = news;
  const touchesAll =
    [reports, deleted, people, steps, templates, customers, sites].some(
      list => list?.length,
    ) || JSON.stringify(organisation) !== JSON.stringify(records.organisation);
  if (touchesAll) return REPORT_CALLS;
  return REPORT_CALLS.flatMap(type =>
    shipments.map(({ id }) => ({ type, id })),
  );
}

/** The lists outside the local store that must be fetched again. */
function outdatedLists(name: CallName, news: News = {}): CallName[] {
  const lists: CallName[] = [];
  if (news.people?.length || MEMBERSHIP_CALLS.includes(name))
    lists.push('listUsers', 'listInvitations', 'listPinEvents');
  if (LINK_CALLS.includes(name)) lists.push('listLinks', 'listUnsentLinks');
  if (DEVICE_CALLS.includes(name)) lists.push('listDevices');
  if (KEY_CALLS.includes(name)) lists.push('listApiKeys');
  if (WEBHOOK_CALLS.includes(name)) lists.push('listWebhooks');
  if (DELIVERY_CALLS.includes(name)) lists.push('listDeliveries');
  if (name === 'importList') lists.push('listShipments');
  // A shipment may have come back into this customer's reach, while its reports are on screen as not found.
  if (news.me?.customerId && news.shipments?.length)
    lists.push(...REPORT_CALLS);
  return lists;
}

/** Calls the backend now, and puts what its reply tells into the local store. */
export function callBackend<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options?: CallOptions,
): AsyncThunk<Reply<Name>> {
  return async (dispatch, getState) => {
    const reader = readerOf(getState().session.user);
    const startedAt = Date.now();
    const reply = await dispatch(callAsActor())(name, input, options).catch(
      (error: unknown) => {
        // The row on which someone acted has gone, and the change feed does not tell of these lists.
        if (problemOf(error).code === 'not_found')
          dispatch(serverCache.util.invalidateTags(outdatedLists(name)));
        throw error;
      },
    );
    dispatch(noteAnswer(Date.now() - startedAt));
    const { records, session } = getState();
    // A reply that outlived its sign-in must not reach the next person's screens.
    if (readerOf(session.user) !== reader)
      throw new ProblemError('not_signed_in');

    const news = newsOfReply(name, reply, input, records);
    const me = news?.me?.id === session.user?.id ? news?.me : undefined;
    const hasLeft = session.user?.orgId && session.user.orgId !== me?.orgId;
    if (me && (hasLeft || readerOf(me) !== reader)) {
      dispatch(everywhere(tieChanged(me)));
      return reply;
    }
    if (news) dispatch(everywhere(received(news)));
    if (me) dispatch(everywhere(userRefreshed(me)));
    const outdated = [
      ...outdatedLists(name, news),
      ...outdatedReports(records, news),
    ];
    if (outdated.length > 0)
      dispatch(serverCache.util.invalidateTags(outdated));
    return reply;
  };
}
