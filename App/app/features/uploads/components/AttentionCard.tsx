import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { countOf } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useConfirm } from '@app/components/Confirm';
import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { notifyOfError } from '@app/components/Notice';
import { discardEntry, sendAgain } from '@app/features/outbox';
import { MovePhotoSheet } from '@app/features/photos/components/MovePhotoSheet';
import { useStoreDispatch } from '@app/redux';
import { space } from '@app/theme';

import { useSaveToDevice } from '../hooks/useSaveToDevice';
import type { RefusedWork } from '../refusals';
import { EntryRow } from './EntryRow';

/** The refusals that a change to the values themselves can lift. */
const CORRECTABLE = ['invalid', 'duplicate_tag', 'incomplete', 'photos_due'];

/** Something that the server refused, its reason, and the ways on. */
export function AttentionCard({
  first,
  entries,
  reason,
}: RefusedWork): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveToDevice = useSaveToDevice();
  const [moving, setMoving] = useState(false);
  const photos = entries.filter(entry => entry.kind === 'addPhoto');

  function correct(): void {
    const { shipmentId } = first;
    if ('photoId' in first)
      navigation.navigate('PhotoTagging', {
        shipmentId,
        photoId: first.photoId,
      });
    else
      navigation.navigate(
        first.kind === 'submitShipment' ? 'ShipmentDetail' : 'EditShipment',
        { shipmentId },
      );
  }

  async function discard(): Promise<void> {
    const question =
      photos.length > 0
        ? {
            title: `Discard ${countOf(photos.length, 'photo')}?`,
            message: 'The server has no copy. This cannot be undone.',
          }
        : {
            title: 'Discard this change?',
            message: 'It will not be sent. No photo is lost.',
          };
    const sure = await confirm({
      ...question,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!sure) return;
    for (const entry of entries) await dispatch(discardEntry(entry));
  }

  return (
    <View>
      <EntryRow
        entry={first}
        label={photos.length > 1 ? countOf(photos.length, 'photo') : undefined}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label="Discard"
            color="wrong"
            onPress={() => void discard().catch(notifyOfError)}
            style={styles.discard}
          />
        }
      />
      <View style={styles.body}>
        <InlineMessage tone="wrong" message={reason} />
        <View style={styles.actions}>
          {photos.length === 0 &&
            CORRECTABLE.includes(first.refusal?.code ?? '') && (
              <Button label="Correct" onPress={correct} style={styles.action} />
            )}
          {photos.length > 0 && (
            <>
              <Button
                label="Move to another shipment"
                onPress={() => setMoving(true)}
                style={styles.action}
              />
              <Button
                kind="secondary"
                label="Save to device"
                onPress={() => void saveToDevice(photos).catch(notifyOfError)}
                style={styles.action}
              />
            </>
          )}
          <Button
            kind="secondary"
            label="Try again"
            onPress={() =>
              void dispatch(sendAgain(entries)).catch(notifyOfError)
            }
            style={styles.action}
          />
        </View>
      </View>
      {moving && (
        <MovePhotoSheet
          photos={photos}
          shipmentsOnly
          onClose={() => setMoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
  discard: { marginRight: -space.sm },
});
