import {
  lazy,
  type ReactElement,
  Suspense,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { i18n, LIMITS, type Shipment } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { LoadingState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { useHasRole, useHasUploads, useLocalShipments } from '@app/data';
import { useDevice } from '@app/device';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';
import { WorkerBar } from '@app/features/whoIsWorking/components/WorkerBar';
import { useIsSideways } from '@app/hooks/useIsSideways';
import { useSteady } from '@app/hooks/useSteady';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, space } from '@app/theme';

import { useFiltering } from '../../hooks/useFiltering';
import { useTickedList } from '../../hooks/useTickedList';
import type { ShipmentFilter } from '../../shipmentFilter';
import { CountedChips } from './CountedChips';
import { ListActions } from './ListActions';
import type { Listing } from './listing';
import { PickerChips } from './PickerChips';
import { ShipmentCards } from './ShipmentCards';
import { ViewSwitch } from './ViewSwitch';

const ShipmentTable = lazy(async () => ({
  default: (await import('../table/ShipmentTable')).ShipmentTable,
}));
const TickBar = lazy(async () => ({
  default: (await import('./TickBar')).TickBar,
}));

/** In a narrower window, a table that shares the desk has no room for the chips in one line. */
const WIDE_DESK = 1700;

interface ShipmentListProps extends Pick<Listing, 'selectedId' | 'onOpen'> {
  filter: ShipmentFilter;
  /** Makes it a table, which has the desk to itself or shares it with what is open. */
  table?: 'alone' | 'beside';
  onFilter: (change: ShipmentFilter) => void;
  onCreate: () => void;
  onListed?: (shipments: readonly Shipment[]) => void;
}

/** The Shipments tab of a phone or tablet, and the list pane of a desk. */
export function ShipmentList({
  filter,
  table,
  onFilter,
  onCreate,
  onListed,
  ...opening
}: ShipmentListProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const device = useDevice();
  const width = useWidthClass();
  const sideways = useIsSideways();
  const squeezed =
    useWindowDimensions().width < WIDE_DESK && table === 'beside';
  const mayCreate = useHasRole('operator');
  const hasUploads = useHasUploads();
  // Cards have no headings that could show a sort or undo it.
  const filtering = useFiltering(
    table ? filter : { ...filter, sort: undefined, order: undefined },
    onFilter,
  );
  const { list, ticks } = useTickedList(filtering.query);
  const listing: Listing = { list, filtering, ticks, ...opening };
  useLayoutEffect(() => onListed?.(list.items), [list.items, onListed]);

  const [askedToTick, setAskedToTick] = useState(false);
  const ticking = askedToTick || ticks.shipments.length > 0;
  const stopTicking = useSteady(() => {
    setAskedToTick(false);
    ticks.clear();
  });
  useEffect(() => {
    if (!ticking || table !== 'alone') return;
    return device.watchKeys?.(key => key === 'Escape' && stopTicking());
  }, [device, ticking, table, stopTicking]);

  const onDesk = width === 'desk';
  const narrow = !table && !sideways && width !== 'tablet';
  // A new organisation has nothing to count or filter.
  const hasAny = useLocalShipments().size > 0 || list.items.length > 0;
  const narrowFilters = hasAny && (
    <View>
      <CountedChips {...filtering} shape="twoRows" />
      <PickerChips {...filtering} style={styles.pickers} />
    </View>
  );
  const wideFilters = hasAny && (
    <CountedChips {...filtering} shape={squeezed ? 'tiles' : 'row'}>
      {sideways && <PickerChips {...filtering} />}
    </CountedChips>
  );

  return (
    <Screen
      title={i18n.t('Shipments')}
      width="full"
      scroll={false}
      aboveTitle={<WorkerBar />}
      actions={
        <>
          {hasUploads && <UploadsButton />}
          <ListActions
            query={filtering.query}
            onTick={table ? undefined : () => setAskedToTick(true)}
          />
          {mayCreate && onDesk && (
            <Button
              icon="plus"
              label={i18n.t({ id: 'New [shipment]', message: 'New' })}
              accessibilityLabel={i18n.t('New shipment')}
              onPress={onCreate}
            />
          )}
        </>
      }
      search={{
        label: i18n.t('Search shipments'),
        placeholder:
          onDesk && table !== 'alone'
            ? i18n.t('Reference or number')
            : i18n.t('Reference, container, booking or seal'),
        maxLength: LIMITS.searchLength,
        value: filter.q ?? '',
        onChange: text => onFilter({ q: text || undefined }),
      }}
      besideSearch={
        <>
          {!narrow && !sideways && (
            <PickerChips {...filtering} style={styles.shrink} />
          )}
          {onDesk && <ViewSwitch asTable={!!table} />}
        </>
      }
      // On a phone they scroll away with the cards, which need the height.
      toolbar={narrow ? onDesk && narrowFilters : wideFilters}
    >
      {/* What stands at the foot comes before the endless list, or the Tab key would never reach it. */}
      <View style={styles.bottomUp}>
        {ticking && (
          <Suspense>
            <TickBar ticks={ticks} narrow={narrow} onDone={stopTicking} />
          </Suspense>
        )}
        {mayCreate && !onDesk && !ticking && (
          <View style={styles.floating}>
            <IconButton
              large
              icon="camera-outline"
              label={i18n.t('Find by photo')}
              fill="accentSoft"
              onPress={() => navigation.navigate('FindShipment')}
              style={styles.raised}
            />
            <Button
              large
              icon="plus"
              label={i18n.t('New shipment')}
              onPress={onCreate}
              style={styles.raised}
            />
          </View>
        )}
        {table ? (
          <Suspense
            fallback={<LoadingState label={i18n.t('Loading shipments')} />}
          >
            <ShipmentTable {...listing} />
          </Suspense>
        ) : (
          <ShipmentCards
            {...listing}
            ticking={ticking}
            header={narrow && !onDesk && narrowFilters}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bottomUp: { flex: 1, flexDirection: 'column-reverse' },
  pickers: { marginHorizontal: space.lg },
  shrink: { flexShrink: 1 },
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
