import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Frame, type FrameProps } from '@app/components/Frame';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';
import { errorMessage } from '@app/utils/errorMessage';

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
  saveLabel = 'Save',
  saveAtBottom,
  footer,
  ...frame
}: EditorProps): ReactElement {
  const navigation = useNavigation();
  const withoutAsking = useDiscardGuard(dirty);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function save(): void {
    if (saving || !canSave) return;
    setSaving(true);
    setFailure(null);
    void withoutAsking(onSave)
      .catch((error: unknown) => setFailure(errorMessage(error)))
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
      <View style={styles.bar}>
        <View style={styles.start}>
          <Button
            kind="plain"
            label="Cancel"
            onPress={() => navigation.goBack()}
          />
        </View>
        <View style={styles.titles}>
          <Text variant="heading" heading={1} centered numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" centered numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.end}>{!saveAtBottom && saveButton}</View>
      </View>
      {failure !== null && (
        <Banner inset tone="wrong" title="Not saved" message={failure} />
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
            {saveButton}
          </>
        ) : (
          footer
        )
      }
      {...frame}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  start: {
    minWidth: size.rail,
    alignItems: 'flex-start',
    paddingLeft: space.xs,
  },
  titles: { flex: 1 },
  end: { minWidth: size.rail, alignItems: 'flex-end', paddingRight: space.lg },
});
