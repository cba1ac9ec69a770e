import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { listedWorker } from '@app/data/crew';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { PinForm } from '../components/PinForm';
import { useLeaveWhenIdle } from '../hooks/useLeaveWhenIdle';

export function EnterPinScreen({
  route,
}: ScreenProps<'EnterPin'>): ReactElement {
  const worker = useStoreSelector(state =>
    listedWorker(state.crew, route.params.workerId),
  );
  useLeaveWhenIdle();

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
