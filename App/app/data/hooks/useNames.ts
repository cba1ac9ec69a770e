import { useStoreSelector } from '@app/redux';

import type { Names } from '../operation/names';
import { useTagItems } from './useRecords';
import { useLocalShipments } from './useShipmentList';

export function useNames(): Names {
  const steps = useStoreSelector(state => state.records.steps);
  const masters = useStoreSelector(state => state.records.masters);
  const items = useTagItems();
  const shipments = useLocalShipments();
  return {
    step: id => steps[id]?.name,
    item: id => items.get(id),
    master: id => masters[id]?.name,
    shipment: id => shipments.get(id)?.reference,
  };
}
