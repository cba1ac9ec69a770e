import type { UnknownAction } from '@reduxjs/toolkit';

import type { Thunk } from './slices';

/** Dispatches an action here and in every other window. */
export function everywhere(action: UnknownAction): Thunk {
  return (dispatch, _getState, { device }) => {
    dispatch(action);
    device.windows.channel?.post(action);
  };
}
