import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { i18n } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { pinAsked, useOnline } from '@app/data';
import { listedWorker, rescueEnded } from '@app/data/crew';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { PinForm } from '../components/PinForm';
import { Rescue } from '../components/Rescue';
import { useLeaveWhenIdle } from '../hooks/useLeaveWhenIdle';

export function EnterPinScreen({
  route,
}: ScreenProps<'EnterPin'>): ReactElement {
  const { workerId } = route.params;
  const dispatch = useStoreDispatch();
  const worker = useStoreSelector(state => listedWorker(state.crew, workerId));
  const online = useOnline();
  const isRescue = useStoreSelector(state => state.visit.isRescue);
  useLeaveWhenIdle();
  // The next person needs a PIN of their own, and once the server is back, that opens the device.
  useEffect(() => () => void dispatch(rescueEnded()), [dispatch, online]);

  // Changes to the worker's language before anything is painted.
  useLayoutEffect(() => {
    dispatch(pinAsked(workerId));
    return () => void dispatch(pinAsked(null));
  }, [dispatch, workerId]);

  if (worker && isRescue)
    return (
      <Screen title={worker.displayName}>
        <Rescue />
      </Screen>
    );

  return (
    <Screen title={worker?.displayName ?? i18n.t('PIN')}>
      {worker ? (
        <PinForm key={worker.id} workerId={worker.id} />
      ) : (
        <EmptyState
          icon="account-remove-outline"
          title={i18n.t('This person cannot work here')}
          message={i18n.t(
            'An admin can give them a PIN or a later last day, and can send or save any work of theirs that waits.',
          )}
        />
      )}
    </Screen>
  );
}
