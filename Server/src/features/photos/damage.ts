import {
  crossedDamage,
  type Damage,
  damageAfter,
  damageChanges,
  type DamageEdit,
  type HistoryAction,
  photoRefusal,
  refuseIf,
  type Reply,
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
  if (!before) return 'damage_marked';
  return before.type === after.type && before.count === after.count
    ? 'damage_reworded'
    : 'damage_changed';
}

/** Marks a photo as showing damage or, given null, takes the mark away. */
export async function setDamage(
  context: Context<'clearDamage'>,
  edit: DamageEdit | null,
): Promise<Reply<'markDamage'>> {
  const { db, user, input } = context;
  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));
  const crossed = crossedDamage(photo, input.was, edit);
  await refuseCrossedPhoto(context, photo, crossed);
  const damage = damageAfter(photo.damage, edit);
  const changes = damageChanges(photo.damage, damage);
  if (changes.length === 0 && !damage === !photo.damage)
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
      changes,
    ),
  ]);
  return withChanged(saved, [counted]);
}
