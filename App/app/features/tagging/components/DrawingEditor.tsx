import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type Drawing,
  i18n,
  readDrawing,
  type StrokeShape,
  withoutLastStroke,
  writeDrawing,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { DrawingSurface } from '@app/components/DrawingSurface';
import { Editor, useDraftState } from '@app/components/Editor';
import { type LocalPhoto, perform } from '@app/data';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { useIsSideways } from '@app/hooks/useIsSideways';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { useStoreDispatch } from '@app/redux';
import { makeStyles } from '@app/theme';

import { useDrawingFrame } from '../hooks/useDrawingFrame';
import { DrawingTools } from './DrawingTools';

interface DrawingEditorProps {
  photo: LocalPhoto;
  gone: boolean;
}

interface Edit {
  drawing?: Drawing;
  /** The saved drawing as it was when editing began. */
  seen?: string | null;
}

export function DrawingEditor({
  photo,
  gone,
}: DrawingEditorProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const sideways = useIsSideways();
  const onDesk = useWidthClass() === 'desk';
  const frame = useDrawingFrame(photo);
  const [shape, setShape] = useState<StrokeShape>('arrow');
  const [edit, setEdit] = useDraftState<Edit>('drawing', {});
  const {
    seen = photo.drawing ?? null,
    drawing = readDrawing(seen) ?? (frame && { ...frame, strokes: [] }),
  } = edit;
  const change = (next: Drawing): void => setEdit({ seen, drawing: next });
  const text = edit.drawing ? writeDrawing(edit.drawing) : seen;

  async function save(): Promise<void> {
    if (text !== seen)
      await dispatch(
        perform('setDrawing', { photoId: photo.id, drawing: text, seen }),
      );
    navigation.goBack();
  }

  return (
    <Editor
      title={i18n.t('Draw on photo')}
      subtitle={i18n.t('The photo itself is not changed')}
      dirty={text !== seen}
      canSave={!gone}
      onSave={save}
      saveAtBottom={!sideways && !onDesk}
      width="full"
      scroll={false}
      footer={
        <DrawingTools
          shape={shape}
          onShape={setShape}
          canUndo={!!drawing?.strokes.length}
          onUndo={() => drawing && change(withoutLastStroke(drawing))}
        />
      }
    >
      {gone && (
        <Banner
          inset
          tone="wrong"
          title={i18n.t('This photo is no longer here')}
          message={i18n.t(
            'It was deleted or retaken meanwhile, so this drawing cannot be saved.',
          )}
        />
      )}
      {drawing === null && (
        <Banner
          inset
          tone="waiting"
          message={i18n.t(
            'This device cannot show the photo. You can draw on it once it has been uploaded.',
          )}
        />
      )}
      {drawing && (
        <DrawingSurface
          label={i18n.t('The photo, to draw on')}
          drawing={drawing}
          pen="marker"
          shape={shape}
          onChange={change}
          style={styles.surface}
        >
          <PhotoImage photoId={photo.id} size="preview" />
        </DrawingSurface>
      )}
    </Editor>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.fill },
}));
