import { type CallInput, hasRole, i18n, ProblemError } from '@stowshot/data';

import { type AsyncThunk, everywhere, type RootState } from '@app/redux';

import { selectEntries, selectStuckIds } from '../outbox/selectors';
import { touched } from './slice';
import { visitBegun, visitEnded } from './visitSlice';

/** Signs an admin in on a shared device, which stays enrolled. */
export function beginVisit(
  credentials: CallInput<'signIn'>,
  /** False once they have left the form. A slow answer must not give their name and rights to a worker. */
  isAwaited: () => boolean,
): AsyncThunk {
  return async (dispatch, getState, { clock, visitor }) => {
    dispatch(visitEnded());
    const { user } = await visitor.backend().call('signIn', credentials);
    if (!isAwaited()) return visitor.dismiss();
    const isOurs = user.orgId === getState().session.user?.orgId;
    if (!isOurs || !hasRole(user, 'admin')) {
      visitor.dismiss();
      throw new ProblemError('forbidden', {
        detail: i18n.t(
          "Only an admin of this device's organisation can sign in here. Everyone else uses a PIN.",
        ),
      });
    }
    dispatch(everywhere(touched(Date.parse(clock.now()))));
    dispatch(visitBegun(user));
  };
}

/** The admin has gone, and nothing of theirs is left that could be sent. */
export function selectIsVisitOver(state: RootState): boolean {
  const { admin, isPresent } = state.visit;
  if (!admin || isPresent) return false;
  const stuck = selectStuckIds(state);
  return selectEntries(state).every(
    ({ id, owner }) => owner.userId !== admin.id || stuck.has(id),
  );
}
