import { nanoid } from '@reduxjs/toolkit';

import { type AsyncThunk, everywhere } from '@app/redux';

import { linkClaimed, linkReleased } from './slice';

/** Runs a request that a person is waiting for. Queued photos leave the link to it, whichever window sends them. */
export function aheadOfQueue<Result>(
  request: () => Promise<Result>,
): AsyncThunk<Result> {
  return async dispatch => {
    const claim = nanoid();
    dispatch(everywhere(linkClaimed(claim)));
    try {
      return await request();
    } finally {
      dispatch(everywhere(linkReleased(claim)));
    }
  };
}
