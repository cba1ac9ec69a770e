import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { Conflict } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { type Entry, operationOf, useNames } from '@app/data';
import { makeStyles, radius, space } from '@app/theme';

import { fieldWords } from '../fieldWording';
import { ValueText } from './ValueText';

interface CrossedValuesProps {
  entry: Entry;
  conflict: Conflict;
}

/** A colleague's value beside one's own. */
export function CrossedValues({
  entry,
  conflict: { field, stored, byName },
}: CrossedValuesProps): ReactElement {
  const styles = useStyles();
  const { label, kind = 'text', show } = fieldWords(field, useNames());
  const operation = operationOf(entry);
  const mine = operation.sets(entry)[field];
  const sides = [
    {
      whose: byName ? `Theirs (${byName})` : 'Theirs',
      value: stored,
      words: show(stored),
    },
    {
      whose: 'Mine',
      value: mine,
      words: operation.erases ? 'Delete the photo' : show(mine),
    },
  ];
  return (
    <View style={styles.field}>
      <Text variant="callout" strong>
        {label}
      </Text>
      <View style={styles.sides}>
        {sides.map(({ whose, value, words }) => (
          <View key={whose} style={styles.side}>
            <Text variant="caption" color="muted">
              {whose}
            </Text>
            <ValueText kind={value ? kind : 'text'} value={words} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs },
  sides: { flexDirection: 'row', gap: space.sm },
  side: {
    flex: 1,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
}));
