import type { TagItem } from '@stowshot/data';

/** Turns the ids in an entry into words. Each gives undefined for what the device does not hold. */
export interface Names {
  step: (id: string) => string | undefined;
  item: (id: string) => TagItem | undefined;
  master: (id: string) => string | undefined;
  shipment: (id: string) => string | undefined;
}
