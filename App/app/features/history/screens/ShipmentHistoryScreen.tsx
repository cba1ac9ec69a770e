import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  describeDeed,
  type HistoryEntry,
  i18n,
  isErasure,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { EmptyState } from '@app/components/EmptyState';
import { PhotoTile } from '@app/components/PhotoTile';
import { Screen } from '@app/components/Screen';
import {
  useIsCustomersViewer,
  useServerData,
  useServerList,
  useShipment,
} from '@app/data';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { MissingShipment } from '@app/features/shipments/components/MissingShipment';
import { describeFilesLeft } from '@app/features/shipments/removalWording';
import type { ScreenProps } from '@app/navigation/routes';
import { size } from '@app/theme';

import { HistoryList } from '../components/HistoryList';
import { HistoryRow } from '../components/HistoryRow';

function titleOfEnding(ending: HistoryEntry): string {
  const reference = ending.subject ?? '';
  return isErasure(ending)
    ? i18n.t('{reference}, erased', { reference })
    : i18n.t('{reference}, deleted', { reference });
}

export function ShipmentHistoryScreen(
  props: ScreenProps<'ShipmentHistory'>,
): ReactElement {
  if (!useIsCustomersViewer()) return <ShipmentHistory {...props} />;
  return (
    <Screen title={i18n.t('History')}>
      <EmptyState
        icon="lock-outline"
        title={i18n.t('History is not shared with customers')}
        message={i18n.t('Go back to see the shipment.')}
      />
    </Screen>
  );
}

function ShipmentHistory({
  navigation,
  route,
}: ScreenProps<'ShipmentHistory'>): ReactElement {
  const { shipmentId } = route.params;
  const list = useServerList('listHistory', { id: shipmentId });
  const deletion = list.items.find(
    entry => entry.action === 'shipment_deleted' || isErasure(entry),
  );
  const isErased = !!deletion && isErasure(deletion);
  const erasure = useServerData(
    'getErasure',
    isErased ? { id: shipmentId } : null,
  );
  const filesLeft = describeFilesLeft(erasure.data?.files ?? null);
  // A list kept from an earlier visit may not have the deletion yet.
  const [isFresh, setIsFresh] = useState(false);
  const { shipment, photos, ...lookup } = useShipment(shipmentId, {
    pull: isFresh && !list.loading && !deletion,
  });
  const { refresh } = list;
  useEffect(() => {
    void refresh().then(() => setIsFresh(true));
  }, [refresh, shipment?.revision]);

  const stillHere = new Set(photos.map(({ id }) => id));
  function thumbOf(entry: HistoryEntry): ReactNode {
    const { photoId } = entry;
    if (!photoId || !stillHere.has(photoId)) return null;
    return (
      <PhotoTile
        label={i18n.t('Open photo: {deed}', { deed: describeDeed(entry) })}
        style={styles.thumb}
        onPress={() =>
          navigation.navigate('PhotoViewer', { photoId, shipmentId })
        }
      >
        <PhotoImage photoId={photoId} />
      </PhotoTile>
    );
  }

  return (
    <Screen
      title={i18n.t('History')}
      subtitle={deletion ? titleOfEnding(deletion) : shipment?.reference}
      textOnly
      onRefresh={() => erasure.refresh().then(refresh)}
    >
      {filesLeft && <Banner inset {...filesLeft} />}
      {shipment?.waiting && (
        <Banner
          inset
          tone="waiting"
          icon="cloud-upload-outline"
          message={i18n.t(
            'Work saved on this device appears here once it has been sent.',
          )}
        />
      )}
      <HistoryList
        list={list}
        renderRow={entry => (
          <HistoryRow key={entry.id} entry={entry} trailing={thumbOf(entry)} />
        )}
        empty={
          shipment ? (
            <EmptyState icon="history" title={i18n.t('No history yet')} />
          ) : (
            <MissingShipment {...lookup} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ thumb: { width: size.row } });
