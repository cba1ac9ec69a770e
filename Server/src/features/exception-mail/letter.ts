import {
  chaptersOf,
  citePhotos,
  describePhotoTime,
  type Exception,
  FIELD_LABELS,
  type Figure,
  formatInZone,
  i18n,
  statusLabel,
  summarise,
  withTaker,
  zoneName,
  zoneOf,
} from '@stowshot/data';

import type { Fact, Letter } from '../../mail/letter';
import { filingFacts, numberFacts } from '../../mail/shipment-facts';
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
  const { shipment } = facts;
  const { id, reference, status } = shipment;
  const chapters = chaptersOf(facts);
  const figures = chapters.flatMap(chapter => chapter.figures);
  const { exceptions, verdict } = summarise(facts, chapters);
  const timeZone = zoneOf(facts);
  const now = formatInZone(new Date().toISOString(), timeZone);
  return {
    subject: i18n.t('Exception on shipment {reference}: {verdict}', {
      reference,
      verdict: verdict.headline,
    }),
    heading: i18n.t(
      '{count, plural, one {Shipment {reference} has an exception} other {Shipment {reference} has # exceptions}}',
      { reference, count: Math.max(exceptions.length, 1) },
    ),
    body: i18n.t('This is how it stood on {time} ({timeZone}).', {
      time: now,
      timeZone: zoneName(timeZone),
    }),
    findings: {
      items: exceptions
        .slice(0, MOST_LISTED)
        .map(exception => findingOf(exception, figures, facts)),
      more:
        exceptions.length > MOST_LISTED
          ? i18n.t(
              {
                id: 'These are the first {count}. The shipment shows them all. [exceptions]',
                message:
                  'These are the first {count}. The shipment shows them all.',
              },
              { count: MOST_LISTED },
            )
          : undefined,
    },
    facts: [
      ...numberFacts(shipment),
      ...filingFacts(facts),
      { label: FIELD_LABELS.status(), value: statusLabel(status) },
    ],
    action: {
      label: i18n.t('Open the shipment'),
      url: `${publicUrl}/shipments/${id}`,
    },
    footnote: i18n.t(
      'You get one such mail for each shipment, so further exceptions on this one will not be mailed. You can turn these mails off in Settings.',
    ),
  };
}
