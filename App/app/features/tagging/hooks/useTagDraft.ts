import { useState } from 'react';
import { useStore } from 'react-redux';

import {
  normaliseTagValue,
  type TagEdit,
  type TagItem,
  type TagSource,
} from '@stowshot/data';

import { type LocalPhoto, selectRefusedTags } from '@app/data';
import type { RootState } from '@app/redux';

type ByItem<Value> = Record<string, Value | undefined>;

export interface TagDraft {
  /** What each field shows: the saved tag, unless it has been edited here. */
  values: ByItem<string>;
  edits: ByItem<TagEdit>;
  setValue: (tagItemId: string, value: string, source: TagSource) => void;
  /** Only what differs from the saved tags, so that a colleague's edits to the others survive. */
  changes: TagEdit[];
}

function byItem<Tag extends { tagItemId: string }>(
  tags: readonly Tag[],
): ByItem<Tag> {
  return Object.fromEntries(tags.map(tag => [tag.tagItemId, tag]));
}

/** A photo's tags while they are edited. Those that the server refused come back into their fields to be corrected. */
export function useTagDraft(
  photo: LocalPhoto,
  fields: readonly TagItem[],
): TagDraft {
  const store = useStore<RootState>();
  const [refused] = useState(() =>
    byItem(selectRefusedTags(store.getState(), photo.id)),
  );
  const [edits, setEdits] = useState(refused);
  const saved = byItem(photo.tags);

  return {
    edits,
    values: Object.fromEntries(
      fields.map(({ id }) => [id, (edits[id] ?? saved[id])?.value]),
    ),
    setValue: (tagItemId, value, source) =>
      setEdits(held => ({
        ...held,
        [tagItemId]: {
          tagItemId,
          value,
          source,
          // As the field stood when typing began: a colleague's later value is hidden under the typed one.
          was: held[tagItemId]?.was ?? saved[tagItemId]?.value ?? '',
        },
      })),
    changes: fields.flatMap(({ id, kind }) => {
      const edit = edits[id];
      if (!edit) return [];
      const value = normaliseTagValue(kind, edit.value);
      // A refused tag is sent even if it is back as it was: that is what settles the refusal.
      return value !== (saved[id]?.value ?? '') || id in refused
        ? { ...edit, value }
        : [];
    }),
  };
}
