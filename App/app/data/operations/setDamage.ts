import { type Damage, describeFlag } from '@stowshot/data';

import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found } from '../operation/plan';

interface SetDamage extends Change {
  kind: 'setDamage';
  photoId: string;
  damage: Damage | null;
}

export const isMarking = ({ kind }: Change): boolean => kind === 'setDamage';

/** Marks a photo as showing damage or, given null, takes the mark away. `seen` is the mark as the form showed it. */
export const setDamage: Operation<
  SetDamage,
  { photoId: string; damage: Damage | null; seen?: Damage | null }
> = {
  plan({ photoId, damage, ...form }, view) {
    const { shipmentId, ...photo } = found(view.photos.get(photoId));
    const { seen = photo.damage } = form;
    const was = { damage: seen?.note ?? null };
    return { add: [{ kind: 'setDamage', shipmentId, photoId, damage, was }] };
  },

  touches: ({ shipmentId, photoId }) => [shipmentId, photoId],
  goesFirst: true,
  sets: ({ damage }) => ({ damage: damage?.note ?? null }),

  showPhoto: ({ damage }, photo) => photo && { ...photo, damage },

  async send({ photoId: id, damage, ...entry }, { call, once }) {
    const note = entry.was?.damage;
    const was = typeof note === 'string' ? { note } : note;
    await (damage
      ? call('markDamage', { id, ...damage, was }, once)
      : call('clearDamage', { id, was }, once));
  },

  icon: 'flag-outline',
  describe: ({ damage }) =>
    damage
      ? describeFlag({ title: 'Damage', detail: damage.note })
      : 'Remove damage mark',
  whenGone: 'The photo has been deleted',
};
