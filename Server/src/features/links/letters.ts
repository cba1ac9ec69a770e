import {
  describeFlags,
  describeWorkTime,
  formatInZone,
  groupContainerNumber,
  i18n,
  isNameOfKey,
  joinSentences,
  zoneName,
  zoneOf,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Letter } from '../../mail/letter';
import { filingFacts, numberFacts } from '../../mail/shipment-facts';
import { readFilings } from '../directory/filings';
import { currentOrganisation } from '../organisations/queries';
import { requireShipment } from '../shipments/queries';
import { requireMember } from '../users/queries';
import type { StoredLink } from './queries';

function whoShared(
  organisation: string,
  person: string | false,
  containerNo: string | null,
): string {
  if (!containerNo)
    return person
      ? i18n.t(
          '{person} of {organisation} has shared the photos of this shipment with you.',
          { person, organisation },
        )
      : i18n.t(
          '{organisation} has shared the photos of this shipment with you.',
          { organisation },
        );
  const number = groupContainerNumber(containerNo);
  return person
    ? i18n.t(
        '{person} of {organisation} has shared the photos of container {number} with you.',
        { person, organisation, number },
      )
    : i18n.t(
        '{organisation} has shared the photos of container {number} with you.',
        { organisation, number },
      );
}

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
    subject: i18n.t('Photos of shipment {reference} from {organisation}', {
      reference,
      organisation: name,
    }),
    heading: i18n.t('Shipment {reference}', { reference }),
    action: { label: i18n.t('See the photos'), url },
    footnote: i18n.t(
      'The link expires on {day}. Anyone to whom you forward it can open it too.',
      { day: lastDay },
    ),
  };

  if (link.automatic) {
    const submission = {
      label: i18n.t({
        id: 'Submitted [a shipment, at a time]',
        message: 'Submitted',
      }),
      value: submittedAt
        ? describeWorkTime(submittedAt, submissionDoneAt, timeZone)
        : '',
      note: zoneName(timeZone),
    };
    return {
      ...common,
      body: link.template
        ? i18n.t(
            '{organisation} has completed its record of your shipment. You need no account to see the photos or to download the report.',
            { organisation: name },
          )
        : i18n.t(
            '{organisation} has completed its record of your shipment. You need no account to see the photos.',
            { organisation: name },
          ),
      facts: [
        ...numberFacts(shipment),
        ...filingFacts({ customer, site }),
        submission,
        { label: i18n.t('Exceptions'), value: describeFlags(shipment) },
      ].filter(({ value }) => value !== ''),
      footnote: joinSentences([
        common.footnote,
        i18n.t(
          'This mail was sent automatically. Tell {organisation} if you want no more of them.',
          { organisation: name },
        ),
      ]),
    };
  }

  const author = await requireMember(db, link.createdBy);
  const isPerson = author.active && !isNameOfKey(author.displayName);
  return {
    ...common,
    body: joinSentences([
      whoShared(name, isPerson && author.displayName, containerNo),
      link.template
        ? i18n.t('You need no account to see them or to download the report.')
        : i18n.t({
            id: 'You need no account to see them. [the photos]',
            message: 'You need no account to see them.',
          }),
    ]),
    quote: link.message,
    replyTo:
      author.active && author.email
        ? { name: author.displayName, address: author.email }
        : undefined,
  };
}
