import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useConfirm } from '@app/components/Confirm';
import { notifyOfError } from '@app/components/Notice';
import { PhotoTile } from '@app/components/PhotoTile';
import { Text } from '@app/components/Text';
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
import type { RefusedCardProps } from '../refusals';
import { AttentionCard, type Way } from './AttentionCard';
import { EntryRow } from './EntryRow';
import { RefusedPhotoSheet } from './RefusedPhotoSheet';
import { SaveStatus } from './SaveStatus';

/** Few enough for the buttons to fit under them on a phone. */
const TILES_AT_FIRST = 8;
const MORE_TILES = 40;

/** The card of a shipment's refused photos. They can be settled together, or each by itself. */
export function RefusedPhotos({
  work: { first, entries, reason },
  place,
}: RefusedCardProps): ReactElement {
  const { shipmentId } = first;
  const uploads = entries.filter(isUpload);
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const names = useNames();
  const saving = useSaveToDevice(uploads);
  const maySend = useHasRole('operator');
  const shipment = useLocalShipments().get(shipmentId);
  const [tiles, setTiles] = useState(TILES_AT_FIRST);
  const [openId, setOpenId] = useState<string>();
  const [moving, setMoving] = useState<Upload[]>();
  const opened = uploads.find(({ id }) => id === openId);

  async function discard(chosen: Upload[]): Promise<void> {
    const sure = await confirm({
      title: i18n.t(
        'Discard {count, plural, one {# photo} other {# photos}}?',
        { count: chosen.length },
      ),
      message: i18n.t('The server has no copy. This cannot be undone.'),
      confirmLabel: i18n.t('Discard'),
      destructive: true,
    });
    if (!sure) return;
    for (const upload of chosen) await dispatch(discardEntry(upload));
  }

  const discarding = (chosen: Upload[]): Way => ({
    kind: 'destructive',
    label: i18n.t('Discard'),
    onPress: () => void discard(chosen).catch(notifyOfError),
  });

  function waysOnFor(chosen: Upload[]): Way[] {
    if (!maySend) return [];
    const move: Way = {
      kind: 'primary',
      label: i18n.t('Move to another shipment'),
      onPress: () => setMoving(chosen),
    };
    const retry: Way = {
      kind: 'secondary',
      label: i18n.t('Try again'),
      onPress: () => void dispatch(sendAgain(chosen)).catch(notifyOfError),
    };
    const isGone = !shipment && first.refusal?.code === 'not_found';
    return isGone ? [move] : [move, retry];
  }

  const heading = (
    <EntryRow
      entry={first}
      label={i18n.t('{count, plural, one {# photo} other {# photos}}', {
        count: uploads.length,
      })}
      onPress={
        shipment &&
        (() => navigation.navigate('ShipmentDetail', { shipmentId }))
      }
    />
  );
  return (
    <AttentionCard
      place={place}
      heading={heading}
      reason={reason}
      ways={[
        ...waysOnFor(uploads),
        { kind: 'secondary', ...saving.action },
        discarding(uploads),
      ]}
      status={<SaveStatus saving={saving} />}
    >
      <View style={styles.tiles}>
        {uploads.slice(0, tiles).map(({ id, stepId }, index) => (
          <PhotoTile
            key={id}
            label={i18n.t('Photo {number}: {step}', {
              number: index + 1,
              step:
                names.step(stepId) ??
                i18n.t({
                  id: 'a step [in place of its name]',
                  message: 'a step',
                }),
            })}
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
          label={i18n.t('Show more photos')}
          onPress={() => setTiles(tiles + MORE_TILES)}
        />
      )}
      {uploads.length > 1 && (
        <Text variant="caption" color="muted">
          {i18n.t('Open a photo to decide for it alone, or decide for all:')}
        </Text>
      )}
      {opened && (
        <RefusedPhotoSheet
          upload={opened}
          waysOn={waysOnFor([opened])}
          discard={discarding([opened])}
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
  tile: { width: size.emblem },
});
