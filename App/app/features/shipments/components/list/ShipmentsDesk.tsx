import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { v7 as newKey } from 'uuid';

import type { Shipment } from '@stowshot/data';

import { ErrorBoundary } from '@app/components/ErrorBoundary';
import { SplitView } from '@app/components/SplitView';
import { TapGuard } from '@app/components/TapGuard';
import { useDevice } from '@app/device';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { StackParams } from '@app/navigation/routes';

import { useShowsTable } from '../../hooks/useShowsTable';
import { parseFilter, type ShipmentFilter } from '../../shipmentFilter';
import { ShipmentList } from './ShipmentList';

/** The shipment that a desk shows beside the cards until one is chosen. */
export const PreviewIdContext = createContext<string | undefined>(undefined);

const BESIDE_THE_LIST: (keyof StackParams)[] = [
  'Tabs',
  'ShipmentDetail',
  'NewShipment',
  'EditShipment',
  'ShipmentHistory',
  'ShipmentLinks',
  'ShipmentReports',
  // eslint-disable-next-line lingui/no-unlocalized-strings -- a screen's name
  'Uploads',
];

interface ShipmentsDeskProps {
  /** Of the stack navigator, whose screens are the children. */
  state: NavigationState;
  children: ReactNode;
}

const isListTab = ({ name }: { name: string }): boolean => name === 'Shipments';

/** On a desk the list stands outside the navigator, so that it keeps its place while shipments open beside it. */
export function ShipmentsDesk({
  state,
  children,
}: ShipmentsDeskProps): ReactElement {
  const navigation = use(NavigationContainerRefContext);
  const device = useDevice();
  const onDesk = useWidthClass() === 'desk';
  const [previewId, setPreviewId] = useState<string>();

  const [tabs] = state.routes;
  const top = state.routes[state.index];
  const hasList =
    tabs?.name === 'Tabs' &&
    // eslint-disable-next-line lingui/no-unlocalized-strings -- a tab's name
    (getFocusedRouteNameFromRoute(tabs) ?? 'Shipments') === 'Shipments';
  const asTable = useShowsTable() && hasList;
  const table = state.index === 0 ? 'alone' : 'beside';
  // The tab holds the filter. An open shipment has a copy, so that its address tells of the list beside it too.
  const filter = parseFilter(tabs?.state?.routes.find(isListTab)?.params);
  const detail = top?.name === 'ShipmentDetail' ? top : undefined;
  // History, Report and Edit can open straight from the preview, with no Shipment Detail under them.
  const openId = state.routes
    .flatMap(
      ({ params }: { params?: { shipmentId?: string } }) =>
        params?.shipmentId ?? [],
    )
    .at(-1);

  function changeFilter(change: ShipmentFilter): void {
    const setParams = CommonActions.setParams({ ...filter, ...change });
    // Until they first change, the tabs have their keys only here.
    const tabsState = navigation?.getRootState()?.routes[0]?.state;
    navigation?.dispatch({
      ...setParams,
      target: tabsState?.key,
      source: tabsState?.routes.find(isListTab)?.key,
    });
    if (detail) navigation?.dispatch({ ...setParams, source: detail.key });
  }

  useEffect(() => {
    if (!onDesk || !hasList || !detail || !navigation?.isReady()) return;
    if (!shallowEqual(parseFilter(detail.params), filter)) changeFilter({});
  });

  const closesOnEscape = asTable && !!detail;
  useEffect(() => {
    if (!closesOnEscape) return;
    return device.watchKeys?.(key => {
      if (key === 'Escape') navigation?.dispatch(StackActions.popToTop());
    });
  }, [closesOnEscape, device, navigation]);

  // It stays on one shipment while that is listed: a colleague's upload must not change what is being read.
  const preview = useCallback((listed: readonly Shipment[]) => {
    setPreviewId(shown =>
      listed.some(({ id }) => id === shown) ? shown : listed[0]?.id,
    );
  }, []);
  const shownId = asTable ? undefined : previewId;

  /** Takes the place of whatever is open, so that an editor there asks before it is discarded. */
  function show(name: keyof StackParams, shown?: object): void {
    const routes = [
      ...state.routes.slice(0, 1),
      { key: newKey(), name, params: shown },
    ];
    navigation?.dispatch({
      ...CommonActions.reset({ ...state, routes, index: 1 }),
      target: state.key,
    });
  }

  const list = hasList && (
    <ErrorBoundary>
      <ShipmentList
        filter={filter}
        table={asTable ? table : undefined}
        selectedId={openId ?? (state.index === 0 ? shownId : undefined)}
        onListed={preview}
        onFilter={changeFilter}
        onOpen={shipmentId => show('ShipmentDetail', { shipmentId, ...filter })}
        onCreate={() => show('NewShipment')}
      />
    </ErrorBoundary>
  );

  return (
    <>
      <SplitView
        list={list}
        wideList={asTable}
        detailHidden={asTable && table === 'alone'}
        listHidden={!BESIDE_THE_LIST.some(name => name === top?.name)}
      >
        <PreviewIdContext value={shownId}>{children}</PreviewIdContext>
      </SplitView>
      {/* The table makes room for what opens, so the second half of a double click would land on something else. */}
      {asTable && <TapGuard offer={table} />}
    </>
  );
}
