import { type ReactElement, useEffect } from 'react';

import { photoRefusal } from '@stowshot/data';

import { selectPhotos, selectSuccessor, useShipment, useUser } from '@app/data';
import { Unavailable } from '@app/features/shipments/components/Unavailable';
import { useRefusalOnEntry } from '@app/features/shipments/hooks/useRefusalOnEntry';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { TagEditor } from '../components/TagEditor';

export function PhotoTaggingScreen({
  navigation,
  route: { params },
}: ScreenProps<'PhotoTagging'>): ReactElement {
  const user = useUser();
  const photo = useStoreSelector(
    state =>
      selectPhotos(state).get(params.photoId) ??
      selectSuccessor(state, params.photoId),
  );
  // The screen and its address follow a photo that is retaken, or moved to another shipment.
  const photoId = photo?.id ?? params.photoId;
  const shipmentId = photo?.shipmentId ?? params.shipmentId;
  const opened = useShipment(shipmentId);
  useEffect(() => {
    if (shipmentId !== params.shipmentId || photoId !== params.photoId)
      navigation.setParams({ shipmentId, photoId });
  }, [navigation, shipmentId, photoId, params.shipmentId, params.photoId]);

  const { shipment, photos, steps } = opened;
  const step = steps.find(({ id }) => id === photo?.stepId);
  const refusal = useRefusalOnEntry(
    user && photo && shipment && photoRefusal(user, 'tag', photo, shipment),
  );
  if (!photo || !shipment || !step || refusal)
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
