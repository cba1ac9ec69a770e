import {
  FIELD_LABELS,
  joinWithCommas,
  type Shipment,
  statedNumbers,
} from '@stowshot/data';

import type { Fact } from './letter';

/** The numbers by which a reader knows the cargo, with the same reservations as in its report. */
export function numberFacts(shipment: Shipment): Fact[] {
  return statedNumbers(shipment).map(({ label, values, more, remark }) => ({
    label,
    value: joinWithCommas(
      [...values.map(({ text }) => text), more].filter(Boolean),
    ),
    note: remark?.text,
  }));
}

type Named = { name: string } | null | undefined;

/** The customer and the site, as far as the shipment has them. */
export function filingFacts({
  customer,
  site,
}: {
  customer?: Named;
  site?: Named;
}): Fact[] {
  return [
    { label: FIELD_LABELS.customerId(), named: customer },
    { label: FIELD_LABELS.siteId(), named: site },
  ].flatMap(({ label, named }) => (named ? { label, value: named.name } : []));
}
