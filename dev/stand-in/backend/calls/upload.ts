import {
  hasRole,
  inheritedFrom,
  type ParsedInput,
  parseUploadedTags,
  type Photo,
  photoUrls,
  placedAt,
  ProblemError,
  type RejectedTag,
  replacedBy,
  type Reply,
  type RetakeObstacle,
  retakeObstacle,
  type Shipment,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { shipmentFor } from './shipments';
import { review, savePhoto } from './tags';

interface Received {
  file: Blob;
  sha256: string;
  width: number;
  height: number;
}

async function sha256Of(file: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await file.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

function receiptFor(
  photo: Photo,
  shipments: Shipment[],
  rejectedTags: RejectedTag[],
  notReplaced: RetakeObstacle | null,
): Reply<'uploadPhoto'> {
  return {
    ...photo,
    rejectedTags,
    notReplaced,
    changed: { shipments, photos: [photo], deleted: replacedBy(photo) },
  };
}

function store(
  context: MemberContext,
  input: ParsedInput<'uploadPhoto'>,
  { file, ...facts }: Received,
): Reply<'uploadPhoto'> {
  const { me, photos, steps, world } = context;
  const {
    id = crypto.randomUUID(),
    shipmentId,
    origin,
    takenBy = me.id,
  } = input;
  const earlier = photos.find(id);
  if (earlier && earlier.sha256 !== facts.sha256)
    throw new ProblemError('id_taken');
  if (earlier) {
    const shipments = [context.shipments.get(earlier.shipmentId)];
    return receiptFor(
      earlier,
      shipments,
      [],
      input.replaces && !earlier.replaces ? 'gone' : null,
    );
  }
  if (photos.hasSeen(id)) throw new ProblemError('already_deleted');
  if (takenBy !== me.id && !hasRole(me, 'admin'))
    throw new ProblemError('forbidden');

  const shipment = shipmentFor(context, 'addPhoto', shipmentId);
  const place = { id, shipmentId, stepId: steps.get(input.stepId).id };
  const old = photos.find(input.replaces ?? '');
  const obstacle = input.replaces
    ? retakeObstacle(me, old, place, shipment)
    : null;
  const inherited = old && !obstacle ? inheritedFrom(old, id) : undefined;
  if (inherited?.replaces) photos.remove(inherited.replaces);
  const uploaded = parseUploadedTags(input.tags);
  const { tags, rejected } = review(
    context,
    { ...place, tags: [], ...inherited },
    uploaded.edits,
  );
  for (const url of Object.values(photoUrls(id))) world.files.set(url, file);
  const photo = savePhoto(
    context,
    {
      ...place,
      ...facts,
      ...photoUrls(id),
      orgId: shipment.orgId,
      storagePath: `memory/${id}`,
      origin,
      takenBy,
      takenAt: new Date(input.takenAt).toISOString(),
      imported: origin === 'gallery',
      receivedAt: new Date().toISOString(),
      addedAfterSubmission: shipment.status !== 'draft',
      uploadState: 'uploaded',
      ocrText: input.ocrText ?? null,
      damage: null,
      replaces: null,
      inPlaceOf: placedAt(id, input.placeAt),
      ...inherited,
      tags,
      revision: 0,
    },
    { before: inherited?.tags, after: tags, edits: uploaded.edits },
  );
  const rejectedTags = [...uploaded.rejected, ...rejected];
  return receiptFor(photo, photo.changed.shipments, rejectedTags, obstacle);
}

export const uploadCalls: Handlers = {
  async uploadPhoto(input, context, file) {
    if (!(file instanceof Blob)) throw new ProblemError('not_an_image');
    const sha256 = await sha256Of(file);
    if (input.sha256 && input.sha256 !== sha256)
      throw new ProblemError('hash_mismatch');
    const { width, height } = await context.world.measure(file).catch(() => {
      throw new ProblemError('not_an_image');
    });
    return store(context, input, { file, sha256, width, height });
  },
};
