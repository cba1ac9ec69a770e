import {
  describeFlags,
  describeWorkTime,
  formatInZone,
  groupContainerNumber,
  isNameOfKey,
  zoneName,
  zoneOf,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Letter } from '../../mail/letter';
import { namedFact, numberFacts } from '../../mail/shipment-facts';
import { readFilings } from '../directory/filings';
import { currentOrganisation } from '../organisations/queries';
import { requireShipment } from '../shipments/queries';
import { requireMember } from '../users/queries';
import type { StoredLink } from './queries';

export async function writeLetter(
  db: OrgDatabase,
  link: StoredLink,
  url: string,
): Promise<Letter> {
  const organisation = await currentOrganisation(db);
  const shipment = await requireShipment(db, link.shipmentId);
  const { customer, site } = (await readFilings(db, [shipment]))(shipment);
  const { name } = organisation;
  const { reference, containerNo, submittedAt, submissionDoneAt } = shipment;
  const timeZone = zoneOf({ site, organisation });
  const lastDay = formatInZone(link.expiresAt, timeZone, 'longDay');
  const common = {
    subject: `Photos of shipment ${reference} from ${name}`,
    heading: `Shipment ${reference}`,
    action: { label: 'See the photos', url },
    footnote: `The link expires on ${lastDay}. Anyone to whom you forward it can open it too.`,
  };

  if (link.automatic) {
    const submission = {
      label: 'Submitted',
      value: submittedAt
        ? describeWorkTime(submittedAt, submissionDoneAt, timeZone)
        : '',
      note: zoneName(timeZone),
    };
    return {
      ...common,
      body: link.template
        ? `${name} has completed its record of your shipment. You need no account to see the photos or to download the report.`
        : `${name} has completed its record of your shipment. You need no account to see the photos.`,
      facts: [
        ...numberFacts(shipment),
        ...namedFact('Customer', customer),
        ...namedFact('Site', site),
        submission,
        { label: 'Exceptions', value: describeFlags(shipment) },
      ].filter(({ value }) => value !== ''),
      footnote: `${common.footnote} This mail was sent automatically. Tell ${name} if you want no more of them.`,
    };
  }

  const author = await requireMember(db, link.createdBy);
  const isPerson = author.active && !isNameOfKey(author.displayName);
  const sender = isPerson ? `${author.displayName} of ${name}` : name;
  const cargo = containerNo
    ? `container ${groupContainerNumber(containerNo)}`
    : 'this shipment';
  return {
    ...common,
    body: `${sender} has shared the photos of ${cargo} with you. You need no account to see them.`,
    quote: link.message,
    replyTo:
      author.active && author.email
        ? { name: author.displayName, address: author.email }
        : undefined,
  };
}
