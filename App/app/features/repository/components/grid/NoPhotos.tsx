import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
    label: i18n.t('Go to Shipments'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Shipments' }),
  };

  return (
    <FetchState
      {...list}
      loading={list.loading || list.loadingMore}
      loadingLabel={i18n.t('Loading photos')}
      outage={outage}
      duringOutage={
        onShowAll
          ? i18n.t(
              'No matching photos are on this device. The whole repository is on the server.',
            )
          : i18n.t(
              'No photos are on this device. The whole repository is on the server.',
            )
      }
    >
      {onShowAll ? (
        <EmptyState
          icon="image-search-outline"
          title={i18n.t('No photos match')}
          message={i18n.t(
            'Try part of a reference or number, or fewer filters.',
          )}
          action={{ label: i18n.t('Show all photos'), onPress: onShowAll }}
        />
      ) : (
        <EmptyState
          icon="image-multiple-outline"
          title={i18n.t('No photos yet')}
          message={i18n.t(
            'Every photo taken for a shipment appears here, and can be found by its numbers.',
          )}
          action={takesPhotos ? openShipments : undefined}
        />
      )}
    </FetchState>
  );
}
