import { type ReactElement, type Ref, useMemo } from 'react';
import { Platform, type Role, StyleSheet, View } from 'react-native';

import { Touchable } from '@app/components/Touchable';
import { memo } from '@app/language';
import { makeStyles, radius, size, space } from '@app/theme';

import { type Column, placeOf } from './columns';
import { TickBox } from './TickBox';

// Only browsers know this role.
const CELL = Platform.OS === 'web' ? ('gridcell' as Role) : 'cell';

interface TableRowProps<Row> {
  ref?: Ref<View>;
  id: string;
  row: Row;
  name: string;
  index: number;
  columns: readonly Column<Row>[];
  open: boolean;
  ticked: boolean;
  /** The keys act on this row. */
  ringed: boolean;
  onPress: (index: number, part: 'row' | 'tick') => void;
}

function PlainRow<Row>({
  row,
  name,
  index,
  columns,
  open,
  ticked,
  ringed,
  onPress,
  ...identity
}: TableRowProps<Row>): ReactElement {
  const styles = useStyles();
  const cells = useMemo(
    () =>
      columns.map(column => (
        <View
          key={column.key}
          role={CELL}
          style={[styles.cell, placeOf(column)]}
        >
          {column.render(row)}
        </View>
      )),
    [columns, row, styles],
  );
  return (
    <Touchable
      {...identity}
      role="row"
      // As one element, it would hide its tick from a tablet's screen reader.
      accessible={false}
      tabIndex={-1}
      aria-rowindex={index + 2}
      aria-selected={ticked}
      aria-current={open}
      onPress={() => onPress(index, 'row')}
      style={[styles.row, (ticked || open) && styles.chosen]}
    >
      <View role={CELL}>
        <TickBox
          label={name}
          ticked={ticked}
          tabIndex={-1}
          onPress={() => onPress(index, 'tick')}
        />
      </View>
      {cells}
      {open && <View style={styles.bar} />}
      {ringed && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
    </Touchable>
  );
}

export const TableRow = memo(PlainRow) as typeof PlainRow;

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    height: size.tableRow,
    borderBottomWidth: size.hairline,
    borderColor: colors.mutedSoft,
    // Otherwise a click with Shift would select text along with the rows.
    userSelect: 'none',
  },
  chosen: { backgroundColor: colors.accentSoft },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    width: size.track,
    height: '100%',
    backgroundColor: colors.accent,
  },
  ring: {
    borderRadius: radius.sm,
    borderWidth: size.ring,
    borderColor: colors.focus,
    pointerEvents: 'none',
  },
}));
