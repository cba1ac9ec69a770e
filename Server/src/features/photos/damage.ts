import {
  type Damage,
  type HistoryAction,
  type Photo,
  photoRefusal,
  refuseIf,
  valueChange,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { photoEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { findSteps } from '../masters/step-queries';
import { saveShipment } from '../shipments/queries';
import { lockPhoto, requirePhoto, savePhoto } from './queries';

const NOTE = { field: 'damage', label: 'Damage note' };

function actionOf(before: Damage | null, after: Damage | null): HistoryAction {
  if (!after) return 'damage_cleared';
  return before ? 'damage_reworded' : 'damage_marked';
}

/** Marks a photo as showing damage or, given null, takes the mark away. */
export async function setDamage(
  { db, user }: MemberContext,
  photoId: string,
  damage: Damage | null,
): Promise<Photo> {
  const { photo, shipment } = await lockPhoto(db, photoId);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));
  if (damage?.note === photo.damage?.note) return photo;

  await savePhoto(db, photoId, { damage });
  const others = shipment.damageCount - (photo.damage ? 1 : 0);
  await saveShipment(db, shipment, { damageCount: others + (damage ? 1 : 0) });
  await recordHistory({ db, user }, [
    photoEvent(
      actionOf(photo.damage, damage),
      photo,
      await findSteps(db, [photo.stepId]),
      valueChange(NOTE, photo.damage?.note, damage?.note),
    ),
  ]);
  return requirePhoto(db, photoId);
}
