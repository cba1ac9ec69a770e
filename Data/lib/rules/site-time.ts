import { i18n } from '../language/i18n';
import { formatInZone, zoneLabel } from '../time';

interface Zoned {
  timeZone: string;
}

export interface Whereabouts {
  organisation: Zoned;
  site?: Zoned | null | undefined;
}

/** The zone of every time that belongs to a shipment. */
export function zoneOf({ site, organisation }: Whereabouts): string {
  return (site ?? organisation).timeZone;
}

/** "New York time". A zone without a town keeps its whole name: "GMT+5" would turn the sign of Etc/GMT+5 round. */
export function zoneName(timeZone: string): string {
  const town = /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1];
  return town ? i18n.t('{town} time', { town: zoneLabel(town) }) : timeZone;
}

/** What must stand beside a time for a reader who assumes `usualZone`. Nothing, while the two clocks agree. */
export function zoneNote(
  instant: string,
  timeZone: string,
  usualZone: string,
): string | undefined {
  return timeZone === usualZone ||
    formatInZone(instant, timeZone) === formatInZone(instant, usualZone)
    ? undefined
    : zoneName(timeZone);
}
