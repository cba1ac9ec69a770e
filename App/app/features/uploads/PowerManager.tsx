import { useEffect } from 'react';

import { i18n } from '@stowshot/data';

import {
  selectFirstInLine,
  useHasUploads,
  useOnline,
  useOutboxCounts,
} from '@app/data';
import { useDevice } from '@app/device';
import { useScreenOn } from '@app/hooks/useScreenOn';
import { type RootState, useStoreSelector } from '@app/redux';

import type { Amount } from './describe';
import { useBackgroundTime } from './hooks/useBackgroundTime';

/** False while everything in line waits to be tried again. */
function selectIsAnyDue(state: RootState): boolean {
  return selectFirstInLine(state).some(
    ({ id }) => !state.sync.attempts[id]?.setback,
  );
}

function describeSending({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t('Sending {count, plural, one {# photo} other {# photos}}', {
        count: photos,
      })
    : i18n.t('Sending {count, plural, one {# change} other {# changes}}', {
        count: total,
      });
}

function describeHeld({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t(
        '{count, plural, one {# photo} other {# photos}} waiting to be sent',
        { count: photos },
      )
    : i18n.t(
        '{count, plural, one {# change} other {# changes}} waiting to be sent',
        { count: total },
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
  const describe = sending ? describeSending : describeHeld;

  useScreenOn(sending && photos > 0);
  // Also without a connection: once the phone is in a pocket, it is too late to ask.
  useBackgroundTime(total, describe({ photos, total }));

  // On arrival, so that the question never interrupts a job.
  useEffect(() => {
    if (hasUploads) background?.askToShowNotice();
  }, [background, hasUploads]);

  return null;
}
