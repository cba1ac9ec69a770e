import type { UnknownAction } from '@reduxjs/toolkit';

import type { User } from '@stowshot/data';

import type { Dispatch, Thunk } from '@app/redux';

/** Gives a dispatch whose work, with all that follows from it, is this person's, whoever has the device by then. */
export function actingAs(user: User): Thunk<Dispatch> {
  return (dispatch, getState, services) => {
    const theirs = { ...services, actor: () => user };
    const run = ((action: UnknownAction | Thunk<unknown>): unknown =>
      typeof action === 'function'
        ? action(run, getState, theirs)
        : dispatch(action)) as Dispatch;
    return run;
  };
}
