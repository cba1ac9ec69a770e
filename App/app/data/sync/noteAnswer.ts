import { everywhere, type Thunk } from '@app/redux';

import { linkWorked, quickerReplySeen } from './slice';

/** After any successful request: notes how quick it was, and ends the waits that a dead connection has caused. */
export function noteAnswer(tookMs: number): Thunk {
  return (dispatch, getState) => {
    const { attempts, quickestReplyMs, reach } = getState().sync;
    if (tookMs < (quickestReplyMs ?? Infinity))
      dispatch(quickerReplySeen(tookMs));
    const isWaitingForLink =
      reach === 'serverDown' ||
      Object.values(attempts).some(({ setback }) => setback?.cutAt);
    if (isWaitingForLink) dispatch(everywhere(linkWorked()));
  };
}
