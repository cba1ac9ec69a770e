import {
  crossedDrawing,
  drawingChanges,
  drawingRefusal,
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

/** Lays a drawing over a photo or, given null, takes it away. The photo's files are not touched. */
export async function setDrawing(
  context: Context<'clearDrawing'>,
  drawing: string | null,
): Promise<Reply<'setDrawing'>> {
  const { db, user, input } = context;
  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(
    photoRefusal(user, 'tag', photo, shipment) ??
      drawingRefusal(photo, drawing),
  );
  const crossed = crossedDrawing(photo, input.was, drawing);
  await refuseCrossedPhoto(context, photo, crossed);
  if (drawing === photo.drawing) return withChanged(photo, [shipment]);

  const saved = await savePhoto(db, photo, { drawing });
  await recordHistory(context, [
    photoEvent(
      drawing ? 'drawing_changed' : 'drawing_cleared',
      photo,
      await findSteps(db, [photo.stepId]),
      drawingChanges(photo.drawing, drawing),
    ),
  ]);
  // Saving raises the shipment's revision, so that its reports are checked for being out of date.
  return withChanged(saved, [await saveShipment(db, shipment, {}, [])]);
}
