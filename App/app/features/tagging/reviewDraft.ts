import {
  followTags,
  foundAfter,
  i18n,
  isNumberKind,
  joinSentences,
  joinWithStops,
  leftBehindWarning,
  mismatchToTell,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type RejectedTag,
  reviewTags,
  type ShipmentNumbers,
  type Step,
  type Stop,
  stopsOf,
  type TagItem,
  tagMismatchesOf,
} from '@stowshot/data';

import type { LocalPhoto, LocalShipment } from '@app/data';
import type { TagRemarks } from '@app/features/tagKinds/kind';

import type { TagDraft } from './hooks/useTagDraft';
import { alsoSavedAs, numberBecomes, numberIsNow } from './numberWording';

export interface PhotoInShipment {
  photo: LocalPhoto;
  shipment: LocalShipment;
  /** All of the shipment's photos. */
  photos: readonly LocalPhoto[];
}

export interface DraftReview {
  /** False while the server would refuse a tag. An invalid value does not count: it is saved, flagged. */
  canSave: boolean;
  /** To be said once it is saved: what became of the shipment's numbers. Empty if they stay. */
  notice: string;
  /** The mistakes that saving would add. */
  stops: Stop[];
  remarksOn: (item: Pick<TagItem, 'id' | 'kind'>) => TagRemarks;
  /** The other photo that makes a field's value a duplicate. */
  holderOf: (tagItemId: string) => LocalPhoto | undefined;
}

function otherTags({ photo, photos }: PhotoInShipment): LocalPhoto['tags'] {
  return photos.flatMap(other => (other.id === photo.id ? [] : other.tags));
}

function noticeOf(
  before: ShipmentNumbers,
  after: ShipmentNumbers,
  filling: readonly TagItem[],
): string {
  const filled = NUMBER_KINDS.filter(kind =>
    filling.some(item => item.kind === kind),
  );
  const news = NUMBER_KINDS.flatMap(kind => {
    const number = after[NUMBER_FIELDS[kind]];
    return filled.includes(kind) || number === before[NUMBER_FIELDS[kind]]
      ? []
      : numberIsNow(kind, after);
  });
  if (filled.length > 0) news.unshift(alsoSavedAs(filled));
  return joinWithStops(news);
}

/** What deleting the photo would take with it. */
export function deletionWarning(
  place: PhotoInShipment,
  items: ReadonlyMap<string, TagItem>,
): string {
  const { photo, shipment } = place;
  const change = { before: photo.tags, others: otherTags(place) };
  const next = followTags(shipment, change, items);
  const effects = NUMBER_KINDS.flatMap(kind =>
    next[NUMBER_FIELDS[kind]] === shipment[NUMBER_FIELDS[kind]]
      ? []
      : numberBecomes(kind, next),
  );
  return joinSentences([
    photo.tags.length > 0 && i18n.t('Its tags go with it.'),
    photo.damage && i18n.t('It is marked as showing damage.'),
    photo.drawing && i18n.t('It has been drawn on.'),
    ...effects,
    i18n.t('This cannot be undone.'),
  ]);
}

/** What saving would do, by the rules that the server will apply. */
export function reviewDraft(
  place: PhotoInShipment,
  { fields, values, changes }: TagDraft,
  items: ReadonlyMap<string, TagItem>,
  /** Every step, then those that the shipment was submitted under. */
  steps: readonly Step[],
): DraftReview {
  const { photo, shipment, photos } = place;
  const { tags, rejected } = reviewTags(
    photo,
    changes,
    fields,
    photos.flatMap(other => other.tags),
  );
  const others = otherTags(place);
  const change = { before: photo.tags, after: tags, edits: changes, others };
  const next = followTags(shipment, change, items);
  const foundNumbers = foundAfter(shipment, change, items);
  const tagMismatches = tagMismatchesOf(shipment, [...others, ...tags], steps);
  const after = { ...shipment, ...next, foundNumbers, tagMismatches };
  const changed = tags.filter(tag =>
    changes.some(({ tagItemId }) => tagItemId === tag.tagItemId),
  );
  function mismatchOn(id: string): TagRemarks['mismatch'] {
    const item = items.get(id);
    const tag = tags.find(({ tagItemId }) => tagItemId === id);
    return item && tag && mismatchToTell(after, item, tag);
  }
  const filling = fields.filter(({ id, kind }) => {
    if (!isNumberKind(kind)) return false;
    const number = next[NUMBER_FIELDS[kind]];
    return (
      number !== shipment[NUMBER_FIELDS[kind]] &&
      changes.some(edit => edit.tagItemId === id && edit.value === number)
    );
  });

  return {
    canSave: rejected.length === 0,
    notice: noticeOf(shipment, next, filling),
    stops: stopsOf([shipment, after], changed, items),
    holderOf(id) {
      const isDuplicate = (tag: RejectedTag): boolean =>
        tag.tagItemId === id && tag.code === 'duplicate_tag';
      if (!rejected.some(isDuplicate)) return undefined;
      return photos.find(other =>
        reviewTags(photo, changes, fields, other.tags).rejected.some(
          isDuplicate,
        ),
      );
    },
    remarksOn: ({ id, kind }) => ({
      refusal: rejected.find(({ tagItemId }) => tagItemId === id)?.reason,
      warning: leftBehindWarning(
        [shipment, next],
        kind,
        photo.tags.find(({ tagItemId }) => tagItemId === id)?.value,
        values[id] ?? '',
      ),
      mismatch: mismatchOn(id),
      ...(isNumberKind(kind) &&
        filling.some(item => item.id === id) && {
          effect: shipment[NUMBER_FIELDS[kind]] ? 'changes' : 'fills',
        }),
    }),
  };
}
