import { type ReportTemplate, shownName } from '@stowshot/data';
import type { ReportContent } from '@stowshot/report-pdf';

import { atOneMoment } from '../../db/one-moment';
import type { OrgDatabase } from '../../db/scope';
import { type Evidence, readEvidence } from '../evidence/queries';
import { findLogo } from '../logos/queries';
import { currentOrganisation } from '../organisations/queries';

/**
 * All that a report on a shipment can say, whoever asks. It holds only the steps that the given template's columns
 * need.
 */
export type Facts = Omit<
  ReportContent,
  'template' | 'generatedBy' | 'generatedAt'
>;

export type CommonFacts = Omit<Facts, keyof Evidence>;

/** What is the same for all of an organisation's shipments. */
export async function readCommonFacts(db: OrgDatabase): Promise<CommonFacts> {
  const { name, timeZone } = await currentOrganisation(db);
  return {
    organisation: { name, timeZone },
    logo: await findLogo(db),
    people: await db
      .selectFrom('members')
      .select(['id', 'displayName', 'active'])
      .orderBy('id')
      .execute(),
  };
}

export function readFacts(
  db: OrgDatabase,
  shipmentId: string,
  template: ReportTemplate | null,
): Promise<Facts> {
  return atOneMoment(db, async trx => ({
    ...(await readEvidence(trx, shipmentId, template?.columns)),
    ...(await readCommonFacts(trx)),
  }));
}

export function nameOf({ people }: Facts, userId: string): string {
  return shownName(people.find(({ id }) => id === userId));
}
