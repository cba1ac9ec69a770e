import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Counted } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import {
  type ServerList,
  useHasRole,
  useIsCustomersViewer,
  useLocalShipments,
  useOutage,
  useRecordsLoaded,
} from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import type { Filtering } from '../../hooks/useFiltering';
import { useShowsTable } from '../../hooks/useShowsTable';
import { parseFilter } from '../../shipmentFilter';
import { FirstSteps } from './FirstSteps';

const NONE_OF: Record<Counted, string> = {
  draft: 'No draft shipments',
  submitted: 'No submitted shipments',
  closed: 'No closed shipments',
  late: 'No shipment is late',
  notStarted: 'No shipment is waiting to start',
  started: 'No shipment is in progress',
  flagged: 'No shipments with exceptions',
};

interface NoShipmentsProps extends Filtering {
  list: ServerList<unknown>;
}

/** Says why the list is empty, and what to do about it. */
export function NoShipments({
  list,
  ...filtering
}: NoShipmentsProps): ReactElement {
  const outage = useOutage();
  const synced = useRecordsLoaded();
  return (
    <FetchState
      {...list}
      loadingLabel="Loading shipments"
      outage={synced ? null : outage}
      duringOutage="Your shipments will appear once the server can be reached."
      // Without the server, what the device holds is the answer.
      problem={outage ? undefined : list.problem}
    >
      <NoneFound {...filtering} />
    </FetchState>
  );
}

function NoneFound({ query, onChange }: Filtering): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const asTable = useShowsTable();
  const mayCreate = useHasRole('operator');
  const isCustomers = useIsCustomersViewer();
  const hasAny = useLocalShipments().size > 0;
  const { q, status, stage, flagged, siteId, sort, order } = query;

  const [chip, ...otherChips] = [
    status,
    stage,
    flagged && ('flagged' as const),
  ].filter(Boolean);
  const sought = q || query.customerId || query.submittedOn;
  const title =
    chip && otherChips.length === 0 && !sought
      ? NONE_OF[chip]
      : 'No shipments match';

  if (siteId && hasAny) {
    return (
      <EmptyState
        icon="magnify"
        title={chip || sought ? title : 'No shipments here yet'}
        message="Only one site is shown."
        action={{
          label: q ? 'Search all sites' : 'Show all sites',
          onPress: () => onChange({ siteId: undefined }),
        }}
      />
    );
  }
  if (chip || sought) {
    return (
      <EmptyState
        icon="magnify"
        title={title}
        message={
          q &&
          'Try a part of the reference, or of the container, booking or seal number.'
        }
        action={{
          label: 'Show all shipments',
          onPress: () => onChange({ ...parseFilter(), sort, order }),
        }}
      />
    );
  }
  return mayCreate ? (
    <View style={styles.together}>
      <EmptyState
        icon="truck-outline"
        title="No shipments yet — create one"
        message="A shipment holds the photos and numbers of one container, step by step."
      />
      {(!onDesk || asTable) && <FirstSteps />}
    </View>
  ) : (
    <EmptyState
      icon="truck-outline"
      title="No shipments yet"
      message={
        isCustomers
          ? 'Your shipments appear here once they have been photographed and submitted.'
          : 'They appear here as soon as an operator creates them.'
      }
    />
  );
}

const styles = StyleSheet.create({ together: { marginVertical: 'auto' } });
