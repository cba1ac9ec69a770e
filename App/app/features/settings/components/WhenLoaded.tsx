import type { ReactElement } from 'react';

import type { Organisation } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import {
  useOrganisation,
  useOutage,
  usePullProblem,
  useRecordsLoaded,
} from '@app/data';

interface WhenLoadedProps {
  title: string;
  children: (organisation: Organisation) => ReactElement;
}

/** Holds a page back until the first sync has brought the values that it starts from. */
export function WhenLoaded({ title, children }: WhenLoadedProps): ReactElement {
  const organisation = useOrganisation();
  const loaded = useRecordsLoaded();
  const outage = useOutage();
  const problem = usePullProblem();
  if (loaded && organisation) return children(organisation);
  return (
    <Screen title={title}>
      <FetchState outage={outage} loading={!problem} problem={problem} />
    </Screen>
  );
}
