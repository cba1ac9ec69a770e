import type { Damage, TagSource } from '@stowshot/data';

/** One photo of the demo, and what is recorded on it. */
export interface Subject {
  /** A step of the shipment's master, by name. */
  step: string;
  draw: () => string | Promise<string>;
  /** By the item's label. */
  tags: Record<string, [value: string, source: TagSource]>;
  damage?: Damage;
  /** Over the photo. */
  drawing?: string;
}
