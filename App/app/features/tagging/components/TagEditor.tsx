import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { i18n, type Step } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Editor, type EditorControls } from '@app/components/Editor';
import { Scroller } from '@app/components/Scroller';
import { StopWarning } from '@app/components/StopWarning';
import { DamageField } from '@app/features/photos/components/DamageField';
import { MovePhotoSheet } from '@app/features/photos/components/MovePhotoSheet';
import { useDamageDraft } from '@app/features/photos/hooks/useDamageDraft';
import { useRetakeQuestion } from '@app/features/photos/hooks/useRetakeQuestion';
import { MendedNumber } from '@app/features/reading/components/MendedNumber';
import { WrongBoxWarning } from '@app/features/reading/components/WrongBoxWarning';
import { UsedWarning } from '@app/features/shipments/components/UsedWarning';
import type { FormItem } from '@app/features/tagKinds/kind';
import { useIsSideways } from '@app/hooks/useIsSideways';
import { size, space } from '@app/theme';

import { takesText } from '../formItems';
import { TRAY } from '../hooks/useChipTray';
import { useSaveOrDelete } from '../hooks/useSaveOrDelete';
import { useStop } from '../hooks/useStop';
import { useTagging } from '../hooks/useTagging';
import type { PhotoInShipment } from '../reviewDraft';
import { ChipTray } from './ChipTray';
import { CodeUses } from './CodeUses';
import { PhotoFillNote } from './PhotoFillNote';
import { PhotoPane } from './PhotoPane';
import { RetakeCamera } from './RetakeCamera';
import { TagForm } from './TagForm';
import { ToolBar } from './ToolBar';
import { UndecidedCode } from './UndecidedCode';
import { WayOn } from './WayOn';

/** Of an upright window. It leaves the first field and its crop in view. */
const PHOTO_SHARE = 0.38;
/** What the header, footer and first fields need. A taller window gives the rest to the photo. */
const FORM_ROOM = 580;
const DAMAGE = 'damage';

interface TagEditorProps extends PhotoInShipment {
  step: Step;
  readAtOnce: boolean;
  /** The photo has gone since the form opened. What was typed stays in view. */
  missing: boolean;
}

