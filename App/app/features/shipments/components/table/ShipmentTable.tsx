import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type ShipmentSort, usualOrderOf } from '@stowshot/data';

import { Table } from '@app/components/Table';
import { LocalOnlyBanner } from '@app/features/uploads/components/LocalOnlyBanner';
import { useMeasuredWidth } from '@app/hooks/useMeasuredWidth';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { space } from '@app/theme';

import { useShipmentColumns } from '../../hooks/useShipmentColumns';
import type { Listing } from '../list/listing';
import { NoShipments } from '../list/NoShipments';
import { UnsentMailBanner } from '../list/UnsentMailBanner';

const OPPOSITE = { asc: 'desc', desc: 'asc' } as const;

export function ShipmentTable({
  list,
  filtering,
  ticks,
  selectedId,
  onOpen,
}: Listing): ReactElement {
  const { query, onChange } = filtering;
  const [width, onLayout] = useMeasuredWidth();
  const columns = useShipmentColumns(list.items, query.sort, width);
  const refreshControl = useRefreshControl(list.refresh);
  const { sort = 'updatedAt', order = usualOrderOf(sort) } = query;
  const isEmpty = list.items.length === 0;

  function sortBy(column: ShipmentSort): void {
    onChange({
      sort: column,
      order: column === sort ? OPPOSITE[order] : usualOrderOf(column),
    });
  }

  return (
    <View onLayout={onLayout} style={styles.pane}>
      <LocalOnlyBanner list={list} style={styles.banner} />
      <UnsentMailBanner style={styles.banner} />
      {isEmpty && <NoShipments list={list} {...filtering} />}
      {!isEmpty && width > 0 && (
        <Table
          label={i18n.t('Shipments')}
          columns={columns}
          rows={list.items}
          listKey={JSON.stringify(query)}
          nameOf={({ reference }) => reference}
          sort={sort}
          order={order}
          onSort={sortBy}
          openId={selectedId}
          onOpen={onOpen}
          tickedIds={ticks.ids}
          allTicked={ticks.all}
          onTick={ticks.set}
          onToggleAll={ticks.toggleAll}
          hasMore={list.hasMore}
          onEndReached={list.loadMore}
          refreshControl={refreshControl}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, marginHorizontal: space.lg },
  banner: { marginHorizontal: 0, marginBottom: space.sm },
});
