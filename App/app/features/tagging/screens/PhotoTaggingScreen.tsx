import { type ReactElement, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { i18n, photoRefusal } from '@stowshot/data';

import { TapGuard } from '@app/components/TapGuard';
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
  // An open form outlasts its photo, or what is typed in it would vanish without a word.
  const place = photo && shipment && step && { photo, shipment, step };
  const [lastPlace, setLastPlace] = useState(place);
  if (place && !shallowEqual(place, lastPlace)) setLastPlace(place);
  if (!lastPlace || refusal)
    return (
      <Unavailable
        title={i18n.t({
          id: 'Tag photo [add tags to it]',
          message: 'Tag photo',
        })}
        opened={opened}
        refusal={refusal}
      />
    );

  return (
    <>
      <TagEditor
        {...lastPlace}
        photos={photos}
        missing={!place && !opened.loading}
        readAtOnce={params.aiFill === 'true'}
      />
      {/* The second half of a double tap on Fail could land on this form's Pass. */}
      {!!params.answered && <TapGuard fromStart />}
    </>
  );
}
