import type { LocalShipment, ServerList } from '@app/data';

import type { Filtering } from '../../hooks/useFiltering';
import type { Ticks } from '../../hooks/useTickedList';

/** What the cards and the table are both given. */
export interface Listing {
  list: ServerList<LocalShipment>;
  filtering: Filtering;
  ticks: Ticks;
  /** The shipment that is open beside the list. */
  selectedId?: string;
  onOpen: (shipmentId: string) => void;
}
