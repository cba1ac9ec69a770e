import { View } from 'react-native';
import type { ReactElement } from 'react';

import { CHECK_LABELS, CHECK_RESULTS, type CheckResult } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, radius, size, space, useTheme } from '@app/theme';

import { CHECK_LOOKS } from '../checkLooks';

interface CheckFieldProps {
  label: string;
  required: boolean;
  value: string;
  error: string | null;
  onChange: (value: CheckResult | '') => void;
}

/** Pass, Fail or Not applicable in one tap. A second tap changes nothing, since gloves often give two. */
export function CheckField({
  label,
  required,
  value,
  error,
  onChange,
}: CheckFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderChoice(result: CheckResult): ReactElement {
    const { tone, icon } = CHECK_LOOKS[result];
    const chosen = result === value;
    const abbreviated = result === 'n/a';
    return (
      <Touchable
        key={result}
        role="radio"
        aria-checked={chosen}
        aria-label={abbreviated ? 'N/A, not applicable' : undefined}
        onPress={() => onChange(result)}
        style={[
          styles.choice,
          chosen && {
            backgroundColor: colors[tone],
            borderColor: colors[tone],
          },
        ]}
      >
        <Icon
          name={icon}
          color={chosen ? 'card' : tone}
          size={size.iconMedium}
        />
        <Text variant="heading" color={chosen ? 'card' : 'text'}>
          {abbreviated ? 'N/A' : CHECK_LABELS[result]}
        </Text>
      </Touchable>
    );
  }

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
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {CHECK_RESULTS.map(renderChoice)}
      </View>
      {!!error && <InlineMessage tone="wrong" message={error} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { marginTop: -space.md, gap: space.xxs },
  // As high with Clear as without, so that the choices do not move under the thumb.
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  label: { flex: 1 },
  clear: { marginRight: -space.lg },
  choices: { flexDirection: 'row', gap: space.sm },
  choice: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    minHeight: size.primary,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
    userSelect: 'none',
  },
}));
