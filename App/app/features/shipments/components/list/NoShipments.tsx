import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '@app/components/EmptyState';
import {
  type ServerList,
  useHasRole,
  useOnline,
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
  filter,
  onShowAll,
}: NoShipmentsProps): ReactElement {
  const online = useOnline();
  const synced = useRecordsLoaded();
  const onDesk = useWidthClass() === 'desk';
  const mayCreate = useHasRole('operator');

  if (list.loading) return <LoadingState label="Loading shipments" />;
  if (online && list.problem)
    return (
      <ErrorState
        message={list.problem.detail}
        onRetry={() => void list.refresh()}
      />
    );
  if (!online && !synced)
    return (
      <ErrorState
        offline
        message="Your shipments will appear once you have a connection."
      />
    );

  if (filter.q || filter.status || filter.flagged) {
    const sought = [
      filter.status,
      'shipments',
      filter.flagged && 'with damage or failed checks',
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
