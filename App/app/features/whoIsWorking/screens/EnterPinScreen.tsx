import { type ReactElement, useLayoutEffect } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { pinAsked } from '@app/data';
import { listedWorker } from '@app/data/crew';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { PinForm } from '../components/PinForm';
import { useLeaveWhenIdle } from '../hooks/useLeaveWhenIdle';

export function EnterPinScreen({
  route,
}: ScreenProps<'EnterPin'>): ReactElement {
  const { workerId } = route.params;
  const dispatch = useStoreDispatch();
  const worker = useStoreSelector(state => listedWorker(state.crew, workerId));
  useLeaveWhenIdle();

  // Changes to the worker's language before anything is painted.
  useLayoutEffect(() => {
    dispatch(pinAsked(workerId));
    return () => void dispatch(pinAsked(null));
  }, [dispatch, workerId]);

  return (
    <Screen title={worker?.displayName ?? 'PIN'}>
      {worker ? (
        <PinForm key={worker.id} workerId={worker.id} />
      ) : (
        <EmptyState
          icon="account-remove-outline"
          title="This person cannot work here"
          message="An admin can give them a PIN or a later last day, and can send or save any work of theirs that waits."
        />
      )}
    </Screen>
  );
}
