import { useEffect } from 'react';
import { createSelector } from '@reduxjs/toolkit';

import {
  isUpload,
  selectEntries,
  selectFirstInLine,
  selectStuckIds,
  useHasUploads,
  useOnline,
} from '@app/data';
import { useDevice } from '@app/device';
import { useScreenOn } from '@app/hooks/useScreenOn';
import { type RootState, useStoreSelector } from '@app/redux';

import { describeAmount } from './describe';
import { useBackgroundTime } from './hooks/useBackgroundTime';

/** What will go by itself. Whatever needs attention keeps nothing awake. */
const selectSendable = createSelector(
  [selectEntries, selectStuckIds],
  (entries, stuck) => {
    const sendable = entries.filter(({ id }) => !stuck.has(id));
    return {
      photos: sendable.filter(isUpload).length,
      total: sendable.length,
    };
  },
);

/** False while everything in line waits to be tried again. */
function selectIsAnyDue(state: RootState): boolean {
  return selectFirstInLine(state).some(
    ({ id }) => !state.sync.attempts[id]?.setback,
  );
}

/** Draws nothing. Keeps the device awake enough for the outbox to empty. */
export function PowerManager(): null {
  const { background } = useDevice().power;
  const online = useOnline();
  const hasUploads = useHasUploads();
  const sendable = useStoreSelector(selectSendable);
  const sending = useStoreSelector(selectIsAnyDue) && online;
  const amount = describeAmount(sendable);

  useScreenOn(sending && sendable.photos > 0);
  // Also without a connection: once the phone is in a pocket, it is too late to ask.
  useBackgroundTime(
    sendable.total,
    sending ? `Sending ${amount}` : `${amount} waiting to be sent`,
  );

  // On arrival, so that the question never interrupts a job.
  useEffect(() => {
    if (hasUploads) background?.askToShowNotice();
  }, [background, hasUploads]);

  return null;
}
