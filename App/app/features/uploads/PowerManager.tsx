import { useEffect } from 'react';

import {
  selectFirstInLine,
  useHasUploads,
  useOnline,
  useOutboxCounts,
} from '@app/data';
import { useDevice } from '@app/device';
import { useScreenOn } from '@app/hooks/useScreenOn';
import { type RootState, useStoreSelector } from '@app/redux';

import { describeAmount } from './describe';
import { useBackgroundTime } from './hooks/useBackgroundTime';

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
  // Whatever needs attention keeps nothing awake.
  const { sendable: total, sendablePhotos: photos } = useOutboxCounts();
  const sending = useStoreSelector(state => online && selectIsAnyDue(state));
  const amount = describeAmount({ photos, total });

  useScreenOn(sending && photos > 0);
  // Also without a connection: once the phone is in a pocket, it is too late to ask.
  useBackgroundTime(
    total,
    sending ? `Sending ${amount}` : `${amount} waiting to be sent`,
  );

  // On arrival, so that the question never interrupts a job.
  useEffect(() => {
    if (hasUploads) background?.askToShowNotice();
  }, [background, hasUploads]);

  return null;
}
