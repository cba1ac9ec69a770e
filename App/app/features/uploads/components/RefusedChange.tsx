import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { type Question, useConfirm } from '@app/components/Confirm';
import { notifyOfError } from '@app/components/Notice';
import {
  discardEntry,
  isDrawing,
  isRetakeNotice,
  isSigning,
  operationOf,
  selectSuccessor,
  sendAgain,
  useHasRole,
  useLocalPhotos,
} from '@app/data';
import {
  type AsyncThunk,
  useStoreDispatch,
  useStoreSelector,
} from '@app/redux';

import type { RefusedCardProps } from '../refusals';
import { AttentionCard, type Way } from './AttentionCard';
import { CrossedValues } from './CrossedValues';
import { EntryRow } from './EntryRow';

/** The refusals that a change to the values themselves can lift. */
const CORRECTABLE = [
  'invalid',
  'duplicate_tag',
  'incomplete',
  'photos_due',
  'app_outdated',
];

const discardQuestion = (): Question => ({
  title: i18n.t('Discard this change?'),
  message: i18n.t('It will not be sent. No photo is lost.'),
  confirmLabel: i18n.t('Discard'),
  destructive: true,
});

/** The card of anything refused but a photo's upload. It opens the photo or shipment that it is about. */
export function RefusedChange({
  work: { first: entry, reason },
  place,
}: RefusedCardProps): ReactElement {
  const { shipmentId, photoId = '', refusal } = entry;
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const maySend = useHasRole('operator');
  const { photos, shipments } = useLocalPhotos();
  const successor = useStoreSelector(state =>
    refusal?.code === 'not_found' ? selectSuccessor(state, photoId) : undefined,
  );
  const photo = successor ?? photos.get(photoId);
  const route = photo && { photoId: photo.id, shipmentId: photo.shipmentId };

  const doing = (work: AsyncThunk) => () =>
    void dispatch(work).catch(notifyOfError);
  const giveUp = doing(discardEntry(entry));
  const again = doing(
    sendAgain([entry], successor && { photoId: successor.id }),
  );
  const openShipment = (): void =>
    navigation.navigate('ShipmentDetail', { shipmentId });

  function correct(): void {
    if (route) navigation.navigate('PhotoTagging', route);
    else if (operationOf(entry).waitsFor) openShipment();
    else navigation.navigate('EditShipment', { shipmentId });
  }

  const discard: Way = {
    kind: 'destructive',
    label: i18n.t('Discard'),
    onPress: () =>
      void confirm(discardQuestion()).then(sure => sure && giveUp()),
  };

  function waysOn(): Way[] {
    if (isRetakeNotice(entry))
      return [{ kind: 'secondary', label: i18n.t('Got it'), onPress: giveUp }];
    if (!maySend) return [discard];
    if (successor && route && isDrawing(entry))
      return [
        {
          kind: 'primary',
          label: i18n.t('Draw on the new photo'),
          onPress: () => navigation.navigate('DrawOnPhoto', route),
        },
        discard,
      ];
    if (successor && isSigning(entry))
      return [
        {
          kind: 'primary',
          label: i18n.t('Sign the new photo'),
          onPress: correct,
        },
        discard,
      ];
    if (refusal?.conflicts)
      return [
        {
          kind: 'secondary',
          label: i18n.t({
            id: "Keep theirs [a colleague's value]",
            message: 'Keep theirs',
          }),
          onPress: giveUp,
        },
        {
          kind: 'secondary',
          label: i18n.t({ id: 'Use mine [my value]', message: 'Use mine' }),
          onPress: again,
        },
      ];
    const ways: Way[] = [
      {
        kind: 'secondary',
        label: successor
          ? i18n.t('Apply to the new photo')
          : i18n.t('Try again'),
        onPress: again,
      },
      discard,
    ];
    return CORRECTABLE.includes(refusal?.code ?? '')
      ? [
          {
            kind: 'primary',
            label: i18n.t({ id: 'Correct [verb]', message: 'Correct' }),
            onPress: correct,
          },
          ...ways,
        ]
      : ways;
  }

  const openPhoto = route && (() => navigation.navigate('PhotoViewer', route));
  return (
    <AttentionCard
      place={place}
      tone={isRetakeNotice(entry) ? 'muted' : 'wrong'}
      heading={
        <EntryRow
          entry={entry}
          photoId={photo?.id}
          onPress={
            openPhoto ?? (shipments.has(shipmentId) ? openShipment : undefined)
          }
        />
      }
      reason={
        successor ? i18n.t('The photo has been retaken meanwhile') : reason
      }
      ways={waysOn()}
    >
      {refusal?.conflicts?.map(conflict => (
        <CrossedValues key={conflict.field} entry={entry} conflict={conflict} />
      ))}
    </AttentionCard>
  );
}
