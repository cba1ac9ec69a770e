import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { type ServerList, useHasRole, useOutage } from '@app/data';

interface NoPhotosProps {
  list: ServerList<unknown>;
  /** Absent when there is no filter to clear. */
  onShowAll: (() => void) | undefined;
}

/** Why the grid is empty, and what to do about it. */
export function NoPhotos({ list, onShowAll }: NoPhotosProps): ReactElement {
  const navigation = useNavigation();
  const outage = useOutage();
  const takesPhotos = useHasRole('operator');
  const openShipments = {
    label: 'Go to Shipments',
    onPress: () => navigation.navigate('Tabs', { screen: 'Shipments' }),
  };

  return (
    <FetchState
      {...list}
      loading={list.loading || list.loadingMore}
      loadingLabel="Loading photos"
      outage={outage}
      duringOutage={
        onShowAll
          ? 'No matching photos are on this device. The whole repository is on the server.'
          : 'No photos are on this device. The whole repository is on the server.'
      }
    >
      {onShowAll ? (
        <EmptyState
          icon="image-search-outline"
          title="No photos match"
          message="Try part of a reference or number, or fewer filters."
          action={{ label: 'Show all photos', onPress: onShowAll }}
        />
      ) : (
        <EmptyState
          icon="image-multiple-outline"
          title="No photos yet"
          message="Every photo taken for a shipment appears here, and can be found by its numbers."
          action={takesPhotos ? openShipments : undefined}
        />
      )}
    </FetchState>
  );
}
