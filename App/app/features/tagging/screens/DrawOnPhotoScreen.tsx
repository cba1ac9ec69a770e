import { type ReactElement, useState } from 'react';

import { i18n, photoRefusal } from '@stowshot/data';

import { selectPhotos, useShipment, useUser } from '@app/data';
import { Unavailable } from '@app/features/shipments/components/Unavailable';
import { useRefusalOnEntry } from '@app/features/shipments/hooks/useRefusalOnEntry';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { DrawingEditor } from '../components/DrawingEditor';

export function DrawOnPhotoScreen({
  route: { params },
}: ScreenProps<'DrawOnPhoto'>): ReactElement {
  const user = useUser();
  const photo = useStoreSelector(state =>
    selectPhotos(state).get(params.photoId),
  );
  const opened = useShipment(photo?.shipmentId ?? params.shipmentId);
  const { shipment } = opened;
  const refusal = useRefusalOnEntry(
    user && photo && shipment && photoRefusal(user, 'tag', photo, shipment),
  );
  // The editor outlasts its photo, so that it can say what has happened.
  const [lastSeen, setLastSeen] = useState(photo);
  if (photo && photo !== lastSeen) setLastSeen(photo);
  if (!lastSeen || refusal)
    return (
      <Unavailable
        title={i18n.t('Draw on photo')}
        opened={opened}
        refusal={refusal}
      />
    );
  return <DrawingEditor photo={lastSeen} gone={!photo && !opened.loading} />;
}
