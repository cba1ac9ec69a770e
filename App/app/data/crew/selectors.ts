import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { User } from '@stowshot/data';

import type { RootState } from '@app/redux';

import { listedWorker } from './slice';

/** Someone who acts through a shared device's sign-in. They have its role, which is an operator's, and its site if it has one. */
export const asWorker = weakMapMemoize(
  (
    device: User,
    id: string,
    displayName: string,
    ownSiteId: string | null = null,
  ): User => ({
    ...device,
    ...{ id, displayName, isDevice: false },
    homeSiteId: device.homeSiteId ?? ownSiteId,
  }),
);

export function selectIsShared(state: RootState): boolean {
  return !!state.session.user?.isDevice;
}

/** The person who is using the app. `session.user` is whoever holds the sign-in, which may be a shared device. */
export function selectUser({ session, crew, visit }: RootState): User | null {
  const { user } = session;
  if (!user?.isDevice) return user;
  if (visit.isPresent) return visit.admin;
  const worker = listedWorker(crew, crew.workerId);
  return worker
    ? asWorker(user, worker.id, worker.displayName, worker.homeSiteId)
    : null;
}

export function selectIsLocked(state: RootState): boolean {
  return selectIsShared(state) && !selectUser(state);
}

/** Everyone who has unlocked this device since it was enrolled. */
export const selectCrewIds = createSelector(
  [(state: RootState) => state.crew.passes],
  passes => Object.keys(passes).filter(id => passes[id]?.usedAt),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
