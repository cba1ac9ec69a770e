import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { damageSchema, parseOrRefuse, type Step } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Editor, type EditorControls } from '@app/components/Editor';
import { notify, notifyOfError } from '@app/components/Notice';
import { useAllSteps } from '@app/data';
import { DamageField } from '@app/features/flags/components/DamageField';
import { useDamageDraft } from '@app/features/flags/hooks/useDamageDraft';
import { deletePhoto, setDamage, tagPhoto } from '@app/features/outbox';
import { UsedSealWarning } from '@app/features/shipments/components/UsedSealWarning';
import { useStoreDispatch } from '@app/redux';
import { size, space } from '@app/theme';

import { formItems, takesInput, takesText } from '../formItems';
import { useTagging } from '../hooks/useTagging';
import type { PhotoInShipment } from '../reviewDraft';
import { ChipTray } from './ChipTray';
import { PhotoFillNote } from './PhotoFillNote';
import { PhotoPane } from './PhotoPane';
import { TagForm } from './TagForm';
import { ToolBar } from './ToolBar';

/** Of an upright window. It leaves the first field and its crop in view. */
const PHOTO_SHARE = 0.38;

export function TagEditor({
  step,
  readAtOnce,
  ...place
}: PhotoInShipment & { step: Step; readAtOnce: boolean }): ReactElement {
  const { photo, shipment } = place;
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const { width, height } = useWindowDimensions();
  const editor = useRef<EditorControls>(null);
  const scroller = useRef<ScrollView>(null);
  const items = formItems(photo, step, useAllSteps());
  const fields = items.filter(takesInput);
  const { draft, review, fills, tray, tools, resultCount } = useTagging(
    place,
    fields,
    readAtOnce,
  );
  const damage = useDamageDraft(photo.damage);
  const photoHeight = height * PHOTO_SHARE;
  // Not simply width > height, which an upright tablet becomes when its keyboard opens.
  const sideBySide =
    width >= 2 * size.sheet || (width > size.sheet && height < size.sheet);

  // What a tool has read must be seen before it is saved, so the photo above it makes way.
  const showResults = useEffectEvent(() =>
    scroller.current?.scrollTo({ y: sideBySide ? 0 : photoHeight }),
  );
  useEffect(() => {
    if (resultCount > 0) showResults();
  }, [resultCount]);

  async function save(): Promise<void> {
    const mark = damage.value && parseOrRefuse(damageSchema, damage.value);
    await dispatch(tagPhoto(photo.id, draft.changes, tools.readText.ocrText));
    if (damage.changed) await dispatch(setDamage(photo.id, mark));
    if (review.filledKinds.length > 0) {
      notify(
        `Also saved as the shipment's ${review.filledKinds.join(' and ')} number`,
      );
    }
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this photo?',
      message: 'Its tags go with it. This cannot be undone.',
    };
    if (
      !(await confirm({
        ...question,
        confirmLabel: 'Delete',
        destructive: true,
      }))
    )
      return;
    await editor.current?.withoutAsking(() => navigation.goBack());
    await dispatch(deletePhoto(photo.id));
  }

  const photoPane = (
    <PhotoPane
      photo={photo}
      shipment={shipment}
      onDelete={() => void remove().catch(notifyOfError)}
      onRetaken={photoId => {
        fills.clear();
        tray.close();
        navigation.dispatch(CommonActions.setParams({ photoId }));
      }}
      height={sideBySide ? undefined : photoHeight}
    />
  );
  const toolBar = fields.length > 0 && <ToolBar {...tools} />;

  return (
    <Editor
      ref={editor}
      title={step.name}
      subtitle={shipment.reference}
      dirty={draft.changes.length > 0 || damage.changed}
      canSave={review.canSave}
      onSave={save}
      saveAtBottom={!sideBySide}
      footer={!sideBySide && toolBar}
      width={sideBySide ? 'full' : 'readable'}
      scroll={false}
    >
      <View style={styles.panes}>
        {sideBySide && photoPane}
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          style={[styles.tags, sideBySide && styles.tagsBeside]}
        >
          {sideBySide ? <View style={styles.tools}>{toolBar}</View> : photoPane}
          <ChipTray tray={tray} fields={fields.filter(takesText)} />
          <TagForm
            items={items}
            values={draft.values}
            onChange={(id, text) => draft.setValue(id, text, 'manual')}
            onFocus={tray.aimAt}
            onSubmit={() => editor.current?.save()}
            remarksOn={review.remarksOn}
            renderBelow={item => (
              <>
                {item.kind === 'seal' && (
                  <UsedSealWarning
                    sealNo={draft.values[item.id] ?? ''}
                    shipmentId={shipment.id}
                  />
                )}
                {fills.notes[item.id] && (
                  <PhotoFillNote
                    fills={fills}
                    field={item}
                    value={draft.values[item.id] ?? ''}
                    photoId={photo.id}
                  />
                )}
              </>
            )}
          />
          <DamageField {...damage} />
        </ScrollView>
      </View>
    </Editor>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  tools: { marginHorizontal: space.lg, marginBottom: space.lg },
  tags: { flex: 1 },
  tagsBeside: { maxWidth: size.sheet },
});
