import {
  type Damage,
  type Photo,
  photoRefusal,
  refuseIf,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { saveShipment } from '../shipments/queries';
import { lockPhoto, requirePhoto, savePhoto } from './queries';

/** Marks a photo as showing damage or, given null, takes the mark away. */
export async function setDamage(
  { db, user }: MemberContext,
  photoId: string,
  damage: Damage | null,
): Promise<Photo> {
  const { photo, shipment } = await lockPhoto(db, photoId);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));

  await savePhoto(db, photoId, { damage });
  const others = shipment.damageCount - (photo.damage ? 1 : 0);
  await saveShipment(db, shipment, { damageCount: others + (damage ? 1 : 0) });
  return requirePhoto(db, photoId);
}
