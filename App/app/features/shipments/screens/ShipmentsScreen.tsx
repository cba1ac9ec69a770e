import { lazy, type ReactElement, Suspense, use } from 'react';

import { LoadingState } from '@app/components/EmptyState';
import { SplitView } from '@app/components/SplitView';
import { useShipment } from '@app/data';
import type { TabScreenProps } from '@app/navigation/routes';

import { ShipmentList } from '../components/list/ShipmentList';
import { PreviewIdContext } from '../components/list/ShipmentsDesk';
import { Welcome } from '../components/list/Welcome';
import { parseFilter } from '../shipmentFilter';

// Only a desk shows it here. With its forms, it would add a tenth to a phone's first load.
const ShipmentDetail = lazy(async () => ({
  default: (await import('../components/detail/ShipmentDetail')).ShipmentDetail,
}));

export function ShipmentsScreen(
  props: TabScreenProps<'Shipments'>,
): ReactElement {
  const previewId = use(PreviewIdContext);
  // A desk has the list beside this screen already.
  return (
    <SplitView main="list" listHidden list={<OwnList {...props} />}>
      {previewId ? <Preview shipmentId={previewId} /> : <Welcome />}
    </SplitView>
  );
}

function OwnList({
  navigation,
  route,
}: TabScreenProps<'Shipments'>): ReactElement {
  return (
    <ShipmentList
      filter={parseFilter(route.params)}
      onFilter={change => navigation.setParams(change)}
      onOpen={shipmentId =>
        navigation.navigate('ShipmentDetail', { shipmentId })
      }
      onCreate={() => navigation.navigate('NewShipment')}
    />
  );
}

function Preview({ shipmentId }: { shipmentId: string }): ReactElement {
  const open = useShipment(shipmentId);
  return (
    <Suspense fallback={<LoadingState />}>
      <ShipmentDetail {...open} />
    </Suspense>
  );
}
