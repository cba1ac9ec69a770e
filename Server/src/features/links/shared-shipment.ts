import {
  chaptersOf,
  type Figure,
  type SharedPhoto,
  type SharedShipment,
  sharedShipmentSchema,
  statedNumbers,
  summarise,
  urlOf,
} from '@stowshot/data';

import { type Scoped, widened } from '../../db/scope';
import { readEvidence } from '../evidence/queries';
import { currentOrganisation } from '../organisations/queries';
import { findPeople } from '../users/queries';
import { describeReport } from './pdf';
import type { StoredLink } from './queries';

function sharePhoto(
  { number, photo, tags, flags }: Figure,
  token: string,
): SharedPhoto {
  const address = { token, id: photo.id };
  return {
    ...photo,
    number,
    flags,
    thumbUrl: urlOf('getSharedThumb', address),
    mediumUrl: urlOf('getSharedMedium', address),
    previewUrl: urlOf('getSharedPreview', address),
    tags: tags.map(({ column: { item, title }, ...tag }) => ({
      ...tag,
      kind: item.kind,
      label: item.label,
      section: title?.label ?? null,
    })),
  };
}

/** What a link shows now. */
export async function readShared(
  visitor: Scoped,
  link: StoredLink,
  token: string,
): Promise<SharedShipment> {
  const { db } = visitor;
  const { shipmentId, expiresAt } = link;
  const organisation = await currentOrganisation(db);
  const report = await describeReport(widened(visitor), link);
  const evidence = await readEvidence(db, shipmentId);
  const { shipment, customer, site } = evidence;
  const chapters = chaptersOf(evidence);
  const correctors = await findPeople(
    db,
    shipment.corrections.map(({ by }) => by),
  );

  // Parsing drops every field that the schema does not name.
  return sharedShipmentSchema.parse({
    organisation: {
      ...organisation,
      logoUrl: organisation.logoId && urlOf('getSharedLogo', { token }),
    },
    customer,
    site,
    shipment,
    numbers: statedNumbers(shipment),
    summary: summarise(
      { organisation, site, shipment, people: correctors },
      chapters,
    ),
    steps: chapters.map(chapter => chapter.step),
    photos: chapters
      .flatMap(chapter => chapter.figures)
      .map(figure => sharePhoto(figure, token)),
    report: report
      ? { ...report, pdfUrl: urlOf('getSharedReport', { token }) }
      : null,
    expiresAt,
  } satisfies SharedShipment);
}
