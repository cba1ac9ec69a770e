import {
  type Damage,
  damageAfter,
  type DamageEdit,
  damageFlag,
  damageFrom,
  damageValues,
  describeFlag,
  i18n,
  storedDamageValues,
} from '@stowshot/data';

import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found } from '../operation/plan';

interface SetDamage extends Change {
  kind: 'setDamage';
  photoId: string;
  damage: DamageEdit | null;
}

export const isMarking = ({ kind }: Change): boolean => kind === 'setDamage';

/** Marks a photo as showing damage or, given null, takes the mark away. `seen` is the mark as the form showed it. */
export const setDamage: Operation<
  SetDamage,
  { photoId: string; damage: DamageEdit | null; seen?: Damage | null }
> = {
  plan({ photoId, ...form }, view) {
    const { shipmentId, ...photo } = found(view.photos.get(photoId));
    const { seen = photo.damage } = form;
    const was = storedDamageValues(seen);
    const damage = form.damage && { type: null, count: null, ...form.damage };
    return { add: [{ kind: 'setDamage', shipmentId, photoId, damage, was }] };
  },

  touches: ({ shipmentId, photoId }) => [shipmentId, photoId],
  goesFirst: true,
  sets: ({ damage }) => damageValues(damage),

  showPhoto: ({ damage }, photo) =>
    photo && { ...photo, damage: damageAfter(photo.damage, damage) },

  async send({ photoId: id, damage, ...entry }, { callOnce }) {
    const was = damageFrom(entry.was ?? {});
    await (damage
      ? callOnce('markDamage', { id, ...damage, was })
      : callOnce('clearDamage', { id, was }));
  },

  icon: 'flag-outline',
  describe: ({ damage }) =>
    damage ? describeFlag(damageFlag(damage)) : i18n.t('Remove damage mark'),
  whenGone: () => i18n.t('The photo has been deleted'),
};
