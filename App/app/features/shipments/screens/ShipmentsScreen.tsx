import { type ReactElement, use, useCallback } from 'react';

import { SplitView } from '@app/components/SplitView';
import { useShipment, useShipmentList } from '@app/data';
import type { TabScreenProps } from '@app/navigation/routes';

import { ShipmentDetail } from '../components/detail/ShipmentDetail';
import { ShipmentList } from '../components/list/ShipmentList';
import { PreviewIdContext } from '../components/list/ShipmentsDesk';
import { Welcome } from '../components/list/Welcome';
import { parseFilter } from '../shipmentFilter';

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
  const filter = parseFilter(route.params);
  const list = useShipmentList(filter);
  const open = useCallback(
    (shipmentId: string) =>
      navigation.navigate('ShipmentDetail', { shipmentId }),
    [navigation],
  );
  return (
    <ShipmentList
      list={list}
      filter={filter}
      onFilter={change => navigation.setParams(change)}
      onOpen={open}
      onCreate={() => navigation.navigate('NewShipment')}
    />
  );
}

function Preview({ shipmentId }: { shipmentId: string }): ReactElement {
  return <ShipmentDetail {...useShipment(shipmentId)} />;
}
