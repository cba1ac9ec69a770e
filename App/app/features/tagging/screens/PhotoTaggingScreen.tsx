import { type ReactElement, useEffect, useState } from 'react';

import { photoRefusal } from '@stowshot/data';

import { useShipment, useUser } from '@app/data';
import { Unavailable } from '@app/features/capture/components/Unavailable';
import { selectPhotos } from '@app/features/records/localPhotos';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { TagEditor } from '../components/TagEditor';

export function PhotoTaggingScreen({
  navigation,
  route: { params },
}: ScreenProps<'PhotoTagging'>): ReactElement {
  const user = useUser();
  const photo = useStoreSelector(state =>
    selectPhotos(state).get(params.photoId),
  );
  // The screen and its address follow a photo that is moved to another shipment.
  const shipmentId = photo?.shipmentId ?? params.shipmentId;
  const opened = useShipment(shipmentId);
  useEffect(() => {
    if (shipmentId !== params.shipmentId) navigation.setParams({ shipmentId });
  }, [navigation, shipmentId, params.shipmentId]);

  const { shipment, photos, steps } = opened;
  const step = steps.find(({ id }) => id === photo?.stepId);
  const refusal =
    user && photo && shipment && photoRefusal(user, 'tag', photo, shipment);
  // If a colleague submits meanwhile, the form stays: what was typed then waits in "Needs attention".
  const [wasTaggable, setWasTaggable] = useState(false);
  if (refusal === null && !wasTaggable) setWasTaggable(true);
  if (!photo || !shipment || !step || (refusal && !wasTaggable))
    return <Unavailable title="Tag photo" opened={opened} refusal={refusal} />;

  return (
    <TagEditor
      photo={photo}
      shipment={shipment}
      photos={photos}
      step={step}
      readAtOnce={params.aiFill === 'true'}
    />
  );
}
