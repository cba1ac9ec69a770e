import { type Shipment, statedNumbers } from '@stowshot/data';

import type { Fact } from './letter';

/** The numbers by which a reader knows the cargo, with the same reservations as in its report. */
export function numberFacts(shipment: Shipment): Fact[] {
  return statedNumbers(shipment).map(({ label, values, more, remark }) => ({
    label,
    value: [...values.map(({ text }) => text), more].filter(Boolean).join(', '),
    note: remark?.text,
  }));
}

/** None for a shipment that has no such customer or site. */
export function namedFact(
  label: string,
  named: { name: string } | null | undefined,
): Fact[] {
  return named ? [{ label, value: named.name }] : [];
}
