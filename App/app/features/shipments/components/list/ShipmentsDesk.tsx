import {
  createContext,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { v7 as newKey } from 'uuid';

import { SplitView } from '@app/components/SplitView';
import { useShipmentList } from '@app/data';
import type { StackParams } from '@app/navigation/routes';

import { parseFilter } from '../../shipmentFilter';
import { ShipmentList, type ShipmentListProps } from './ShipmentList';

/** The shipment that a desk shows beside the list until one is chosen. */
export const PreviewIdContext = createContext<string | undefined>(undefined);

const BESIDE_THE_LIST: (keyof StackParams)[] = [
  'Tabs',
  'ShipmentDetail',
  'NewShipment',
  'EditShipment',
  'ShipmentHistory',
  'ShipmentLinks',
  'ShipmentReports',
  'ImportShipments',
  'CloseDay',
  'Uploads',
];

interface ShipmentsDeskProps {
  /** Of the stack navigator, whose screens are the children. */
  state: NavigationState;
  children: ReactNode;
}

/** On a desk the list stands outside the navigator, so that it keeps its place while shipments open beside it. */
export function ShipmentsDesk({
  state,
  children,
}: ShipmentsDeskProps): ReactElement {
  const navigation = useNavigation();
  const [previewId, setPreviewId] = useState<string>();

  const [tabs] = state.routes;
  const detail = state.routes
    .filter(route => route.name === 'ShipmentDetail')
    .at(-1);
  const addressed =
    detail ?? tabs?.state?.routes.find(route => route.name === 'Shipments');
  const filter = parseFilter(addressed?.params);
  // History, Report and Edit can open straight from the preview, with no Shipment Detail under them.
  const openId = state.routes
    .flatMap(
      ({ params }: { params?: { shipmentId?: string } }) =>
        params?.shipmentId ?? [],
    )
    .at(-1);

  /** Takes the place of whatever is open, so that an editor there asks before it is discarded. */
  function show(name: keyof StackParams, shown?: object): void {
    const routes = [
      ...state.routes.slice(0, 1),
      { key: newKey(), name, params: shown },
    ];
    navigation.dispatch({
      ...CommonActions.reset({ ...state, routes, index: 1 }),
      target: state.key,
    });
  }

  const list = tabs?.name === 'Tabs' &&
    (getFocusedRouteNameFromRoute(tabs) ?? 'Shipments') === 'Shipments' && (
      <DeskList
        filter={filter}
        selectedId={openId ?? (state.index === 0 ? previewId : undefined)}
        onPreview={setPreviewId}
        onFilter={change =>
          navigation.dispatch({
            ...CommonActions.setParams(change),
            source: addressed?.key,
          })
        }
        onOpen={shipmentId => show('ShipmentDetail', { shipmentId, ...filter })}
        onCreate={() => show('NewShipment')}
      />
    );
  const top = state.routes[state.index]?.name;

  return (
    <SplitView
      list={list}
      listHidden={!BESIDE_THE_LIST.some(name => name === top)}
    >
      <PreviewIdContext value={previewId}>{children}</PreviewIdContext>
    </SplitView>
  );
}

interface DeskListProps extends Omit<ShipmentListProps, 'list'> {
  onPreview: (
    update: (previewId: string | undefined) => string | undefined,
  ) => void;
}

function DeskList({ onPreview, ...props }: DeskListProps): ReactElement {
  const list = useShipmentList(props.filter);
  // It stays on one shipment while that is listed: a colleague's upload must not change what is being read.
  useLayoutEffect(() => {
    onPreview(shown =>
      list.items.some(({ id }) => id === shown) ? shown : list.items[0]?.id,
    );
  }, [list.items, onPreview]);
  return <ShipmentList list={list} {...props} />;
}
