import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { makeStyles, radius, space } from '@app/theme';

interface BothValuesProps {
  label: string;
  /** The colleague, if known. */
  byName: string | null;
  theirs: ReactElement;
  mine: ReactElement;
}

/** A colleague's value beside one's own. */
export function BothValues({
  label,
  byName,
  theirs,
  mine,
}: BothValuesProps): ReactElement {
  const styles = useStyles();
  const sides = [
    [
      byName
        ? i18n.t(
            {
              id: 'Theirs ({name}) [the value of a colleague]',
              message: 'Theirs ({name})',
            },
            { name: byName },
          )
        : i18n.t({ id: "Theirs [a colleague's value]", message: 'Theirs' }),
      theirs,
    ],
    [i18n.t({ id: 'Mine [my value]', message: 'Mine' }), mine],
  ] as const;
  return (
    <View style={styles.field}>
      <Text variant="callout" strong>
        {label}
      </Text>
      <View style={styles.sides}>
        {sides.map(([whose, value]) => (
          <View key={whose} style={styles.side}>
            <Text variant="caption" color="muted">
              {whose}
            </Text>
            {value}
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
