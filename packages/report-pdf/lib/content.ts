import {
  type Customer,
  formatInZone,
  type Organisation,
  type Person,
  type Photo,
  type ReportTemplate,
  type Shipment,
  shownName,
  type Site,
  type Step,
  zoneOf,
} from '@stowshot/data';

/** An opaque PNG, with its size in pixels. */
export interface Logo {
  png: Buffer;
  width: number;
  height: number;
}

/** All that a report says. The photos' pixels are loaded later, as their pages come up. */
export interface ReportContent {
  organisation: Pick<Organisation, 'name' | 'timeZone'>;
  customer?: Pick<Customer, 'name'> | null;
  site?: Pick<Site, 'name' | 'timeZone'> | null;
  logo?: Logo | undefined;
  template: ReportTemplate;
  shipment: Shipment;
  /** At least every step, archived or not, of the masters that the shipment, its photos and the columns draw on. */
  allSteps: readonly Step[];
  /** The snapshot of a submitted or closed shipment. */
  frozenSteps?: readonly Step[] | undefined;
  /** The labels that renamed tags have had, by item id. A column finds its tag by them too. */
  formerLabels: Record<string, string[]>;
  photos: readonly Photo[];
  people: readonly Person[];
  /** Null if nobody asked for it, as with Run on Submit or a link. */
  generatedBy: string | null;
  generatedAt: string;
}

export function nameIn({ people }: ReportContent, userId: string): string {
  return shownName(people.find(person => person.id === userId));
}

export function timeIn(content: ReportContent, instant: string): string {
  return formatInZone(instant, zoneOf(content));
}
