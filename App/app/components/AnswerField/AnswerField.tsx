import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';

interface AnswerFieldProps {
  label: string;
  required?: boolean;
  answered: boolean;
  onClear: () => void;
  /** A further button, before Clear. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of an answer that is not typed: its label, with Required until it is given and Clear from then on. */
export function AnswerField({
  label,
  required,
  answered,
  onClear,
  action,
  children,
}: AnswerFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="callout" strong style={styles.label}>
          {label}
        </Text>
        {action}
        {answered && (
          <Button
            kind="plain"
            label={i18n.t('Clear')}
            accessibilityLabel={i18n.t('Clear {fieldLabel}', {
              fieldLabel: label,
            })}
            onPress={onClear}
            style={styles.clear}
          />
        )}
        {!answered && required && (
          <Text variant="caption" color="muted">
            {i18n.t('Required')}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -space.md, gap: space.xxs },
  // As high with Clear as without, so that nothing moves under the thumb.
  labels: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch },
  label: { flex: 1, marginRight: space.sm },
  clear: { marginRight: -space.lg },
});
