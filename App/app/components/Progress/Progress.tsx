import { View } from 'react-native';
import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';

import { radius, size, type Tone, useTheme } from '@app/theme';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Leave it out while the amount of work is unknown. */
  fraction?: number;
  tone?: Tone;
}

/** A bar as wide as its parent. */
export function Progress({
  label,
  fraction,
  tone = 'accent',
}: ProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction && Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        indeterminate={fraction === undefined}
        width={null}
        height={size.track}
        borderWidth={0}
        borderRadius={radius.sm}
        color={colors[tone]}
        unfilledColor={colors.fill}
      />
    </View>
  );
}
