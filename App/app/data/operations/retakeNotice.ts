import { v7 as newId } from 'uuid';

import {
  i18n,
  lookUp,
  problem,
  type Reply,
  type RetakeObstacle,
  type Words,
} from '@stowshot/data';

import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';

const REASONS: Record<RetakeObstacle, Words> = {
  gone: () =>
    i18n.t(
      'The old photo had been deleted or retaken meanwhile, so yours was added without its tags.',
    ),
  moved: () =>
    i18n.t(
      'The old photo is in another step or shipment. It stays there with its tags, and yours was added as well.',
    ),
  frozen: () =>
    i18n.t(
      'The shipment had been submitted meanwhile. The old photo stays with its tags, and yours was added after submission.',
    ),
  drawn: () =>
    i18n.t(
      'The old photo had been drawn on meanwhile. It stays with its drawing and tags, and yours was added as well.',
    ),
  signed: () =>
    i18n.t(
      'The old photo had been signed meanwhile. It stays with its signature and tags, and yours was added as well.',
    ),
  forbidden: () =>
    i18n.t(
      'You may no longer delete the old photo. It stays with its tags, and yours was added as well.',
    ),
  held: () =>
    i18n.t(
      'The shipment had been put on hold meanwhile. The old photo stays with its tags, and yours was added as well.',
    ),
};

interface RetakeNotice extends Change {
  /** The server's code for why it replaced nothing. A notice from an earlier version has only its refusal's words. */
  obstacle?: string;
}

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
): Entry<RetakeNotice> {
  return {
    ...{ shipmentId, photoId, position, madeAt, basis, reference },
    owner: { ...owner, userId: authorId ?? owner.userId },
    kind: 'retakeNotice',
    id: newId(),
    obstacle: obstacle ?? 'unknown',
    refusal: problem('changed_meanwhile'),
  };
}

/** Nobody performs it, and it sends nothing. It stands under "Needs attention" until its author has read it. */
export const retakeNotice: Operation<RetakeNotice> = {
  plan: () => ({}),
  touches: ({ shipmentId }) => [shipmentId],
  holdsNobodyUp: true,
  sets: () => ({}),
  send: () => Promise.resolve(),
  icon: 'camera-retake-outline',
  describe: () => i18n.t('Your retake replaced nothing'),
  explain: ({ obstacle }) =>
    obstacle &&
    (lookUp<string, Words>(REASONS, obstacle)?.() ??
      i18n.t(
        'The old photo could not be replaced, so yours was added without its tags.',
      )),
};
