import type { ReactElement } from 'react';

import { i18n, type Problem } from '@stowshot/data';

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
    <Screen title={i18n.t('Photo')} width="full">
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
      loadingLabel={i18n.t('Loading photo')}
      outage={lookup.problem && outage}
      duringOutage={i18n.t(
        'This photo is not on this device. It will show once the server can be reached.',
      )}
    >
      <EmptyState
        icon="image-off-outline"
        title={i18n.t('Photo not found')}
        message={
          isCustomer
            ? i18n.t({
                id: 'It is not shared with you, or no longer exists. If you need it, ask whoever gave you access. [a photo]',
                message:
                  'It is not shared with you, or no longer exists. If you need it, ask whoever gave you access.',
              })
            : i18n.t({
                id: 'It may have been deleted, or belong to another organisation. [a photo]',
                message:
                  'It may have been deleted, or belong to another organisation.',
              })
        }
      />
    </FetchState>
  );
}
