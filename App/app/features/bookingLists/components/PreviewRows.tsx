import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from 'es-toolkit';

import { i18n, IDENTITY, isFoundIn, type PlannedRow } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { Row } from '@app/components/Row';
import { Reveal } from '@app/components/Scroller';
import { SearchBox } from '@app/components/SearchBox';
import { Text } from '@app/components/Text';
import { useSettled } from '@app/hooks/useSettled';
import { size, space } from '@app/theme';

import { useListWords } from '../hooks/useListWords';
import { canTick, isTicked, type Picks, type RowPick } from '../picks';
import { chipLabelOf, kindOf, ROW_KINDS, type RowKind } from '../rowKinds';
import { AnswersForAll } from './AnswersForAll';
import { PreviewRow } from './PreviewRow';

/** Rows are shown a page at a time, so that a list of thousands is as quick as a short one. */
const PAGE_ROWS = 50;

interface PreviewRowsProps {
  rows: readonly PlannedRow[];
  picks: Picks;
  onChange: (picks: Picks) => void;
}

export function PreviewRows({
  rows,
  picks,
  onChange,
}: PreviewRowsProps): ReactElement {
  const words = useListWords();
  const [wanted, setWanted] = useState<RowKind>();
  const [typed, setTyped] = useState('');
  const [start, setStart] = useState(0);
  const [turns, setTurns] = useState(0);
  const query = useSettled(rows.length > PAGE_ROWS ? typed.trim() : '');

  const groups = useMemo(() => {
    const byKind: Partial<Record<RowKind, PlannedRow[]>> = groupBy(
      rows,
      kindOf,
    );
    return (Object.keys(ROW_KINDS) as RowKind[]).flatMap(kind =>
      byKind[kind] ? { kind, rows: byKind[kind] } : [],
    );
  }, [rows]);
  const chosen = groups.find(({ kind }) => kind === wanted);
  const found = useMemo(
    () =>
      (chosen?.rows ?? groups.flatMap(group => group.rows)).filter(
        ({ title, values }) =>
          !query ||
          isFoundIn(
            [title, ...IDENTITY.map(field => values[field] ?? null)],
            query,
          ),
      ),
    [groups, chosen, query],
  );
  const from = start < found.length ? start : 0;
  const to = Math.min(from + PAGE_ROWS, found.length);
  // What was set aside is ticked all at once only from its own list.
  const tickable = found.filter(row =>
    (row.leftOut && !chosen ? isTicked : canTick)(row, picks[row.row]),
  );
  const anyTicked = tickable.some(row => isTicked(row, picks[row.row]));

  function pickEach(picked: [row: number, pick: RowPick][]): void {
    const next = { ...picks };
    for (const [row, pick] of picked) next[row] = { ...picks[row], ...pick };
    onChange(next);
  }
  function chip(kind: RowKind | undefined, count: number): ReactElement {
    return (
      <Chip
        key={kind}
        role="radio"
        label={
          kind
            ? chipLabelOf(kind)
            : i18n.t({ id: 'All [rows of a list]', message: 'All' })
        }
        count={i18n.number(count)}
        selected={kind === chosen?.kind}
        onPress={() => {
          setWanted(kind);
          setStart(0);
        }}
      />
    );
  }

  const range = (
    <Text variant="callout" color="muted">
      {found.length === 0
        ? i18n.t('No row matches')
        : i18n.t(
            {
              id: '{first, number} to {last, number} of {count, number} [rows]',
              message: '{first, number} to {last, number} of {count, number}',
            },
            { first: from + 1, last: to, count: found.length },
          )}
    </Text>
  );
  return (
    <>
      <View style={styles.tools}>
        {rows.length > PAGE_ROWS && (
          <SearchBox
            label={i18n.t('Search the list')}
            placeholder={i18n.t('Reference or number')}
            value={typed}
            onChange={setTyped}
          />
        )}
        {groups.length > 1 && (
          <ChipGroup
            role="radiogroup"
            label={i18n.t({ id: 'Show [which rows to list]', message: 'Show' })}
          >
            {chip(undefined, rows.length)}
            {groups.map(group => chip(group.kind, group.rows.length))}
          </ChipGroup>
        )}
        <AnswersForAll
          rows={found}
          picks={picks}
          words={words}
          onPick={pickEach}
        />
      </View>
      <Group>
        <View style={styles.bar}>
          <View style={styles.fill}>
            {turns > 0 ? <Reveal key={turns}>{range}</Reveal> : range}
          </View>
          {tickable.length > 0 && (
            <Button
              kind="plain"
              label={anyTicked ? i18n.t('Untick all') : i18n.t('Tick all')}
              onPress={() =>
                pickEach(
                  tickable.map(({ row }) => [row, { ticked: !anyTicked }]),
                )
              }
            />
          )}
          {found.length > PAGE_ROWS && (
            <>
              <IconButton
                icon="chevron-left"
                label={i18n.t('Previous rows')}
                disabled={from === 0}
                onPress={() => setStart(from - PAGE_ROWS)}
              />
              <IconButton
                icon="chevron-right"
                label={i18n.t('Next rows')}
                disabled={to === found.length}
                onPress={() => setStart(to)}
              />
            </>
          )}
        </View>
        {found.slice(from, to).map(row => (
          <PreviewRow
            key={row.row}
            row={row}
            pick={picks[row.row]}
            words={words}
            onPick={pick => pickEach([[row.row, pick]])}
          />
        ))}
        {to < found.length && (
          <Row
            kind="action"
            label={i18n.t('Show the next rows')}
            onPress={() => {
              setStart(to);
              setTurns(turns + 1);
            }}
          />
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: space.lg, marginBottom: space.sm, gap: space.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  fill: { flex: 1 },
});
