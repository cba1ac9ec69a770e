import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { AnswerField } from '@app/components/AnswerField';
import { space } from '@app/theme';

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
    <AnswerField
      label={label}
      required={required}
      answered={value !== ''}
      onClear={() => onChange('')}
    >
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
    </AnswerField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  abreast: { flex: 1 },
  paired: { flexGrow: 1, flexBasis: '40%' },
  alone: { width: '100%' },
});
