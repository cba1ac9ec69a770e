import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { displayTagValue, type TagKind } from '@stowshot/data';

import { Chip } from '@app/components/Chip';
import { space } from '@app/theme';

interface ValueChipsProps {
  label: string;
  values: readonly string[];
  kind?: TagKind;
  /** Ticked, since the field that one went to may be out of view. */
  used?: readonly string[];
  onChoose: (value: string) => void;
}

/** Things that were read, each a tap away from a field. */
export function ValueChips({
  label,
  values,
  kind = 'text',
  used = [],
  onChoose,
}: ValueChipsProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {values.map((value, index) => (
        <Chip
          key={index}
          mono
          icon={used.includes(value) ? 'check' : undefined}
          label={displayTagValue(kind, value)}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
