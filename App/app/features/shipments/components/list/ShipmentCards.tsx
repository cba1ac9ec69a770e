import { FlatList, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { LoadingState } from '@app/components/EmptyState';
import { LocalOnlyBanner } from '@app/features/uploads/components/LocalOnlyBanner';
import { MoreFailedBanner } from '@app/features/uploads/components/MoreFailedBanner';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { useSteady } from '@app/hooks/useSteady';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import type { Listing } from './listing';
import { NoShipments } from './NoShipments';
import { ShipmentCard } from './ShipmentCard';
import { UnsentMailBanner } from './UnsentMailBanner';

interface ShipmentCardsProps extends Listing {
  /** A press ticks a card instead of opening it. */
  ticking: boolean;
  /** Scrolls away with the cards. */
  header: ReactNode;
}

export function ShipmentCards({
  list,
  filtering,
  ticks,
  selectedId,
  onOpen,
  ticking,
  header,
}: ShipmentCardsProps): ReactElement {
  const refreshControl = useRefreshControl(list.refresh);
  const columns = useWidthClass() === 'tablet' ? 2 : 1;
  const press = useSteady((shipmentId: string) => {
    if (!ticking) return onOpen(shipmentId);
    const pressed = list.items.filter(({ id }) => id === shipmentId);
    ticks.set(pressed, !ticks.ids.has(shipmentId));
  });

  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={list.items}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <ShipmentCard
            shipment={item}
            query={filtering.query.q ?? ''}
            selected={item.id === selectedId}
            ticked={ticking ? ticks.ids.has(item.id) : undefined}
            onPress={press}
          />
        </View>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.toTheEdges}>{header}</View>
          <LocalOnlyBanner list={list} style={styles.banner} />
          <UnsentMailBanner style={styles.banner} />
        </>
      }
      ListEmptyComponent={
        <View style={[styles.empty, styles.toTheEdges]}>
          <NoShipments list={list} {...filtering} />
        </View>
      }
      ListFooterComponent={
        list.loadingMore ? (
          <LoadingState label={i18n.t('Loading more shipments')} />
        ) : (
          <MoreFailedBanner list={list} style={styles.banner} />
        )
      }
      onEndReached={list.loadMore}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  // The last card scrolls clear of the floating button.
  cards: {
    flexGrow: 1,
    paddingHorizontal: space.lg - HALF_GAP,
    paddingBottom: size.primary + space.xxl,
  },
  toTheEdges: { marginHorizontal: HALF_GAP - space.lg },
  empty: { flexGrow: 1 },
  cell: { padding: HALF_GAP },
  banner: { margin: HALF_GAP },
});
