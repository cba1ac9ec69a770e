import {
  type ReactElement,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import type { KeyPress } from '@app/components/Touchable';
import { useSteady } from '@app/hooks/useSteady';
import { makeStyles, radius, size } from '@app/theme';

import { TableHead, type TableHeadProps } from './TableHead';
import { TableRow } from './TableRow';
import { type RowActions, useRowCursor } from './useRowCursor';

const ROW = size.tableRow;
const HEAD_STAYS = [0];
// eslint-disable-next-line lingui/no-unlocalized-strings -- a key's name
const KEYS_OF_A_BUTTON = [' ', 'Enter'];

interface TableProps<Row, Key extends string>
  extends
    TableHeadProps<Row, Key>,
    RowActions<Row>,
    Pick<FlatListProps<Row>, 'refreshControl'> {
  /** Called, perhaps repeatedly, while the last row is within a screen of the view. */
  onEndReached?: () => void;
  label: string;
  /** What a row's tick is called. */
  nameOf: (row: Row) => string;
  openId?: string;
  hasMore?: boolean;
}

interface GridKey extends KeyPress {
  shiftKey: boolean;
  altKey: boolean;
  target: unknown;
  currentTarget: unknown;
}

/**
 * An endless table whose rows open and can be ticked. The focus stays on the table and only points at a row, because
 * a row that scrolls far out of view is no longer drawn.
 */
export function Table<Row extends { id: string }, Key extends string>(
  props: TableProps<Row, Key>,
): ReactElement {
  const { rows, columns, listKey, tickedIds, onEndReached } = props;
  const styles = useStyles();
  const prefix = useId();
  const list = useRef<FlatList<Row>>(null);
  const view = useRef({ top: 0, height: 0 }).current;
  const shiftHeld = useRef(false);
  const cursor = useRowCursor(props);
  const [cursorRow, setCursorRow] = useState<View | null>(null);
  const [byKeys, setByKeys] = useState(false);

  const head = useMemo(() => <TableHead {...props} />, [props]);

  useEffect(() => {
    view.top = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey, view]);

  // On the website, FlatList's own `onEndReached` misses an end that is reached before its row is drawn.
  const watchEnd = useCallback(() => {
    if (view.top + 2 * view.height >= rows.length * ROW) onEndReached?.();
  }, [view, rows.length, onEndReached]);
  useEffect(watchEnd, [watchEnd]);

  function takeFocus(withRing: boolean): void {
    (list.current?.getNativeScrollRef() as View | undefined)?.focus();
    setByKeys(withRing);
  }

  function reveal(index: number): void {
    // The head covers the height of one row.
    const least = (index + 2) * ROW - view.height;
    view.top = Math.min(Math.max(view.top, least), index * ROW);
    list.current?.scrollToOffset({ offset: view.top, animated: false });
  }

  const keys = {
    onKeyDown(event: GridKey) {
      const onHeading = event.target !== event.currentTarget;
      if (event.altKey || (onHeading && KEYS_OF_A_BUTTON.includes(event.key)))
        return;
      const shown = cursor.answer(event, Math.floor(view.height / ROW) - 1);
      if (shown === undefined) return;
      event.preventDefault();
      takeFocus(true);
      reveal(shown);
    },
  };

  const onPress = useSteady((index: number, part: 'row' | 'tick') => {
    takeFocus(false);
    if (part === 'row' && !shiftHeld.current) cursor.open(index);
    else cursor.toggle(index, shiftHeld.current);
  });

  return (
    <View
      onPointerDown={({ nativeEvent }) => {
        shiftHeld.current = nativeEvent.shiftKey;
      }}
      style={styles.frame}
    >
      <FlatList
        ref={list}
        role="grid"
        tabIndex={0}
        aria-label={props.label}
        aria-multiselectable
        aria-rowcount={props.hasMore ? -1 : rows.length + 1}
        aria-activedescendant={
          cursorRow ? `${prefix}${rows[cursor.index]?.id}` : undefined
        }
        {...keys}
        onFocus={event => setByKeys(event.target === event.currentTarget)}
        onBlur={() => setByKeys(false)}
        onScroll={({ nativeEvent }) => {
          view.top = nativeEvent.contentOffset.y;
          watchEnd();
        }}
        onLayout={({ nativeEvent }) => {
          view.height = nativeEvent.layout.height;
          watchEnd();
        }}
        data={rows}
        renderItem={({ item, index }) => (
          <TableRow
            ref={index === cursor.index ? setCursorRow : undefined}
            id={`${prefix}${item.id}`}
            row={item}
            name={props.nameOf(item)}
            index={index}
            columns={columns}
            open={item.id === props.openId}
            ticked={tickedIds.has(item.id)}
            ringed={byKeys && index === cursor.index}
            onPress={onPress}
          />
        )}
        ListHeaderComponent={head}
        stickyHeaderIndices={HEAD_STAYS}
        getItemLayout={(_rows, index) => ({
          index,
          length: ROW,
          offset: (index + 1) * ROW,
        })}
        initialNumToRender={20}
        maxToRenderPerBatch={20}
        windowSize={5}
        scrollEventThrottle={16}
        refreshControl={props.refreshControl}
        keyboardShouldPersistTaps="handled"
        style={styles.grid}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.card,
  },
  // No outline, since the focus ring is drawn on the row that the keys act on.
  grid: { outlineWidth: 0 },
}));
