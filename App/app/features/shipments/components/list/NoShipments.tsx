import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import {
  type ServerList,
  useHasRole,
  useOutage,
  useRecordsLoaded,
} from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import type { ShipmentFilter } from '../../shipmentFilter';
import { FirstSteps } from './FirstSteps';

interface NoShipmentsProps {
  list: ServerList<unknown>;
  filter: ShipmentFilter;
  onShowAll: () => void;
}

/** Says why the list is empty, and what to do about it. */
export function NoShipments({
  list,
  ...search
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
      <NoneFound {...search} />
    </FetchState>
  );
}

function NoneFound({
  filter,
  onShowAll,
}: Omit<NoShipmentsProps, 'list'>): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const mayCreate = useHasRole('operator');

  if (filter.q || filter.status || filter.flagged) {
    const sought = [
      filter.status,
      'shipments',
      filter.flagged && 'with exceptions',
    ].filter(Boolean);
    return (
      <EmptyState
        icon="magnify"
        title={filter.q ? 'No shipments match' : `No ${sought.join(' ')}`}
        message={
          filter.q &&
          'Try a part of the reference, or of the container, booking or seal number.'
        }
        action={{ label: 'Show all shipments', onPress: onShowAll }}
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
      {!onDesk && <FirstSteps />}
    </View>
  ) : (
    <EmptyState
      icon="truck-outline"
      title="No shipments yet"
      message="They appear here as soon as an operator creates them."
    />
  );
}

const styles = StyleSheet.create({ together: { marginVertical: 'auto' } });
