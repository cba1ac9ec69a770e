import type { ReactElement } from 'react';

import { isRetryable, type Problem } from '@stowshot/data';

import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOnline } from '@app/data';

export interface Lookup {
  loading: boolean;
  problem: Problem | undefined;
  refresh: () => Promise<void>;
}

export function MissingPhoto(lookup: Lookup): ReactElement {
  return (
    <Screen title="Photo" width="full">
      <WhyMissing {...lookup} />
    </Screen>
  );
}

export function WhyMissing({
  loading,
  problem,
  refresh,
}: Lookup): ReactElement {
  const online = useOnline();
  if (loading) return <LoadingState label="Loading photo" />;
  if (!problem || !isRetryable(problem)) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="Photo not found"
        message="It may have been deleted, or belong to another organisation."
      />
    );
  }
  return online ? (
    <ErrorState message={problem.detail} onRetry={() => void refresh()} />
  ) : (
    <ErrorState
      offline
      message="This photo is not on this device. Connect to see it."
    />
  );
}
