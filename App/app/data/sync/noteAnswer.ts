import { everywhere, type Thunk } from '@app/redux';

import { linkWorked, quickerReplySeen } from './slice';

/** Takes what any successful request shows of the link. Nearly always that is nothing new. */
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
