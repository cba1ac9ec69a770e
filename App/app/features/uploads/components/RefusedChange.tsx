import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirm } from '@app/components/Confirm';
import { notifyOfError } from '@app/components/Notice';
import {
  discardEntry,
  isRetakeNotice,
  operationOf,
  selectSuccessor,
  sendAgain,
  useLocalPhotos,
} from '@app/data';
import {
  type AsyncThunk,
  useStoreDispatch,
  useStoreSelector,
} from '@app/redux';

import type { RefusedWork } from '../refusals';
import { AttentionCard, type Way } from './AttentionCard';
import { CrossedValues } from './CrossedValues';
import { EntryRow } from './EntryRow';

/** The refusals that a change to the values themselves can lift. */
const CORRECTABLE = ['invalid', 'duplicate_tag', 'incomplete', 'photos_due'];

const DISCARD_QUESTION = {
  title: 'Discard this change?',
  message: 'It will not be sent. No photo is lost.',
  confirmLabel: 'Discard',
  destructive: true,
};

/** The card of anything refused but a photo's upload. It opens the photo or shipment that it is about. */
export function RefusedChange({
  first: entry,
  reason,
}: RefusedWork): ReactElement {
  const { shipmentId, photoId = '', refusal } = entry;
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { photos, shipments } = useLocalPhotos();
  const successor = useStoreSelector(state =>
    refusal?.code === 'not_found' ? selectSuccessor(state, photoId) : undefined,
  );
  const photo = successor ?? photos.get(photoId);
  const place = photo && { photoId: photo.id, shipmentId: photo.shipmentId };

  const doing = (work: AsyncThunk) => () =>
    void dispatch(work).catch(notifyOfError);
  const giveUp = doing(discardEntry(entry));
  const again = doing(
    sendAgain([entry], successor && { photoId: successor.id }),
  );
  const openShipment = (): void =>
    navigation.navigate('ShipmentDetail', { shipmentId });

  function correct(): void {
    if (place) navigation.navigate('PhotoTagging', place);
    else if (operationOf(entry).waitsFor) openShipment();
    else navigation.navigate('EditShipment', { shipmentId });
  }

  function waysOn(): Way[] {
    if (isRetakeNotice(entry))
      return [{ kind: 'secondary', label: 'Got it', onPress: giveUp }];
    if (refusal?.conflicts)
      return [
        { kind: 'secondary', label: 'Keep theirs', onPress: giveUp },
        { kind: 'secondary', label: 'Use mine', onPress: again },
      ];
    const ways: Way[] = [
      {
        kind: 'secondary',
        label: successor ? 'Apply to the new photo' : 'Try again',
        onPress: again,
      },
      {
        kind: 'destructive',
        label: 'Discard',
        onPress: () =>
          void confirm(DISCARD_QUESTION).then(sure => sure && giveUp()),
      },
    ];
    return CORRECTABLE.includes(refusal?.code ?? '')
      ? [{ kind: 'primary', label: 'Correct', onPress: correct }, ...ways]
      : ways;
  }

  const openPhoto = place && (() => navigation.navigate('PhotoViewer', place));
  return (
    <AttentionCard
      heading={
        <EntryRow
          entry={entry}
          photoId={photo?.id}
          onPress={
            openPhoto ?? (shipments.has(shipmentId) ? openShipment : undefined)
          }
        />
      }
      reason={successor ? 'The photo has been retaken meanwhile' : reason}
      ways={waysOn()}
    >
      {refusal?.conflicts?.map(conflict => (
        <CrossedValues key={conflict.field} entry={entry} conflict={conflict} />
      ))}
    </AttentionCard>
  );
}
