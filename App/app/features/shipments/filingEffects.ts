import {
  type Customer,
  i18n,
  type Shipment,
  type Site,
  type Words,
  zoneLabel,
} from '@stowshot/data';

/** Null takes the shipments from theirs, and undefined leaves them as they are. */
interface Chosen {
  customer: Customer | null | undefined;
  site: Site | null | undefined;
}

export const LINKS_STOP: Words = () =>
  i18n.t(
    'When a shipment leaves a customer, all of its links stop working. Send new ones to those who still need them.',
  );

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
        i18n.t(
          'Viewers from {customer} will see each shipment once it is submitted.',
          { customer: name },
        ),
      );
    else if (isOne)
      effects.push(
        i18n.t(
          'Viewers from {customer} will see this shipment and its photos.',
          { customer: name },
        ),
      );
    else
      effects.push(
        i18n.t(
          'Viewers from {customer} will see these shipments and their photos.',
          { customer: name },
        ),
      );
  }
  if (changingHands.some(({ customerId }) => customerId))
    effects.push(
      isOne
        ? i18n.t('Its former customer will no longer see it.')
        : i18n.t(
            'A former customer will no longer see a shipment that was theirs.',
          ),
      LINKS_STOP(),
    );
  if (site && changesSite)
    effects.push(
      i18n.t(
        'Times will be shown in the {zone} time zone. A site hides nothing from anyone.',
        { zone: zoneLabel(site.timeZone) },
      ),
    );
  return [
    ...effects,
    i18n.t('Reports already made go out of date. No mail is sent.'),
  ];
}
