import {
  type Customer,
  type Shipment,
  type Site,
  zoneLabel,
} from '@stowshot/data';

/** Null takes the shipments from theirs, and undefined leaves them as they are. */
interface Chosen {
  customer: Customer | null | undefined;
  site: Site | null | undefined;
}

/** What an admin should know before filing these shipments like this. Nothing, if none of them would change. */
export function filingEffects(
  shipments: readonly Shipment[],
  { customer, site }: Chosen,
): string[] {
  const moving = (
    field: 'customerId' | 'siteId',
    to: { id: string } | null | undefined,
  ): Shipment[] =>
    shipments.filter(
      shipment =>
        to !== undefined && (shipment[field] ?? null) !== (to?.id ?? null),
    );
  const changingHands = moving('customerId', customer);
  const changesSite = moving('siteId', site).length > 0;
  if (changingHands.length === 0 && !changesSite) return [];

  const isOne = shipments.length === 1;
  const effects: string[] = [];
  if (customer && changingHands.length > 0) {
    const { name } = customer;
    if (shipments.some(({ status }) => status === 'draft'))
      effects.push(
        `Viewers from ${name} will see each shipment once it is submitted.`,
      );
    else if (isOne)
      effects.push(
        `Viewers from ${name} will see this shipment and its photos.`,
      );
    else
      effects.push(
        `Viewers from ${name} will see these shipments and their photos.`,
      );
  }
  if (changingHands.some(({ customerId }) => customerId))
    effects.push(
      isOne
        ? 'Its former customer will no longer see it.'
        : 'A former customer will no longer see a shipment that was theirs.',
      'Links mailed to them on Submit stop working. Links made by hand stay open, and name no new customer.',
    );
  if (site && changesSite)
    effects.push(
      `Times will be shown in the ${zoneLabel(site.timeZone)} time zone. A site hides nothing from anyone.`,
    );
  return [...effects, 'Reports already made go out of date. No mail is sent.'];
}
