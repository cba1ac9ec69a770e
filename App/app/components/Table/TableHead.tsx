import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, size, space } from '@app/theme';

import { type Column, placeOf } from './columns';
import { TickBox } from './TickBox';

const ORDERS = {
  asc: { word: 'ascending', icon: 'arrow-up' },
  desc: { word: 'descending', icon: 'arrow-down' },
} as const;

export interface TableHeadProps<Row, Key extends string> {
  columns: readonly Column<Row, Key>[];
  sort: Key;
  order: keyof typeof ORDERS;
  onSort: (key: Key) => void;
  allTicked: boolean | 'mixed';
  onToggleAll: () => void;
}

export function TableHead<Row, Key extends string>({
  columns,
  sort,
  order,
  onSort,
  allTicked,
  onToggleAll,
}: TableHeadProps<Row, Key>): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" aria-rowindex={1} style={styles.head}>
      <View role="columnheader">
        <TickBox
          label={i18n.t('Tick all')}
          ticked={allTicked}
          onPress={onToggleAll}
        />
      </View>
      {columns.map(column => {
        const { key, label, icon, numeric } = column;
        const sorted = key === sort ? ORDERS[order] : undefined;
        const ink = sorted ? 'text' : 'muted';
        return (
          <View
            key={key}
            role="columnheader"
            aria-sort={sorted?.word}
            style={placeOf(column)}
          >
            <Touchable
              aria-label={label}
              onPress={() => onSort(key)}
              style={[styles.heading, numeric && styles.numeric]}
            >
              {icon ? (
                <Icon name={icon} color={ink} size={size.iconSmall} />
              ) : (
                <Text
                  variant="tiny"
                  color={ink}
                  numberOfLines={2}
                  style={styles.label}
                >
                  {label}
                </Text>
              )}
              {sorted && (
                <Icon name={sorted.icon} color="accent" size={size.iconSmall} />
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    flexDirection: 'row',
    height: size.tableRow,
    borderBottomWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.sm,
    outlineOffset: -size.ring,
  },
  label: { flexShrink: 1 },
  numeric: { flexDirection: 'row-reverse' },
}));
