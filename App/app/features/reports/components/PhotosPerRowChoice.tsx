import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, LIMITS } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { space } from '@app/theme';

import { describePerRow } from '../describe';

const COUNTS = Array.from(
  { length: LIMITS.reportPhotosPerRow },
  (_, index) => index + 1,
);

interface PhotosPerRowChoiceProps {
  value: number;
  most: number;
  onChange: (count: number) => void;
}

export function PhotosPerRowChoice({
  value,
  most,
  onChange,
}: PhotosPerRowChoiceProps): ReactElement {
  const label = i18n.t('Photos per row');
  return (
    <Group label={label}>
      <ChipGroup role="radiogroup" label={label} style={styles.choices}>
        {COUNTS.slice(0, most).map(count => (
          <Chip
            key={count}
            role="radio"
            label={i18n.number(count)}
            accessibilityLabel={describePerRow(count)}
            selected={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </ChipGroup>
    </Group>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
