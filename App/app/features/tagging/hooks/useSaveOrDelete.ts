import { useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';

import { damageSchema, parseOrRefuse } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import type { EditorControls } from '@app/components/Editor';
import { notify, notifyOfError } from '@app/components/Notice';
import { perform, useTagItems } from '@app/data';
import type { useDamageDraft } from '@app/features/photos/hooks/useDamageDraft';
import { useStoreDispatch } from '@app/redux';

import { deletionWarning, type PhotoInShipment } from '../reviewDraft';
import type { Tagging } from './useTagging';

/** The two ways to finish with a photo. Both leave its editor. */
export function useSaveOrDelete(
  place: PhotoInShipment,
  { draft, review, tools }: Tagging,
  damage: ReturnType<typeof useDamageDraft>,
  editor: RefObject<EditorControls | null>,
): { save: () => Promise<void>; askToDelete: () => void } {
  const photoId = place.photo.id;
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const tagItems = useTagItems();

  async function save(): Promise<void> {
    const mark = damage.value && parseOrRefuse(damageSchema, damage.value);
    const { ocrText } = tools.readText;
    await dispatch(
      perform('tagPhoto', { photoId, tags: draft.changes, ocrText }),
    );
    if (damage.changed)
      await dispatch(
        perform('setDamage', { photoId, damage: mark, seen: damage.seen }),
      );
    if (review.notice) notify(review.notice);
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: 'Delete this photo?',
      message: deletionWarning(place, tagItems),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await editor.current?.withoutAsking(() => navigation.goBack());
    await dispatch(perform('deletePhoto', { photoId }));
  }

  return { save, askToDelete: () => void remove().catch(notifyOfError) };
}
