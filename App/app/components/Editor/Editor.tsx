import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Frame, type FrameProps } from '@app/components/Frame';
import { TapGuard } from '@app/components/TapGuard';
import { problemOf } from '@app/utils/problemOf';

import { EditorBar } from './EditorBar';
import { useDiscardGuard, type WithoutAsking } from './useDiscardGuard';

export interface EditorControls {
  /** As if Save were pressed: for Enter in the last field. */
  save: () => void;
  /** For other ways out that need no question, such as deleting the thing being edited. */
  withoutAsking: WithoutAsking;
}

interface EditorProps extends Omit<FrameProps, 'onRefresh'> {
  ref?: Ref<EditorControls>;
  title: string;
  subtitle?: string;
  /** Whether leaving would lose something. */
  dirty: boolean;
  /** Saves, then navigates away. What it throws is shown, and the form stays as it is. */
  onSave: () => unknown;
  canSave?: boolean;
  saveLabel?: string;
  /** For work on the dock: Save is a large button under the thumb. */
  saveAtBottom?: boolean;
}

/** The frame of every form: Cancel, Save, and a question before anything typed is lost. */
export function Editor({
  ref,
  title,
  subtitle,
  dirty,
  onSave,
  canSave = true,
  saveLabel = i18n.t('Save'),
  saveAtBottom,
  footer,
  ...frame
}: EditorProps): ReactElement {
  const withoutAsking = useDiscardGuard(dirty);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function save(): void {
    if (saving || !canSave) return;
    setSaving(true);
    setFailure(null);
    void withoutAsking(onSave)
      .catch((error: unknown) => setFailure(problemOf(error).detail))
      .finally(() => setSaving(false));
  }
  useImperativeHandle(ref, () => ({ save, withoutAsking }));

  const saveButton = (
    <Button
      label={saveLabel}
      large={saveAtBottom}
      disabled={!canSave}
      busy={saving}
      onPress={save}
    />
  );
  const header = (
    <>
      <EditorBar
        title={title}
        subtitle={subtitle}
        saveButton={!saveAtBottom && saveButton}
      />
      {failure !== null && (
        <Banner
          inset
          tone="wrong"
          title={i18n.t('Not saved')}
          message={failure}
        />
      )}
    </>
  );

  return (
    <Frame
      header={header}
      footer={
        saveAtBottom ? (
          <>
            {footer}
            <View>
              {saveButton}
              {/* Save appears where the camera had its buttons, so a double tap is blocked. An edit ends that, since a tap after it is deliberate. */}
              <TapGuard key={String(dirty)} fromStart={!dirty} />
            </View>
          </>
        ) : (
          footer
        )
      }
      {...frame}
    />
  );
}
