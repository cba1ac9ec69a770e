import {
  circumstancesOf,
  hasRole,
  inheritedFrom,
  type ParsedInput,
  parseUploadedTags,
  photoUrls,
  placedAt,
  ProblemError,
  replacedBy,
  type Reply,
  retakeObstacle,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import type { StoredPhoto } from '../world';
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
  { shipments }: MemberContext,
  photo: StoredPhoto,
): Reply<'uploadPhoto'> {
  const changed = {
    shipments: [shipments.get(photo.shipmentId)],
    photos: [photo],
    deleted: replacedBy(photo),
  };
  return { rejectedTags: [], notReplaced: null, ...photo, changed };
}

function store(
  context: MemberContext,
  input: ParsedInput<'uploadPhoto'>,
  { file, ...facts }: Received,
): Reply<'uploadPhoto'> {
  const { authors, me, photos, steps, world } = context;
  const {
    id = crypto.randomUUID(),
    shipmentId,
    origin,
    takenBy = me.id,
  } = input;
  const earlier = photos.find(id);
  if (earlier && earlier.sha256 !== facts.sha256)
    throw new ProblemError('id_taken');
  if (earlier) return receiptFor(context, earlier);
  if (photos.hasSeen(id)) throw new ProblemError('already_deleted');
  if (takenBy !== me.id && !hasRole(me, 'admin'))
    throw new ProblemError('forbidden');

  const shipment = shipmentFor(context, 'addPhoto', shipmentId);
  const place = { id, shipmentId, stepId: steps.get(input.stepId).id };
  const circumstances = circumstancesOf(input, context.organisation, null);
  const old = photos.find(input.replaces ?? '');
  const obstacle = input.replaces
    ? retakeObstacle(me, old, input, shipment)
    : null;
  const inherited = old && !obstacle ? inheritedFrom(old, id) : undefined;
  if (inherited?.replaces) {
    photos.remove(inherited.replaces);
    authors.set(id, { ...authors.get(inherited.replaces) });
  }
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
      ...circumstances,
      addedAfterSubmission: shipment.status !== 'draft',
      uploadState: 'uploaded',
      ocrText: input.ocrText ?? null,
      damage: null,
      drawing: null,
      replaces: null,
      inPlaceOf: placedAt({ id, ...circumstances }, input.placeAt),
      ...inherited,
      tags,
      revision: 0,
      rejectedTags: [...uploaded.rejected, ...rejected],
      notReplaced: obstacle,
    },
    { before: inherited?.tags, after: tags, edits: uploaded.edits },
    inherited && old,
  );
  return receiptFor(context, photo);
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