export function TagEditor({
  step,
  readAtOnce,
  missing,
  ...place
}: TagEditorProps): ReactElement {
  const { photo, shipment } = place;
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const editor = useRef<EditorControls>(null);
  // Held here, because turning the device moves the photo's pane, and must not close the camera.
  const [doing, setDoing] = useState<'retake' | 'move' | null>(null);
  const stop = (): void => setDoing(null);
  const { askToRetake, agreed } = useRetakeQuestion();
  // The person's own retake removes the old photo a moment before the form follows the new one.
  const gone = missing && doing !== 'retake';
  const tagging = useTagging(place, step, readAtOnce);
  const { draft, review, fills, tray, tools, spotlight } = tagging;
  const { items, fields } = draft;
  const damage = useDamageDraft(photo.damage);
  const { save, saveBeforeMove, askToDelete } = useSaveOrDelete(
    place,
    tagging,
    damage,
    editor,
  );
  const { stops, warning } = useStop(review.stops, spotlight.shineOn);
  const pressSave = (): void => editor.current?.save();
  // A move saves what was typed, too.
  const startMove = (): void => setDoing('move');
  const photoHeight = Math.max(height * PHOTO_SHARE, height - FORM_ROOM);
  // Not simply width > height, which an upright tablet becomes when its keyboard opens.
  const sideBySide = useIsSideways() || width >= 2 * size.sheet;

  function followRetake(photoId: string): void {
    tray.close();
    draft.forgetSignatures();
    navigation.dispatch(CommonActions.setParams({ photoId }));
  }

  function draw(): void {
    // The keyboard would cover the photo.
    Keyboard.dismiss();
    navigation.navigate('DrawOnPhoto', {
      shipmentId: shipment.id,
      photoId: photo.id,
    });
  }

  const photoPane = !gone && (
    <PhotoPane
      photo={photo}
      shipment={shipment}
      onDelete={askToDelete}
      onDraw={draw}
      onRetake={() =>
        askToRetake(photo, () => setDoing('retake'), draft.changes)
      }
      onMove={() => stops(startMove) || startMove()}
      height={sideBySide ? undefined : photoHeight}
    />
  );
  const toolBar = !gone && fields.length > 0 && <ToolBar {...tools} />;
  const toolsOnTop = <View style={styles.tools}>{toolBar}</View>;
  // On a phone held sideways they scroll away, or the keyboard would leave no room for a field.
  const toolsPinned = sideBySide && height >= size.sheet;
  const notesOn = (item: FormItem): ReactElement => (
    <>
      {!!review.remarksOn(item).refusal && (
        <WayOn tagItemId={item.id} place={place} tagging={tagging} />
      )}
      <MendedNumber
        kind={item.kind}
        text={draft.values[item.id] ?? ''}
        onUse={mended => draft.setValue(item.id, mended, 'manual')}
      />
      {item.kind === 'seal' && (
        <UsedWarning
          of="seal"
          text={draft.values[item.id] ?? ''}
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
  );

  return (
    <Editor
      ref={editor}
      title={step.name}
      subtitle={shipment.reference}
      dirty={draft.changes.length > 0 || damage.changed}
      canSave={review.canSave && !gone}
      onSave={() => stops(pressSave) || save()}
      saveAtBottom={!sideBySide}
      footer={!sideBySide && toolBar}
      width={sideBySide ? 'full' : 'readable'}
      scroll={false}
    >
      {gone && (
        <Banner
          inset
          tone="wrong"
          title={i18n.t('This photo is no longer here')}
          message={i18n.t(
            'It was deleted or moved meanwhile, so this form cannot be saved. Copy what you need from it.',
          )}
        />
      )}
      <View style={[styles.fill, sideBySide && styles.panes]}>
        {sideBySide && photoPane}
        <View style={[styles.fill, sideBySide && styles.tagsBeside]}>
          {toolsPinned && toolsOnTop}
          <Scroller {...spotlight.scroller} style={styles.fill}>
            {sideBySide ? !toolsPinned && toolsOnTop : photoPane}
            <View {...spotlight.part(TRAY)}>
              {tools.scanQr && <CodeUses {...tools.scanQr} />}
              <ChipTray
                tray={tray}
                photoId={photo.id}
                fields={fields.filter(takesText)}
              />
            </View>
            <TagForm
              items={items}
              tags={draft.tags}
              onChange={(id, tag) => draft.setTag(id, tag, 'manual')}
              onFocus={tray.aimAt}
              onSubmit={pressSave}
              remarksOn={review.remarksOn}
              renderBelow={notesOn}
              spotlight={spotlight}
            />
            <View {...spotlight.part(DAMAGE)}>
              <DamageField
                {...damage}
                onDraw={draw}
                onFocus={() => spotlight.shineOn([DAMAGE])}
                onBlur={() => spotlight.shineOn([])}
              />
            </View>
          </Scroller>
        </View>
      </View>
      {warning && <StopWarning {...warning} />}
      {doing === 'retake' && (
        <RetakeCamera
          photo={photo}
          agreed={agreed}
          onRetaken={followRetake}
          onClose={stop}
        />
      )}
      {doing === 'move' && (
        <MovePhotoSheet
          photos={[photo]}
          beforeMove={saveBeforeMove}
          onClose={stop}
        />
      )}
      {!doing && !warning && (
        <WrongBoxWarning
          shipment={shipment}
          photos={place.photos}
          typed={draft.changes.flatMap(({ source, value }) =>
            source === 'manual' ? value : [],
          )}
          onRecorded={(photoId, tagItemId) =>
            photoId === photo.id && draft.forget(tagItemId)
          }
        />
      )}
      {/* Not in the tool bar, which turning the device moves. */}
      {tools.scanQr && <UndecidedCode {...tools.scanQr} />}
    </Editor>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', paddingTop: space.sm },
  tools: { marginHorizontal: space.lg, marginBottom: space.lg },
  fill: { flex: 1 },
  tagsBeside: { maxWidth: size.sheet },
});
