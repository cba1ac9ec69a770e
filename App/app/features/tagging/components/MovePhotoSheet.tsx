import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupContainerNumber } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { SearchBox } from '@app/components/SearchBox';
import { Sheet } from '@app/components/Sheet';
import { type LocalPhoto, useMasterSteps, useShipmentList } from '@app/data';
import { movePhoto } from '@app/features/outbox';
import { useStoreDispatch } from '@app/redux';
import { space } from '@app/theme';

/** The most recent; the search box reaches the rest. */
const DRAFTS_SHOWN = 8;

type Place = Pick<LocalPhoto, 'shipmentId' | 'stepId'>;

interface MovePhotoSheetProps {
  photos: readonly (Place & { id: string })[];
  /** For a photo that cannot stay in its shipment. */
  shipmentsOnly?: boolean;
  onClose: () => void;
}

/** Moves photos, with their tags, to another step or another draft. It is open for as long as it is rendered. */
export function MovePhotoSheet({
  photos,
  shipmentsOnly,
  onClose,
}: MovePhotoSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const [q, setQ] = useState('');
  const steps = useMasterSteps().filter(({ id }) => id !== photos[0]?.stepId);
  const list = useShipmentList({ q, status: 'draft' });
  const drafts = list.items.filter(({ id }) => id !== photos[0]?.shipmentId);

  async function moveAll(change: Partial<Place>): Promise<void> {
    for (const { id, shipmentId, stepId } of photos)
      await dispatch(movePhoto(id, { shipmentId, stepId, ...change }));
  }

  function move(name: string, change: Partial<Place>): void {
    onClose();
    moveAll(change).then(() => notify(`Moved to ${name}`), notifyOfError);
  }

  return (
    <Sheet
      visible
      title={photos.length === 1 ? 'Move photo' : 'Move photos'}
      onClose={onClose}
    >
      {!shipmentsOnly && steps.length > 0 && (
        <Group label="To another step">
          {steps.map(({ id, name }) => (
            <Row
              key={id}
              label={name}
              onPress={() => move(name, { stepId: id })}
            />
          ))}
        </Group>
      )}
      <Group label="To another draft">
        {(q !== '' || drafts.length > DRAFTS_SHOWN) && (
          <View style={styles.search}>
            <SearchBox
              label="Search drafts"
              placeholder="Reference or number"
              value={q}
              onChange={setQ}
            />
          </View>
        )}
        {drafts.slice(0, DRAFTS_SHOWN).map(({ id, reference, containerNo }) => (
          <Row
            key={id}
            label={reference}
            detail={groupContainerNumber(containerNo ?? '')}
            onPress={() => move(reference, { shipmentId: id })}
          />
        ))}
        {drafts.length === 0 && (
          <Row
            disabled
            label={list.loading ? 'Searching…' : 'No other draft found'}
          />
        )}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: space.sm } });
