import type { ReactElement } from 'react';

import { type Organisation, PROBLEMS } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOnline, useOrganisation, useRecordsLoaded } from '@app/data';

interface WhenLoadedProps {
  title: string;
  children: (organisation: Organisation) => ReactElement;
}

/** Holds a page back until the first sync has brought the values that it starts from. */
export function WhenLoaded({ title, children }: WhenLoadedProps): ReactElement {
  const organisation = useOrganisation();
  const loaded = useRecordsLoaded();
  const online = useOnline();
  if (loaded && organisation) return children(organisation);
  return (
    <Screen title={title}>
      <FetchState loading offline={!online && PROBLEMS.unreachable.message} />
    </Screen>
  );
}
