import type { ReactElement } from 'react';

import type { Problem } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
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

export function WhyMissing(lookup: Lookup): ReactElement {
  const online = useOnline();
  return (
    <FetchState
      {...lookup}
      loadingLabel="Loading photo"
      offline={
        !online &&
        !!lookup.problem &&
        'This photo is not on this device. Connect to see it.'
      }
    >
      <EmptyState
        icon="image-off-outline"
        title="Photo not found"
        message="It may have been deleted, or belong to another organisation."
      />
    </FetchState>
  );
}
