import type { TagItem } from '@stowshot/data';

/** Turns the ids in an entry into words. Each gives undefined for what the device does not hold. */
export interface Names {
  step: (id: string) => string | undefined;
  item: (id: string) => TagItem | undefined;
  master: (id: string) => string | undefined;
  shipment: (id: string) => string | undefined;
  customer: (id: string) => string | undefined;
  site: (id: string) => string | undefined;
  /** By the clock of that shipment's site. */
  time: (instant: string, shipmentId: string) => string;
}
