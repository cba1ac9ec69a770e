import {
  columnsOfStep,
  type Photo,
  type ReportColumn,
  type SharedPhoto,
  type SharedShipment,
  sharedShipmentSchema,
  shownName,
  stepsOfShipment,
  urlOf,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { readEvidence } from '../evidence/queries';
import { currentOrganisation } from '../organisations/queries';
import { findPeople } from '../users/queries';
import { describeReport } from './pdf';
import type { StoredLink } from './queries';

function sharePhoto(
  photo: Photo,
  columns: ReadonlyMap<string, ReportColumn>,
  token: string,
): SharedPhoto {
  const address = { token, id: photo.id };
  return {
    ...photo,
    thumbUrl: urlOf('getSharedThumb', address),
    mediumUrl: urlOf('getSharedMedium', address),
    previewUrl: urlOf('getSharedPreview', address),
    tags: photo.tags.flatMap(tag => {
      const column = columns.get(tag.tagItemId);
      if (!column) return [];
      const { kind, label } = column.item;
      return { ...tag, kind, label, section: column.title?.label ?? null };
    }),
  };
}

/** What a link shows now. */
export async function readShared(
  db: OrgDatabase,
  link: StoredLink,
  token: string,
): Promise<SharedShipment> {
  const { shipmentId, expiresAt } = link;
  const organisation = await currentOrganisation(db);
  const report = await describeReport(db, link);
  const evidence = await readEvidence(db, shipmentId);
  const { shipment, photos, allSteps, frozenSteps = [] } = evidence;
  const steps = stepsOfShipment({ ...evidence, masterId: shipment.masterId });
  const columns = new Map(
    [...allSteps, ...frozenSteps]
      .flatMap(columnsOfStep)
      .map(column => [column.item.id, column]),
  );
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
    shipment,
    corrections: shipment.corrections.map(correction => ({
      ...correction,
      byName: shownName(correctors.find(({ id }) => id === correction.by)),
    })),
    steps,
    photos: steps
      .flatMap(step => photos.filter(photo => photo.stepId === step.id))
      .map(photo => sharePhoto(photo, columns, token)),
    report: report
      ? { ...report, pdfUrl: urlOf('getSharedReport', { token }) }
      : null,
    expiresAt,
  } satisfies SharedShipment);
}
