// What an upload's leaving the outbox means for the entries around it.
import type { Reply } from '@stowshot/data';

import type { Entry } from '../operation/entry';
import {
  entriesAbout,
  type Plan,
  type Sequel,
  type View,
} from '../operation/plan';
import { type AddPhoto, isUpload, type Upload } from '../operation/upload';
import { noticeOf } from './retakeNotice';
import { isMarking } from './setDamage';
import { isDrawing } from './setDrawing';
import { submitsWithout } from './submitShipment';
import { isSigning, isTagging, unsigned } from './tagPhoto';

/**
 * Whether the server certainly lacks the photo. A full device sends even if it cannot store that it has tried, so after
 * a restart `untried` alone does not prove it.
 */
export function isSurelyUnsent(upload: Upload, { restored }: View): boolean {
  return !!upload.untried && (!!upload.refusal || !restored.has(upload.id));
}

/** Takes an upload out of the outbox. What waits for its photo goes too, or passes to the photo that stands in. */
export function withdraw(
  upload: Upload,
  view: View,
  heirId?: string,
): Plan<never> {
  const about = entriesAbout(view, upload.photoId);
  const submits = submitsWithout(view, upload.photoId, heirId);
  if (!heirId) return { remove: about, put: submits };
  const handedOn = about
    .filter(entry => entry.id !== upload.id && !isDrawing(entry))
    .flatMap(unsigned)
    .map(entry => ({ ...entry, photoId: heirId }));
  return {
    remove: [upload, ...about.filter(isDrawing), ...about.filter(isSigning)],
    put: [...handedOn, ...submits],
  };
}

/** The server lacks the old photo, which need never be sent: its retake takes its place in the line, and its tags. */
export function takeOver(
  old: Upload,
  retake: AddPhoto & Partial<Entry>,
  view: View,
): Plan<never> {
  const { position, shipmentId, stepId, replaces, placeAt = old.madeAt } = old;
  const standIn = {
    ...old,
    ...retake,
    ...{ position, shipmentId, stepId, replaces, placeAt },
    dropsDrawing: old.dropsDrawing,
    dropsSignatures: old.dropsSignatures,
    placeBasis: old.placeAt ? old.placeBasis : old.basis,
    // Even if the retake has none, it must not inherit the old photo's time basis or location.
    basis: retake.basis,
    location: retake.location,
    refusal: undefined,
  };
  const { put = [], remove } = withdraw(old, view, retake.photoId);
  return { put: [standIn, ...put], remove };
}

/**
 * The waiting retake of this upload by the same person. Someone else's cannot take the upload's place, or it would be
 * sent in the wrong name.
 */
export function retakeOf(
  { photoId, takenBy }: Upload,
  view: View,
): Upload | undefined {
  return view.entries
    .filter(isUpload)
    .find(each => each.replaces === photoId && each.takenBy === takenBy);
}

/** A retake that was added beside a frozen or deleted photo can take the changes which that one could not. */
const CURED_BY_A_NEW_PHOTO = ['shipment_submitted', 'not_found'];

export function afterRetake(
  upload: Upload,
  {
    replaces,
    notReplaced,
  }: Pick<Reply<'getPhoto'>, 'replaces'> & Partial<Reply<'uploadPhoto'>>,
): Sequel {
  return view => {
    // A refused signature stays where it is, for its author to decide on.
    const refused = entriesAbout(view, upload.replaces ?? '').filter(
      entry => entry.refusal && !isUpload(entry) && !isSigning(entry),
    );
    const handedOn = refused
      .filter(entry => !isDrawing(entry))
      .map(entry => ({ ...entry, photoId: upload.photoId }));
    if (replaces) return { put: handedOn, remove: refused.filter(isDrawing) };
    const cured = handedOn
      .filter(({ refusal }) =>
        CURED_BY_A_NEW_PHOTO.includes(refusal?.code ?? ''),
      )
      .filter(entry => isTagging(entry) || isMarking(entry))
      .map(entry => ({ ...entry, refusal: undefined }));
    return { put: [...cured, noticeOf(upload, notReplaced)] };
  };
}

/** The tags that came along are done. Any that the server rejected are sent again alone, to be refused properly. */
export function afterUpload(
  { carries }: Upload,
  { rejectedTags }: Reply<'uploadPhoto'>,
): Sequel {
  return view => {
    const entry = view.entries
      .filter(isTagging)
      .find(({ id }) => id === carries?.entryId);
    if (!entry) return {};
    const tags = entry.tags.filter(tag =>
      rejectedTags.some(({ tagItemId }) =>
        [tag.tagItemId, ''].includes(tagItemId),
      ),
    );
    const rest = { ...entry, tags };
    return tags.length > 0 || entry.ocrText !== undefined
      ? { put: [rest] }
      : { remove: [entry] };
  };
}
