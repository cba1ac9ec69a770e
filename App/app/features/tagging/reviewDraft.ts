import {
  isNumberKind,
  leftBehindWarning,
  mismatchWarning,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
  numbersFilledByTags,
  reviewTags,
  type TagItem,
} from '@stowshot/data';

import type { LocalPhoto, LocalShipment } from '@app/data';

import type { TagRemarks } from './components/TagField';
import type { TagDraft } from './hooks/useTagDraft';

export interface PhotoInShipment {
  photo: LocalPhoto;
  shipment: LocalShipment;
  /** All of the shipment's photos. */
  photos: readonly LocalPhoto[];
}

export interface DraftReview {
  /** False while the server would refuse a tag. An invalid value does not count: it is saved, flagged. */
  canSave: boolean;
  /** The shipment's empty numbers that saving will fill. */
  filledKinds: NumberKind[];
  remarksOn: (item: Pick<TagItem, 'id' | 'kind'>) => TagRemarks;
}

/** What saving would do, by the rules that the server will apply. */
export function reviewDraft(
  { photo, shipment, photos }: PhotoInShipment,
  fields: readonly TagItem[],
  { values, changes }: TagDraft,
): DraftReview {
  const { tags, rejected } = reviewTags(
    photo,
    changes,
    fields,
    photos.flatMap(other => other.tags),
  );
  const changed = tags.filter(tag =>
    changes.some(({ tagItemId }) => tagItemId === tag.tagItemId),
  );
  const filled = numbersFilledByTags(shipment, changed, fields);

  return {
    canSave: rejected.length === 0,
    filledKinds: NUMBER_KINDS.filter(kind => NUMBER_FIELDS[kind] in filled),
    remarksOn: ({ id, kind }) => ({
      refusal: rejected.find(({ tagItemId }) => tagItemId === id)?.reason,
      warning:
        leftBehindWarning(
          shipment,
          kind,
          photo.tags.find(({ tagItemId }) => tagItemId === id)?.value,
          values[id] ?? '',
        ) ?? mismatchWarning(shipment, kind, values[id] ?? ''),
      fillsShipment:
        isNumberKind(kind) &&
        changed.some(
          tag =>
            tag.tagItemId === id && tag.value === filled[NUMBER_FIELDS[kind]],
        ),
    }),
  };
}
