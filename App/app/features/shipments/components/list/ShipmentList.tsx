import { FlatList, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LIMITS, SHIPMENT_STATUSES, STATUS_LABELS } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipRow, ChipTrack } from '@app/components/Chip';
import { LoadingState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import {
  type LocalShipment,
  type ServerList,
  useHasRole,
  useHasUploads,
} from '@app/data';
import { FlaggedChip } from '@app/features/photos/components/FlaggedChip';
import { LocalOnlyBanner } from '@app/features/uploads/components/LocalOnlyBanner';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import type { ShipmentFilter } from '../../shipmentFilter';
import { ListActions } from './ListActions';
import { NoShipments } from './NoShipments';
import { ShipmentCard } from './ShipmentCard';

export interface ShipmentListProps {
  list: ServerList<LocalShipment>;
  filter: ShipmentFilter;
  selectedId?: string;
  onFilter: (change: ShipmentFilter) => void;
  onOpen: (shipmentId: string) => void;
  onCreate: () => void;
}

/** The Shipments tab of a phone or tablet, and the list pane of a desk. */
export function ShipmentList({
  list,
  filter,
  selectedId,
  onFilter,
  onOpen,
  onCreate,
}: ShipmentListProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = useWidthClass();
  const mayCreate = useHasRole('operator');
  const hasUploads = useHasUploads();
  const refreshControl = useRefreshControl(list.refresh);
  const columns = width === 'tablet' ? 2 : 1;
  const query = filter.q ?? '';

  return (
    <Screen
      title="Shipments"
      width="full"
      scroll={false}
      actions={
        <>
          {hasUploads && <UploadsButton />}
          <ListActions filter={filter} />
          {mayCreate && width === 'desk' && (
            <Button
              icon="plus"
              label="New"
              accessibilityLabel="New shipment"
              onPress={onCreate}
            />
          )}
        </>
      }
      search={{
        label: 'Search shipments',
        placeholder: 'Reference, container, booking or seal',
        maxLength: LIMITS.searchLength,
        value: query,
        onChange: text => onFilter({ q: text || undefined }),
      }}
      toolbar={
        <ChipRow label="Filters">
          <ChipTrack label="Status">
            {[undefined, ...SHIPMENT_STATUSES].map(status => (
              <Chip
                key={status ?? 'all'}
                joined
                role="radio"
                label={status ? STATUS_LABELS[status] : 'All'}
                selected={status === filter.status}
                onPress={() => onFilter({ status })}
              />
            ))}
          </ChipTrack>
          <FlaggedChip flagged={filter.flagged} onChange={onFilter} />
        </ChipRow>
      }
    >
      {/* Before the endless list, or the Tab key would never reach it. */}
      {mayCreate && width !== 'desk' && (
        <View style={styles.floating}>
          <IconButton
            large
            icon="camera-outline"
            label="Find by photo"
            fill="accentSoft"
            onPress={() => navigation.navigate('FindShipment')}
            style={styles.raised}
          />
          <Button
            large
            icon="plus"
            label="New shipment"
            onPress={onCreate}
            style={styles.raised}
          />
        </View>
      )}
      <FlatList
        key={columns}
        numColumns={columns}
        data={list.items}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ShipmentCard
              shipment={item}
              query={query}
              selected={item.id === selectedId}
              onOpen={onOpen}
            />
          </View>
        )}
        ListHeaderComponent={
          <LocalOnlyBanner list={list} style={styles.banner} />
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoShipments
              list={list}
              filter={filter}
              onShowAll={() =>
                onFilter({
                  q: undefined,
                  status: undefined,
                  flagged: undefined,
                })
              }
            />
          </View>
        }
        ListFooterComponent={
          list.loadingMore ? (
            <LoadingState label="Loading more shipments" />
          ) : null
        }
        onEndReached={list.loadMore}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </Screen>
  );
}

const HALF_GAP = space.md / 2;

const useStyles = makeStyles(({ colors }) => ({
  // The last card scrolls clear of the floating button.
  cards: {
    flexGrow: 1,
    paddingHorizontal: space.lg - HALF_GAP,
    paddingBottom: size.primary + space.xxl,
  },
  empty: { flexGrow: 1, marginHorizontal: HALF_GAP - space.lg },
  cell: { padding: HALF_GAP },
  banner: { margin: HALF_GAP },
  floating: {
    position: 'absolute',
    zIndex: 1,
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    gap: space.sm,
  },
  raised: {
    borderRadius: radius.lg,
    boxShadow: `0 ${space.xs}px ${space.lg}px ${colors.shadow}`,
  },
}));
