import { useWidthClass } from '@app/hooks/useWidthClass';
import { useStoreSelector } from '@app/redux';

/** Whether Shipments is a table, which fills the desk until something opens beside it. */
export function useShowsTable(): boolean {
  const chosen = useStoreSelector(state => state.shipmentList.asTable);
  return useWidthClass() === 'desk' && chosen;
}
