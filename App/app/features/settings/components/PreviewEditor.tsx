import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Scroller } from '@app/components/Scroller';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { DeleteRow, type Deletion } from './DeleteRow';
import { SettingsEditor } from './SettingsEditor';

const TITLES = {
  step: {
    saved: (): string => i18n.t('Edit step'),
    unsaved: (): string => i18n.t('New step'),
  },
  template: {
    saved: (): string => i18n.t('Edit template'),
    unsaved: (): string => i18n.t('New template'),
  },
};

interface PreviewEditorProps extends Pick<
  ComponentProps<typeof SettingsEditor>,
  'form' | 'children'
> {
  kind: keyof typeof TITLES;
  /** Undefined for a new one. */
  savedName: string | undefined;
  preview: ReactNode;
  deletion: Deletion | undefined;
}

/** An editor whose effect stays in view beside its form. On a phone the preview follows the form. */
export function PreviewEditor({
  kind,
  savedName,
  preview,
  deletion,
  children,
  ...props
}: PreviewEditorProps): ReactElement {
  const sideBySide = useWidthClass() !== 'phone';
  return (
    <SettingsEditor
      title={TITLES[kind][savedName ? 'saved' : 'unsaved']()}
      width="wide"
      scroll={false}
      {...props}
    >
      {editor => (
        <View style={styles.panes}>
          <Scroller style={styles.form}>
            {children(editor)}
            {!sideBySide && preview}
            {!!savedName && deletion && (
              <DeleteRow
                {...deletion}
                kind={kind}
                name={savedName}
                editor={editor}
              />
            )}
          </Scroller>
          {sideBySide && (
            <Scroller tabIndex={0} style={styles.preview}>
              {preview}
            </Scroller>
          )}
        </View>
      )}
    </SettingsEditor>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', paddingTop: space.sm },
  form: { width: '55%' },
  preview: { width: '45%', outlineOffset: -size.ring },
});
