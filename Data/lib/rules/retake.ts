import type { Deletion } from '../model/changes';
import type { Photo, RetakeObstacle } from '../model/photo';
import type { Shipment } from '../model/shipment';
import { judgeDoneAt } from './claimed-time';
import { type Actor, photoRefusal } from './permissions';
import {
  hasUnseenSignature,
  type Signatures,
  withoutSignatures,
} from './signatures';

type Place = Pick<Photo, 'shipmentId' | 'stepId'>;

/** What of the old photo the person has seen, and agreed to lose. */
export interface AgreedLosses {
  dropsDrawing?: string;
  dropsSignatures?: Signatures;
}

/**
 * A retake drops the old photo's drawing and signatures. This names one that the retaker has not seen and agreed to
 * lose, or is null.
 */
export function unseenLoss(
  old: Pick<Photo, 'drawing' | 'tags'> | undefined,
  { dropsDrawing, dropsSignatures }: AgreedLosses,
): 'drawn' | 'signed' | null {
  if (old?.drawing && old.drawing !== dropsDrawing) return 'drawn';
  return old && hasUnseenSignature(old.tags, dropsSignatures) ? 'signed' : null;
}

/** Why a new photo for this place and shipment cannot replace the old one, and is added beside it; or null if it can. */
export function retakeObstacle(
  actor: Actor,
  old:
    | (Place &
        Pick<Photo, 'takenBy' | 'addedAfterSubmission' | 'drawing' | 'tags'>)
    | undefined,
  { shipmentId, stepId, ...agreed }: Place & AgreedLosses,
  shipment: Pick<Shipment, 'status' | 'hold'>,
): RetakeObstacle | null {
  if (!old) return 'gone';
  if (old.shipmentId !== shipmentId || old.stepId !== stepId) return 'moved';
  const refusal = photoRefusal(actor, 'delete', old, shipment);
  if (!refusal) return unseenLoss(old, agreed);
  if (refusal.code === 'on_hold') return 'held';
  return refusal.code === 'forbidden' ? 'forbidden' : 'frozen';
}

type Inherited = Pick<Photo, 'replaces' | 'inPlaceOf' | 'tags' | 'damage'>;

/** What a retake takes over from the photo that it replaces. */
export function inheritedFrom(
  old: Omit<Inherited, 'replaces'> & Pick<Photo, 'id' | 'takenAt'>,
  photoId: string,
): Inherited {
  return {
    replaces: old.id,
    inPlaceOf: old.inPlaceOf ?? { id: old.id, takenAt: old.takenAt },
    tags: withoutSignatures(old.tags).map(tag => ({ ...tag, photoId })),
    damage: old.damage,
  };
}

/** The place of a photo that retakes one which was never sent, and was taken at `placeAt`. */
export function placedAt(
  { id, receivedAt }: Pick<Photo, 'id' | 'receivedAt'>,
  placeAt: string | undefined,
): Photo['inPlaceOf'] {
  const takenAt = judgeDoneAt(placeAt, receivedAt);
  return takenAt ? { id, takenAt } : null;
}

/** What a photo's upload has deleted. */
export function replacedBy({ replaces }: Pick<Photo, 'replaces'>): Deletion[] {
  return replaces ? [{ kind: 'photo', id: replaces }] : [];
}
