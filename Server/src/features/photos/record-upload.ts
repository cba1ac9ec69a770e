import {
  type Circumstances,
  drawingChanges,
  type HistoryAction,
  i18n,
  inheritedFrom,
  type ParsedInput,
  parseUploadedTags,
  type Photo,
  placedAt,
  ProblemError,
  refuseIf,
  replacedBy,
  type Reply,
  type RetakeObstacle,
  retakeObstacle,
  type Shipment,
  shipmentRefusal,
  tagChanges,
  taggableItems,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import type { ImageFacts } from '../../images/inspect';
import { isSlowToDecode } from '../../images/upright';
import { addJob } from '../../jobs/jobs';
import { numberEvents, photoEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { holdStepsFor } from '../masters/steps';
import {
  haveAllArrived,
  lockShipment,
  requireShipment,
} from '../shipments/queries';
import {
  erasePhoto,
  findPhotos,
  findRemarks,
  insertPhoto,
  requirePhoto,
  type UploadRemarks,
} from './queries';
import { withChanged } from './reply';
import { countIn, countSwap, hasFailedCheck } from './summary';
import { insertTags, reviewInShipment } from './tag-queries';
import { saveText } from './text-queries';

type Input = ParsedInput<'uploadPhoto'>;
export type Receipt = Reply<'uploadPhoto'>;
export type StoredImage = Pick<ImageFacts, 'mediaType' | 'width' | 'height'> &
  Pick<Photo, 'id' | 'storagePath' | 'sha256'> &
  Circumstances;

function receiptFor(
  photo: Photo,
  shipment: Shipment,
  remarks: UploadRemarks,
): Receipt {
  return { ...withChanged(photo, [shipment], replacedBy(photo)), ...remarks };
}

/** The answer to an upload that has been here before, or undefined for a new one. */
export async function earlierReceipt(
  db: OrgDatabase,
  { id, sha256 }: Pick<Photo, 'id' | 'sha256'>,
): Promise<Receipt | undefined> {
  if (!(await haveAllArrived(db, [id]))) return undefined;
  const remarks = await findRemarks(db, id);
  if (!remarks) throw new ProblemError('already_deleted');
  const photo = await requirePhoto(db, id);
  if (photo.sha256 === sha256)
    return receiptFor(
      photo,
      await requireShipment(db, photo.shipmentId),
      remarks,
    );
  throw new ProblemError('id_taken', {
    detail: i18n.t('This id already belongs to a different photo'),
  });
}

/** The photo that an upload to this locked shipment replaces, or why the one that it names must stay. */
async function judgeRetake(
  { db, user }: MemberContext,
  input: Input,
  shipment: Shipment,
): Promise<{ old?: Photo; notReplaced: RetakeObstacle | null }> {
  if (!input.replaces) return { notReplaced: null };
  const [old] = await findPhotos(db, [input.replaces]);
  const notReplaced = retakeObstacle(user, old, input, shipment);
  return notReplaced ? { notReplaced } : { old, notReplaced };
}

function actionOf({ replaces, addedAfterSubmission }: Photo): HistoryAction {
  if (replaces) return 'photo_retaken';
  return addedAfterSubmission ? 'photo_added_late' : 'photo_added';
}

/** Writes all the records of an upload whose file is stored. `db` must be a transaction. */
export async function recordUpload(
  context: MemberContext,
  input: Input,
  stored: StoredImage,
): Promise<Receipt> {
  const { db, user } = context;
  const { shipmentId, stepId, origin, ocrText } = input;
  const shipment = await lockShipment(db, shipmentId);
  // The same upload may have been recorded while this one waited for the lock.
  const twin = await earlierReceipt(db, stored);
  if (twin) return twin;
  refuseIf(shipmentRefusal(user, 'addPhoto', shipment));

  const { old, notReplaced } = await judgeRetake(context, input, shipment);
  // The old photo goes first, or its numbers would count as duplicates on the new one.
  if (old) await erasePhoto(db, old);
  const { tags: inherited, ...fields } = old
    ? inheritedFrom(old, stored.id)
    : { tags: [], inPlaceOf: placedAt(stored, input.placeAt) };

  const arriving = { ...stored, shipmentId, stepId, tags: inherited };
  const oldTags = old?.tags ?? [];
  const steps = await holdStepsFor(db, { ...arriving, tags: oldTags });
  const items = taggableItems(arriving, steps);
  const { edits, rejected } = parseUploadedTags(input.tags);
  const review = await reviewInShipment(db, arriving, edits, items);
  const rejectedTags = [...rejected, ...review.rejected];

  const row = {
    ...stored,
    ...fields,
    shipmentId,
    stepId,
    origin,
    ocrText,
    takenBy: user.id,
    addedAfterSubmission: shipment.status === 'submitted',
    hasFailedCheck: hasFailedCheck(review.tags, steps),
    rejectedTags: JSON.stringify(rejectedTags),
    notReplaced,
  };
  const photo = await insertPhoto(db, row, review.tags);
  if (ocrText) await saveText(db, stored, 'device', ocrText);
  await insertTags(db, photo, photo.tags, items);
  const counted = old
    ? await countSwap(db, shipment, [old, photo], steps, edits)
    : await countIn(db, shipment, photo, steps, edits);
  const changes = [
    ...tagChanges(oldTags, photo.tags, steps),
    ...drawingChanges(old?.drawing, null),
  ];
  await recordHistory(context, [
    {
      ...photoEvent(actionOf(photo), photo, steps, changes),
      replaced: old && { id: old.id, sha256: old.sha256 },
    },
    ...numberEvents(shipment, counted),
  ]);
  await addJob(db, isSlowToDecode(stored) ? 'makeSlowCopies' : 'makeCopies', {
    orgId: photo.orgId,
    storagePath: photo.storagePath,
  });
  return receiptFor(photo, counted, { rejectedTags, notReplaced });
}
