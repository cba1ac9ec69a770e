import { StackActions, useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';

import { i18n, ProblemError, type TagEdit } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import type { EditorControls } from '@app/components/Editor';
import { notify, notifyOfError } from '@app/components/Notice';
import { perform, useTagItems } from '@app/data';
import type { DamageDraft } from '@app/features/photos/hooks/useDamageDraft';
import { useStoreDispatch } from '@app/redux';

import { deletionWarning, type PhotoInShipment } from '../reviewDraft';
import type { Tagging } from './useTagging';

interface Finishing {
  /** Saves and leaves the editor. */
  save: () => Promise<void>;
  /** The server takes a tag only in its own step, so what is typed must go ahead of a move. The editor stays. */
  saveBeforeMove: () => Promise<void>;
  askToDelete: () => void;
}

export function useSaveOrDelete(
  place: PhotoInShipment,
  { draft, review, tools }: Tagging,
  damage: DamageDraft,
  editor: RefObject<EditorControls | null>,
): Finishing {
  const photoId = place.photo.id;
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const tagItems = useTagItems();

  async function store(tags: TagEdit[], ocrText?: string): Promise<void> {
    const mark = damage.toMark();
    await dispatch(perform('tagPhoto', { photoId, tags, ocrText }));
    if (damage.changed)
      await dispatch(
        perform('setDamage', { photoId, damage: mark, seen: damage.seen }),
      );
  }

  async function saveBeforeMove(): Promise<void> {
    for (const field of draft.fields) {
      const { refusal } = review.remarksOn(field);
      if (refusal)
        throw new ProblemError('invalid', {
          detail: i18n.t('Correct or clear {label} first: {reason}', {
            label: field.label,
            reason: refusal,
          }),
        });
    }
    // What was typed for a step that the photo has left stays in the form: this move may bring it back there.
    await store(
      draft.changes.filter(tag =>
        draft.fields.some(({ id }) => id === tag.tagItemId),
      ),
    );
    draft.reset();
    damage.reset();
  }

  async function save(): Promise<void> {
    await store(draft.changes, tools.readText.ocrText);
    if (review.notice) notify(review.notice);
    const fromCamera = navigation.getState()?.routes.at(-2)?.name === 'Capture';
    if (!fromCamera) return navigation.goBack();
    navigation.dispatch(
      StackActions.popTo('Capture', { tagged: 'true' }, { merge: true }),
    );
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: i18n.t('Delete this photo?'),
      message: deletionWarning(place, tagItems),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!sure) return;
    await editor.current?.withoutAsking(() => navigation.goBack());
    await dispatch(perform('deletePhoto', { photoId, seen: place.photo }));
  }

  return {
    save,
    saveBeforeMove,
    askToDelete: () => void remove().catch(notifyOfError),
  };
}
