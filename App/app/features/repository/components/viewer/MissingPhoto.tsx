import type { ReactElement } from 'react';

import type { Problem } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useIsCustomersViewer, useOutage } from '@app/data';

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
  const isCustomer = useIsCustomersViewer();
  const outage = useOutage();
  return (
    <FetchState
      {...lookup}
      loadingLabel="Loading photo"
      outage={lookup.problem && outage}
      duringOutage="This photo is not on this device. It will show once the server can be reached."
    >
      <EmptyState
        icon="image-off-outline"
        title="Photo not found"
        message={
          isCustomer
            ? 'It is not shared with you just now.'
            : 'It may have been deleted, or belong to another organisation.'
        }
      />
    </FetchState>
  );
}
