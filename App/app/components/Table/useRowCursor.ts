import { useRef, useState } from 'react';

import type { KeyPress } from '@app/components/Touchable';

export interface RowActions<Row> {
  rows: readonly Row[];
  /** Changes with the filter or the order. The table then starts again at its top. */
  listKey: string;
  tickedIds: Pick<ReadonlySet<string>, 'has'>;
  onTick: (rows: readonly Row[], ticked: boolean) => void;
  onToggleAll: () => void;
  onOpen: (id: string) => void;
}

interface RowCursor {
  /** The row that the keys act on. */
  index: number;
  open: (index: number) => void;
  /** With `range`, all the rows back to the one that was last chosen follow it. */
  toggle: (index: number, range: boolean) => void;
  /** Acts on a key, and gives the row to bring into view. Undefined for a key that means nothing here. */
  answer: (
    key: KeyPress & { shiftKey: boolean },
    pageRows: number,
  ) => number | undefined;
}

/** What clicks and keys do to a table's rows. It follows a row by its id, since rows move as others work. */
export function useRowCursor<Row extends { id: string }>({
  rows,
  listKey,
  tickedIds,
  onTick,
  onToggleAll,
  onOpen,
}: RowActions<Row>): RowCursor {
  const [at, setAt] = useState<{
    listKey: string;
    id: string | undefined;
    index: number;
  }>();
  const anchorId = useRef<string>(undefined);

  const within = (wanted: number): number =>
    Math.max(0, Math.min(wanted, rows.length - 1));
  function indexOf(id: string | undefined, ifGone: number): number {
    const found = rows.findIndex(row => row.id === id);
    return found < 0 ? within(ifGone) : found;
  }
  const hasMoved = at?.listKey === listKey;
  const index = hasMoved ? indexOf(at.id, at.index) : 0;

  function moveTo(to: number, extend: boolean): void {
    if (!extend || !hasMoved) anchorId.current = rows[extend ? index : to]?.id;
    setAt({ listKey, id: rows[to]?.id, index: to });
  }

  function fromAnchorTo(end: number): readonly Row[] {
    const anchor = indexOf(anchorId.current, index);
    return rows.slice(Math.min(anchor, end), Math.max(anchor, end) + 1);
  }

  function open(to: number): void {
    moveTo(to, false);
    if (rows[to]) onOpen(rows[to].id);
  }

  function toggle(to: number, range: boolean): void {
    moveTo(to, range);
    onTick(fromAnchorTo(to), !tickedIds.has(rows[to]?.id ?? ''));
  }

  const answer: RowCursor['answer'] = (event, pageRows) => {
    const { key, shiftKey } = event;
    const targets: Partial<Record<string, number>> = {
      ArrowUp: index - 1,
      ArrowDown: index + 1,
      PageUp: index - pageRows,
      PageDown: index + pageRows,
      Home: 0,
      End: rows.length - 1,
    };
    if (targets[key] !== undefined) {
      const to = within(targets[key]);
      moveTo(to, shiftKey);
      if (shiftKey) {
        onTick(fromAnchorTo(index), false);
        onTick(fromAnchorTo(to), true);
      }
      return to;
    }

    if (key === 'Enter') open(index);
    else if (key === ' ') toggle(index, shiftKey);
    else if (key === 'a' && (event.ctrlKey || event.metaKey)) onToggleAll();
    else return undefined;
    return index;
  };

  return { index, open, toggle, answer };
}
