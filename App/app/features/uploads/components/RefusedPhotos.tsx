import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { countOf } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useConfirm } from '@app/components/Confirm';
import { notifyOfError } from '@app/components/Notice';
import { PhotoTile } from '@app/components/PhotoTile';
import {
  discardEntry,
  isUpload,
  sendAgain,
  type Upload,
  useHasRole,
  useLocalShipments,
  useNames,
} from '@app/data';
import { MovePhotoSheet } from '@app/features/photos/components/MovePhotoSheet';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { useStoreDispatch } from '@app/redux';
import { size, space } from '@app/theme';

import { useSaveToDevice } from '../hooks/useSaveToDevice';
import type { RefusedWork } from '../refusals';
import { AttentionCard, type Way } from './AttentionCard';
import { EntryRow } from './EntryRow';
import { RefusedPhotoSheet } from './RefusedPhotoSheet';

const TILES_AT_ONCE = 20;

/** The card of a shipment's refused photos. They can be settled together, or each by itself. */
export function RefusedPhotos({
  first,
  entries,
  reason,
}: RefusedWork): ReactElement {
  const { shipmentId } = first;
  const uploads = entries.filter(isUpload);
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const names = useNames();
  const saveToDevice = useSaveToDevice();
  const maySend = useHasRole('operator');
  const shipment = useLocalShipments().get(shipmentId);
  const [tiles, setTiles] = useState(TILES_AT_ONCE);
  const [openId, setOpenId] = useState<string>();
  const [moving, setMoving] = useState<Upload[]>();
  const opened = uploads.find(({ id }) => id === openId);

  async function discard(chosen: Upload[]): Promise<void> {
    const sure = await confirm({
      title: `Discard ${countOf(chosen.length, 'photo')}?`,
      message: 'The server has no copy. This cannot be undone.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!sure) return;
    for (const upload of chosen) await dispatch(discardEntry(upload));
  }

  function waysFor(chosen: Upload[]): Way[] {
    const way = (
      kind: Way['kind'],
      label: string,
      act: () => Promise<void> | void,
    ): Way => ({
      kind,
      label,
      onPress: () => void act()?.catch(notifyOfError),
    });
    const onward = [
      way('primary', 'Move to another shipment', () => setMoving(chosen)),
      way('secondary', 'Try again', () => dispatch(sendAgain(chosen))),
    ];
    return [
      ...(maySend ? onward : []),
      way('secondary', 'Save to device', () => saveToDevice(chosen)),
      way('destructive', 'Discard', () => discard(chosen)),
    ];
  }

  const heading = (
    <EntryRow
      entry={first}
      label={countOf(uploads.length, 'photo')}
      onPress={
        shipment &&
        (() => navigation.navigate('ShipmentDetail', { shipmentId }))
      }
    />
  );
  return (
    <AttentionCard heading={heading} reason={reason} ways={waysFor(uploads)}>
      <View style={styles.tiles}>
        {uploads.slice(0, tiles).map(({ id, stepId }, index) => (
          <PhotoTile
            key={id}
            label={`Photo ${index + 1}: ${names.step(stepId) ?? 'a step'}`}
            onPress={() => setOpenId(id)}
            style={styles.tile}
          >
            <PhotoImage photoId={id} />
          </PhotoTile>
        ))}
      </View>
      {uploads.length > tiles && (
        <Button
          kind="plain"
          label="Show more photos"
          onPress={() => setTiles(tiles + TILES_AT_ONCE)}
        />
      )}
      {opened && (
        <RefusedPhotoSheet
          upload={opened}
          ways={waysFor([opened])}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {moving && (
        <MovePhotoSheet
          photos={moving}
          shipmentsOnly
          onClose={() => setMoving(undefined)}
        />
      )}
    </AttentionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { width: size.primary },
});
