import {
  chaptersOf,
  citePhotos,
  describePhotoTime,
  type Exception,
  type Figure,
  formatInZone,
  statusLabel,
  summarise,
  withTaker,
  zoneName,
  zoneOf,
} from '@stowshot/data';

import type { Fact, Letter } from '../../mail/letter';
import { namedFact, numberFacts } from '../../mail/shipment-facts';
import { type Facts, nameOf } from '../reports/content';

const MOST_LISTED = 10;

function findingOf(
  { title, detail, stepName, photoNumbers }: Exception,
  figures: readonly Figure[],
  facts: Facts,
): Fact {
  const photo = figures.find(({ number }) => number === photoNumbers[0])?.photo;
  const taken =
    photo &&
    photoNumbers.length === 1 &&
    withTaker(
      describePhotoTime(photo, zoneOf(facts)),
      nameOf(facts, photo.takenBy),
    );
  const notes = [stepName, citePhotos(photoNumbers), taken];
  return {
    label: title,
    value: detail,
    note: notes.filter(Boolean).join(' · '),
  };
}

/** It words the exceptions as the first page of a report does. */
export function exceptionLetter(facts: Facts, publicUrl: string): Letter {
  const { shipment, customer, site } = facts;
  const { id, reference, status } = shipment;
  const chapters = chaptersOf(facts);
  const figures = chapters.flatMap(chapter => chapter.figures);
  const { exceptions, verdict } = summarise(facts, chapters);
  const timeZone = zoneOf(facts);
  const now = formatInZone(new Date().toISOString(), timeZone);
  return {
    subject: `Exception on shipment ${reference}: ${verdict.headline}`,
    heading:
      exceptions.length > 1
        ? `Shipment ${reference} has ${exceptions.length} exceptions`
        : `Shipment ${reference} has an exception`,
    body: `This is how it stood on ${now} (${zoneName(timeZone)}).`,
    findings: {
      items: exceptions
        .slice(0, MOST_LISTED)
        .map(exception => findingOf(exception, figures, facts)),
      more:
        exceptions.length > MOST_LISTED
          ? `These are the first ${MOST_LISTED}. The shipment shows them all.`
          : undefined,
    },
    facts: [
      ...numberFacts(shipment),
      ...namedFact('Customer', customer),
      ...namedFact('Site', site),
      { label: 'Status', value: statusLabel(status) },
    ],
    action: { label: 'Open the shipment', url: `${publicUrl}/shipments/${id}` },
    footnote:
      'You get one such mail for each shipment, so further exceptions on this one will not be mailed. You can turn these mails off in Settings.',
  };
}
