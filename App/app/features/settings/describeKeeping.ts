import { i18n, joinSentences, type Keeping } from '@stowshot/data';

export function describeYears(years: number | null): string {
  return years
    ? i18n.t('{years, plural, one {# year} other {# years}}', { years })
    : i18n.t('For ever');
}

/** When each shortening starts, and how many shipments it takes. */
export function describeKeeping(
  { inForce, coming, dueCount, heldCount }: Keeping,
  formatTime: (instant: string) => string,
): string {
  const isWaiting = coming.length > 0;
  const today = inForce
    ? i18n.t(
        'Today, shipments are erased {years, plural, one {# year} other {# years}} after closing.',
        { years: inForce },
      )
    : i18n.t('Today, closed shipments are kept for ever.');
  const count = isWaiting
    ? i18n.t(
        '{count, plural, =0 {No shipment will be erased at that point.} one {# shipment will be that old by then, and will be erased.} other {# shipments will be that old by then, and will be erased.}}',
        { count: dueCount },
      )
    : i18n.t(
        '{count, plural, =0 {None is due now.} one {# shipment is that old, and will be erased within a day.} other {# shipments are that old, and will be erased within a day.}}',
        { count: dueCount },
      );
  return joinSentences([
    today,
    ...coming.map(({ years, from }) =>
      i18n.t(
        'From {time}, they are erased {years, plural, one {# year} other {# years}} after closing.',
        { time: formatTime(from), years },
      ),
    ),
    (isWaiting || !!inForce) && count,
    heldCount > 0 &&
      i18n.t(
        '{count, plural, one {A hold keeps # other.} other {Holds keep # others.}}',
        {
          count: heldCount,
        },
      ),
  ]);
}
