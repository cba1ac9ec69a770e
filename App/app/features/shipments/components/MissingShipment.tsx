import type { ReactElement } from 'react';

import { isRetryable } from '@stowshot/data';

import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '@app/components/EmptyState';
import { type OpenShipment, useOnline } from '@app/data';

/** Says why a shipment that was asked for cannot be shown. */
export function MissingShipment({
  loading,
  problem,
  refresh,
}: Pick<OpenShipment, 'loading' | 'problem' | 'refresh'>): ReactElement {
  const online = useOnline();
  if (loading) return <LoadingState />;
  if (!online)
    return (
      <ErrorState
        offline
        message="This is not on the device yet. It will open once you have a connection."
      />
    );
  if (problem && isRetryable(problem))
    return (
      <ErrorState message={problem.detail} onRetry={() => void refresh()} />
    );
  return (
    <EmptyState
      icon="magnify"
      title="Shipment not found"
      message="It may have been deleted, or belong to another organisation."
    />
  );
}
