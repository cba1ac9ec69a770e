import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { TitleBar } from '@app/components/Screen';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

interface EditorBarProps {
  title: string;
  subtitle: string | undefined;
  saveButton: ReactNode;
}

/** The title between Cancel and Save. On a desk it lines up with the titles of the panes beside it. */
export function EditorBar({
  title,
  subtitle,
  saveButton,
}: EditorBarProps): ReactElement {
  const navigation = useNavigation();
  const onDesk = useWidthClass() === 'desk';
  const cancelButton = (
    <Button
      kind="plain"
      label={i18n.t('Cancel')}
      onPress={() => navigation.goBack()}
    />
  );

  if (onDesk)
    return (
      <TitleBar
        title={title}
        subtitle={subtitle}
        back={false}
        actions={
          <>
            {cancelButton}
            {saveButton}
          </>
        }
      />
    );
  return (
    <View style={styles.bar}>
      <View style={styles.start}>{cancelButton}</View>
      <View style={styles.titles}>
        <Text variant="heading" heading={1} centered numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" centered numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.end}>{saveButton}</View>
    </View>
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
