import { v7 as newId } from 'uuid';

import {
  lookUp,
  problem,
  type Reply,
  type RetakeObstacle,
} from '@stowshot/data';

import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';

const REASONS: Record<RetakeObstacle, string> = {
  gone: 'The old photo had been deleted or retaken meanwhile, so yours was added without its tags.',
  moved:
    'The old photo is in another step or shipment. It stays there with its tags, and yours was added as well.',
  frozen:
    'The shipment had been submitted meanwhile. The old photo stays with its tags, and yours was added after submission.',
  drawn:
    'The old photo had been drawn on meanwhile. It stays with its drawing and tags, and yours was added as well.',
  signed:
    'The old photo had been signed meanwhile. It stays with its signature and tags, and yours was added as well.',
  forbidden:
    'You may no longer delete the old photo. It stays with its tags, and yours was added as well.',
};

export const isRetakeNotice = (entry: Entry): boolean =>
  entry.kind === 'retakeNotice';

/** What is left of a retake that the server has added beside the old photo. */
export function noticeOf(
  {
    shipmentId,
    photoId,
    owner,
    position,
    madeAt,
    basis,
    reference,
    authorId,
  }: Entry,
  obstacle?: Reply<'uploadPhoto'>['notReplaced'],
): Entry {
  const detail =
    (obstacle && lookUp(REASONS, obstacle)) ??
    'The old photo could not be replaced, so yours was added without its tags.';
  return {
    ...{ shipmentId, photoId, position, madeAt, basis, reference },
    owner: { ...owner, userId: authorId ?? owner.userId },
    kind: 'retakeNotice',
    id: newId(),
    refusal: problem('changed_meanwhile', { detail }),
  };
}

/** Nobody performs it, and it sends nothing. It stands under "Needs attention" until its author has read it. */
export const retakeNotice: Operation<Change> = {
  plan: () => ({}),
  touches: ({ shipmentId }) => [shipmentId],
  holdsNobodyUp: true,
  sets: () => ({}),
  send: () => Promise.resolve(),
  icon: 'camera-retake-outline',
  describe: () => 'Your retake replaced nothing',
  whenGone: '',
};
