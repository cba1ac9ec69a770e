import { StackActions, useNavigation } from '@react-navigation/native';

import { photoRefusal, type Shipment } from '@stowshot/data';

import { type LocalPhoto, useUser } from '@app/data';

/** Opens Photo Tagging for someone who may tag the photo, and Photo Viewer for anyone else. */
export function useOpenPhoto(
  shipment: Shipment,
  /** From another photo's form, which must stay underneath as it is. */
  { onTop = false } = {},
): (photo: LocalPhoto) => void {
  const navigation = useNavigation();
  const user = useUser();
  return photo => {
    const mayTag = user && !photoRefusal(user, 'tag', photo, shipment);
    const screen = mayTag ? 'PhotoTagging' : 'PhotoViewer';
    const params = { shipmentId: shipment.id, photoId: photo.id };
    if (!onTop) navigation.navigate(screen, params);
    else if (navigation.isFocused())
      navigation.dispatch(StackActions.push(screen, params));
  };
}
