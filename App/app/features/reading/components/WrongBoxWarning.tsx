import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  i18n,
  normaliseNumber,
  photoRefusal,
  type Shipment,
  warningOf,
} from '@stowshot/data';

import { notify, notifyOfError } from '@app/components/Notice';
import { StopWarning } from '@app/components/StopWarning';
import {
  type LocalPhoto,
  perform,
  selectUser,
  usePhotoSource,
  useShipmentSteps,
  useUser,
} from '@app/data';
import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';

import { selectExpectedBoxes } from '../selectExpectedBoxes';
import { type WrongBox, wrongBoxAnswered } from '../slice';
import { FindingCrop } from './FindingCrop';

interface WrongBoxWarningProps {
  shipment: Shipment;
  photos: readonly LocalPhoto[];
  /** What the person has typed into an open form. Saving it will stop them, so it is not announced. */
  typed?: readonly string[];
  onRecorded?: (photoId: string, tagItemId: string) => void;
}

/** Stops the operator once a photo is read as a container that is neither the expected one nor on record. */
export function WrongBoxWarning(
  props: WrongBoxWarningProps,
): ReactElement | null {
  const { shipment, photos, typed = [] } = props;
  const focused = useIsFocused();
  const known = [
    ...shipment.taggedNumbers,
    ...typed.map(text => normaliseNumber('container', text)),
  ];
  const box = useStoreSelector(state =>
    state.wrongBoxes.boxes.find(
      ({ answered, userId, expected, finding, photoId }) =>
        !answered &&
        userId === selectUser(state)?.id &&
        !known.includes(finding.value) &&
        photos.some(({ id }) => id === photoId) &&
        selectExpectedBoxes(state, photoId).includes(expected),
    ),
  );
  return box && focused ? (
    <Warning key={box.finding.value} {...props} box={box} />
  ) : null;
}

function Warning({
  box,
  shipment,
  photos,
  onRecorded,
}: WrongBoxWarningProps & { box: WrongBox }): ReactElement {
  const { photoId, expected, finding, aspectRatio, source } = box;
  const { value } = finding;
  const dispatch = useStoreDispatch();
  const image = usePhotoSource(photoId, 'preview');
  const user = useUser();
  const photo = photos.find(({ id }) => id === photoId);
  const step = useShipmentSteps(shipment).find(
    ({ id }) => id === photo?.stepId,
  );
  const tagItemIds = (step?.items ?? [])
    .filter(({ kind }) => kind === 'container')
    .map(({ id }) => id);
  // Where a step asks for two containers, one that is tagged already stays.
  const tagItemId =
    tagItemIds.find(id => !photo?.tags.some(tag => tag.tagItemId === id)) ??
    tagItemIds[0];
  const close = (): void => void dispatch(everywhere(wrongBoxAnswered(box)));

  async function record(): Promise<void> {
    close();
    const refusal = user && photo && photoRefusal(user, 'tag', photo, shipment);
    if (refusal) return notify(refusal.detail, 'wrong');
    if (!tagItemId)
      return notify(
        i18n.t("Not recorded: the photo's step has no container number."),
        'wrong',
      );
    await dispatch(
      perform('tagPhoto', { photoId, tags: [{ tagItemId, value, source }] }),
    );
    onRecorded?.(photoId, tagItemId);
    notify(i18n.t('Recorded as an exception'), 'waiting');
  }

  return (
    <StopWarning
      warnings={[warningOf({ kind: 'container', expected, found: [value] })]}
      onCheckAgain={close}
      onRecordAnyway={() => void record().catch(notifyOfError)}
    >
      {image && (
        <FindingCrop
          image={image}
          finding={finding}
          aspectRatio={aspectRatio}
        />
      )}
    </StopWarning>
  );
}
