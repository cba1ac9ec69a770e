import { useStoreSelector } from '@app/redux';

import type { Names } from '../operation/names';
import { useSiteClocks } from './useClocks';
import { useTagItems } from './useRecords';
import { useLocalShipments } from './useShipmentList';

export function useNames(): Names {
  const steps = useStoreSelector(state => state.records.steps);
  const masters = useStoreSelector(state => state.records.masters);
  const customers = useStoreSelector(state => state.records.customers);
  const sites = useStoreSelector(state => state.records.sites);
  const clockAt = useSiteClocks();
  const items = useTagItems();
  const shipments = useLocalShipments();
  return {
    step: id => steps[id]?.name,
    item: id => items.get(id),
    master: id => masters[id]?.name,
    shipment: id => shipments.get(id)?.reference,
    customer: id => customers[id]?.name,
    site: id => sites[id]?.name,
    time: (instant, id) => clockAt(shipments.get(id)?.siteId).format(instant),
  };
}
