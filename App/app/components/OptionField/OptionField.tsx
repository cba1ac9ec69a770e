import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';

import { OptionSheet, type OptionsProps } from './OptionSheet';
import { type Option, OptionTile } from './OptionTile';

/** More would push the rest of the form off a phone's screen. */
const MOST_IN_PLACE = 6;
/** In characters: what fits half the width of a phone. */
const LONGEST_IN_PAIRS = 10;

interface OptionFieldProps extends OptionsProps {
  required?: boolean;
  /** What is said of the answer. */
  children?: ReactNode;
}

function widthOfEach(options: readonly Option[]): ViewStyle {
  if (options.every(({ icon }) => icon)) return styles.abreast;
  return options.every(({ label }) => label.length <= LONGEST_IN_PAIRS)
    ? styles.paired
    : styles.alone;
}

/** One of several answers, each large enough for a glove. A second tap changes nothing, since gloves often give two. */
export function OptionField({
  required,
  children,
  ...props
}: OptionFieldProps): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="callout" strong style={styles.label}>
          {label}
        </Text>
        {value !== '' && (
          <Button
            kind="plain"
            label="Clear"
            accessibilityLabel={`Clear ${label}`}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
        {value === '' && required && (
          <Text variant="caption" color="muted">
            Required
          </Text>
        )}
      </View>
      {options.length > MOST_IN_PLACE ? (
        <OptionSheet {...props} />
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map(option => (
            <OptionTile
              key={option.value}
              option={option}
              chosen={option.value === value}
              onPress={() => option.value !== value && onChange(option.value)}
              style={widthOfEach(options)}
            />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -space.md, gap: space.xxs },
  // As high with Clear as without, so that the options do not move under the thumb.
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  label: { flex: 1 },
  clear: { marginRight: -space.lg },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  abreast: { flex: 1 },
  paired: { flexGrow: 1, flexBasis: '40%' },
  alone: { width: '100%' },
});
