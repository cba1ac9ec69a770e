import { omit, omitBy } from 'es-toolkit';
import { useStore } from 'react-redux';

import {
  deletedItems,
  isSigned,
  normaliseTagValue,
  statedValue,
  type Step,
  type TagEdit,
  taggableItems,
  type TagItem,
  type TagSource,
  type TagValue,
  typedTag,
  UNKNOWN_ITEM,
} from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';
import { type LocalPhoto, selectRefusedTags, useAllSteps } from '@app/data';
import { withCarriedItems } from '@app/features/shipments/withCarriedItems';
import type { RootState } from '@app/redux';

import { takesInput } from '../formItems';

type ByItem<Value> = Record<string, Value | undefined>;

export interface TagDraft {
  /** What the form lists. An edited field stays, even if its tag is deleted or the photo is moved meanwhile. */
  items: TagItem[];
  /** Those of them that can be saved on the photo where it is now. */
  fields: TagItem[];
  /** Those of the fields that AI fill and Scan QR fill: a deleted tag must not take the value of its namesake. */
  liveFields: TagItem[];
  /** What each field shows: the saved tag, unless it has been edited here. */
  tags: ByItem<TagValue>;
  /** The text of each. */
  values: ByItem<string>;
  edits: ByItem<TagEdit>;
  setTag: (tagItemId: string, tag: TagValue, source: TagSource) => void;
  setValue: (tagItemId: string, value: string, source: TagSource) => void;
  /** Only what differs from the saved tags, so that a colleague's edits to the others survive. */
  changes: TagEdit[];
  /** Starts one field afresh from its saved tag. */
  forget: (tagItemId: string) => void;
  /** The same for each field that holds a signature, or did when typing began. */
  forgetSignatures: () => void;
  /** Starts `fields` afresh from the saved tags. */
  reset: () => void;
}

function byItem<Tag extends { tagItemId: string }>(
  tags: readonly Tag[],
): ByItem<Tag> {
  return Object.fromEntries(tags.map(tag => [tag.tagItemId, tag]));
}

/** A photo's tags while they are edited. Those that the server refused come back into their fields to be corrected. */
export function useTagDraft(photo: LocalPhoto, step: Step): TagDraft {
  const store = useStore<RootState>();
  const allSteps = useAllSteps();
  const [refused, setRefused] = useDraftState('refusedTags', () =>
    byItem(selectRefusedTags(store.getState(), photo.id)),
  );
  const [edits, setEdits] = useDraftState('tags', refused);
  const saved = byItem(photo.tags);
  const savedTag = (id: string): TagValue => saved[id] ?? { value: '' };
  const items = withCarriedItems(
    step,
    allSteps,
    new Set(Object.keys({ ...saved, ...edits })),
  );
  const taggable = new Set(
    taggableItems(photo, [step, ...allSteps]).map(({ id }) => id),
  );
  const fields = items.filter(
    item => takesInput(item) && taggable.has(item.id),
  );
  const deleted = new Set(deletedItems(step, allSteps).map(({ id }) => id));
  const unsavable = (held: ByItem<TagEdit>): ByItem<TagEdit> =>
    Object.fromEntries(
      Object.entries(held).filter(([id]) => !taggable.has(id)),
    );
  const setTag: TagDraft['setTag'] = (tagItemId, tag, source) =>
    setEdits(held => ({
      ...held,
      [tagItemId]: {
        ...tag,
        tagItemId,
        source,
        // As the field stood when typing began: a colleague's later value is hidden under the typed one.
        was: held[tagItemId]?.was ?? statedValue(savedTag(tagItemId)),
      },
    }));

  return {
    items,
    fields,
    liveFields: fields.filter(({ id }) => !deleted.has(id)),
    edits,
    values: Object.fromEntries(
      items.map(({ id }) => [id, (edits[id] ?? saved[id])?.value]),
    ),
    tags: { ...saved, ...edits },
    setTag,
    setValue(tagItemId, value, source) {
      const item = items.find(({ id }) => id === tagItemId) ?? UNKNOWN_ITEM;
      setTag(tagItemId, typedTag(item, value), source);
    },
    changes: items.flatMap(item => {
      const { id } = item;
      const edit = edits[id];
      if (!edit) return [];
      const tag = { ...edit, value: normaliseTagValue(item, edit.value) };
      const isSame =
        tag.value === savedTag(id).value &&
        statedValue(tag) === statedValue(savedTag(id));
      // A refused tag is sent even if it is back as it was: that is what settles the refusal.
      return !isSame || id in refused ? tag : [];
    }),
    forget: tagItemId => setEdits(held => omit(held, [tagItemId])),
    forgetSignatures: () =>
      setEdits(held =>
        omitBy(held, edit =>
          [edit?.value, edit?.was].some(value => value && isSigned({ value })),
        ),
      ),
    reset() {
      setRefused(unsavable);
      setEdits(unsavable);
    },
  };
}
