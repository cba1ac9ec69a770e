import {
  crossedDamage,
  type Damage,
  DAMAGE_NOTE,
  type HistoryAction,
  photoRefusal,
  refuseIf,
  type Reply,
  valueChange,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { refuseCrossedPhoto } from '../history/crossings';
import { photoEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { findSteps } from '../masters/step-queries';
import { saveShipment } from '../shipments/queries';
import { lockPhoto, savePhoto } from './queries';
import { withChanged } from './reply';

function actionOf(before: Damage | null, after: Damage | null): HistoryAction {
  if (!after) return 'damage_cleared';
  return before ? 'damage_reworded' : 'damage_marked';
}

/** Marks a photo as showing damage or, given null, takes the mark away. */
export async function setDamage(
  context: Context<'clearDamage'>,
  damage: Damage | null,
): Promise<Reply<'markDamage'>> {
  const { db, user, input } = context;
  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));
  const crossed = crossedDamage(photo, input.was, damage);
  await refuseCrossedPhoto(context, photo, crossed);
  if (damage?.note === photo.damage?.note)
    return withChanged(photo, [shipment]);

  const saved = await savePhoto(db, photo, { damage });
  const others = shipment.damageCount - (photo.damage ? 1 : 0);
  const counted = await saveShipment(db, shipment, {
    damageCount: others + (damage ? 1 : 0),
  });
  await recordHistory(context, [
    photoEvent(
      actionOf(photo.damage, damage),
      photo,
      await findSteps(db, [photo.stepId]),
      valueChange(DAMAGE_NOTE, photo.damage?.note, damage?.note),
    ),
  ]);
  return withChanged(saved, [counted]);
}
