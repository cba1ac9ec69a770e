import {
  hasRole,
  type ParsedInput,
  parseUploadedTags,
  photoUrls,
  ProblemError,
  type Reply,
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
  if (earlier) return { ...earlier, rejectedTags: [] };
  if (photos.hasSeen(id)) throw new ProblemError('already_deleted');
  if (takenBy !== me.id && !hasRole(me, 'admin'))
    throw new ProblemError('forbidden');

  const shipment = shipmentFor(context, 'addPhoto', shipmentId);
  const place = { id, shipmentId, stepId: steps.get(input.stepId).id };
  const uploaded = parseUploadedTags(input.tags);
  const { tags, rejected } = review(
    context,
    { ...place, tags: [] },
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
      tags,
      damage: null,
      revision: 0,
    },
    { after: tags, edits: uploaded.edits },
  );
  return { ...photo, rejectedTags: [...uploaded.rejected, ...rejected] };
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
