// How closely a row resembles the shipments that it fits.
import { NUMBER_FIELDS } from '../numbers';
import type { ListValues } from './fields';
import type { KnownShipment } from './known-shipment';
import type { ListRow } from './read-row';

type Row = Pick<ListRow, 'values'>;

/** How many of a row's values the shipment has, or had from the last import. */
export function agreement(
  { values }: Row,
  { now, last }: KnownShipment,
): number {
  return comparedFields(values).filter(
    field => now[field] === values[field] || last[field] === values[field],
  ).length;
}

export function comparedFields(values: ListValues): string[] {
  return Object.keys(values).filter(
    field => field !== 'dueClock' && field !== 'timeZone',
  );
}

/** References repeat, so one alone does not outweigh another customer, or another booking with another container. */
export function mayBeAnotherJob(
  { now, last }: KnownShipment,
  { values }: Row,
): boolean {
  const shares = (field: string): boolean =>
    !!values[field] && [now[field], last[field]].includes(values[field]);
  const differs = (field: string): boolean =>
    !!values[field] && !!now[field] && !shares(field);
  return (
    !Object.values(NUMBER_FIELDS).some(shares) &&
    (differs('customerId') || (differs('bookingNo') && differs('containerNo')))
  );
}

/** Drafts that nothing tells apart, so that any will do. */
export function areAlike([first, ...others]: KnownShipment[]): boolean {
  return others.every(
    other =>
      !first?.photoCount &&
      !other.photoCount &&
      JSON.stringify(other.now) === JSON.stringify(first?.now),
  );
}
