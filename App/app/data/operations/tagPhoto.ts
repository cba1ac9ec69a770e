import {
  displayTagValue,
  i18n,
  indexItems,
  isSigned,
  joinWithCommas,
  reviewTags,
  type TagEdit,
  taggableItems,
  tagValues,
  withoutSignatures,
} from '@stowshot/data';

import type { Change, Entry } from '../operation/entry';
import type { LocalPhoto } from '../operation/localRecords';
import type { Operation } from '../operation/operation';
import { found, labelsOf, type View } from '../operation/plan';

interface TagPhoto extends Change {
  kind: 'tagPhoto';
  photoId: string;
  tags: TagEdit[];
  ocrText?: string;
}

export const isTagging = (entry: Entry): entry is Entry<TagPhoto> =>
  entry.kind === 'tagPhoto';

export const isSigning = (entry: Entry): boolean =>
  isTagging(entry) && entry.tags.some(isSigned);

/** What is left of an entry without its signatures, if anything. */
export function unsigned(entry: Entry): Entry[] {
  if (!isTagging(entry)) return [entry];
  const rest = { ...entry, tags: withoutSignatures(entry.tags) };
  return rest.tags.length > 0 || rest.ocrText !== undefined ? [rest] : [];
}

/** An entry's tags, each with what the person saw before it. */
export function editsOf({ tags, was }: TagPhoto): TagEdit[] {
  return tags.map(tag => ({ ...tag, was: was && (was[tag.tagItemId] ?? '') }));
}

/** The entry for edits to a photo that shows these tags now. */
export function taggingOf(
  photo: Pick<LocalPhoto, 'id' | 'shipmentId' | 'tags'>,
  edits: readonly TagEdit[],
  view: View,
): TagPhoto {
  const { id: photoId, shipmentId } = photo;
  const shown = tagValues(photo.tags);
  const items = indexItems(view.allSteps);
  const tags = edits.map(({ was, ...tag }) =>
    items.get(tag.tagItemId)?.options?.includes(tag.value)
      ? { ...tag, offered: true }
      : tag,
  );
  const was = tagValues(
    edits.map(({ tagItemId, was }) => ({
      tagItemId,
      value: was ?? shown[tagItemId] ?? '',
    })),
  );
  const labels = labelsOf(view, Object.keys(was));
  return { kind: 'tagPhoto', shipmentId, photoId, tags, was, labels };
}

/**
 * Takes only the tags that changed. One without a `was` is taken to replace what the photo shows now.
 * Saving a tag again is also how a refused one is corrected.
 */
export const tagPhoto: Operation<
  TagPhoto,
  Pick<TagPhoto, 'photoId' | 'tags' | 'ocrText'>
> = {
  plan({ photoId, tags: edits, ocrText }, view) {
    if (edits.length === 0 && ocrText === undefined) return {};
    const photo = found(view.photos.get(photoId));
    return { add: [{ ...taggingOf(photo, edits, view), ocrText }] };
  },

  touches: ({ shipmentId, photoId }) => [shipmentId, photoId],
  goesFirst: true,
  sets: ({ tags }) => tagValues(tags),
  narrow: (entry, fields) => ({
    ...entry,
    tags: entry.tags.filter(tag => fields.includes(tag.tagItemId)),
  }),

  showPhoto: ({ tags, ocrText }, photo, { steps }) =>
    photo && {
      ...photo,
      tags: reviewTags(photo, tags, taggableItems(photo, steps), []).tags,
      ocrText: ocrText ?? photo.ocrText,
    },

  async send(entry, { callOnce }) {
    const { photoId: id, ocrText } = entry;
    await callOnce('updateTags', { id, tags: editsOf(entry), ocrText });
  },

  icon: 'tag-outline',
  describe({ tags }, names) {
    const values = tags.map(({ tagItemId, value }) => {
      const {
        label = i18n.t({ id: 'Tag [noun]', message: 'Tag' }),
        kind = 'text',
      } = names.item(tagItemId) ?? {};
      const shown = displayTagValue(kind, value);
      return shown
        ? i18n.t('{label}: {value}', { label, value: shown })
        : i18n.t('{label}: cleared', { label });
    });
    return joinWithCommas(values) || i18n.t('Recognised text');
  },
  whenGone: () => i18n.t('The photo has been deleted'),
};
