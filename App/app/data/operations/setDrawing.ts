import { describeDrawing, i18n } from '@stowshot/data';

import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found } from '../operation/plan';

interface SetDrawing extends Change {
  kind: 'setDrawing';
  photoId: string;
  drawing: string | null;
}

/** A drawing fits only the picture that it was made on, so such a change never passes to a retake. */
export const isDrawing = ({ kind }: Change): boolean => kind === 'setDrawing';

/** Lays a drawing over a photo or, given null, takes it away. `seen` is the drawing that the person began with. */
export const setDrawing: Operation<
  SetDrawing,
  { photoId: string; drawing: string | null; seen: string | null }
> = {
  plan({ photoId, drawing, seen }, view) {
    const { shipmentId } = found(view.photos.get(photoId));
    const was = { drawing: seen };
    return { add: [{ kind: 'setDrawing', shipmentId, photoId, drawing, was }] };
  },

  touches: ({ shipmentId, photoId }) => [shipmentId, photoId],
  goesFirst: true,
  sets: ({ drawing }) => ({ drawing }),

  showPhoto: ({ drawing }, photo) => photo && { ...photo, drawing },

  async send({ photoId: id, drawing, ...entry }, { callOnce }) {
    const was = entry.was?.drawing;
    await (drawing
      ? callOnce('setDrawing', { id, drawing, was })
      : callOnce('clearDrawing', { id, was }));
  },

  icon: 'draw',
  describe: ({ drawing }) =>
    drawing
      ? i18n.t('Drawing: {shapes}', { shapes: describeDrawing(drawing) })
      : i18n.t('Remove drawing'),
  whenGone: () => i18n.t('The photo has been deleted'),
};
