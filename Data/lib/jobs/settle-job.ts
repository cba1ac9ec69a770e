// What a job does to its shipment. Each value is compared with what the job said last time, which tells a change that
// the other system has made from one that a person has made here.
import { isNil, omitBy } from 'es-toolkit';

import { LISTED_FIELDS } from '../booking-list/known-shipment';
import type { ExpectedValue } from '../model/expectation';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import { NUMBER_FIELDS, NUMBER_KINDS } from '../numbers';
import { type Crossing, type FieldValues, tagValues } from '../rules/crossing';
import { expectedNumber } from '../rules/expectations';

/** A job once its names have been looked up. */
export type JobEdit = ShipmentEdit & Pick<Shipment, 'masterId'>;

export interface SettledJob {
  /** Empty if the shipment stays as it is. */
  edit: ShipmentEdit;
  /** A person has changed these, and the job has not. */
  kept: Crossing[];
  /** Both have changed these. */
  crossed: Crossing[];
  /** What the next call is compared with. */
  said: FieldValues;
}

const isTag = (field: string): boolean =>
  !LISTED_FIELDS.some(own => own === field);

function cleared(values: FieldValues): FieldValues {
  const tagIds = Object.keys(values).filter(isTag);
  return Object.fromEntries(tagIds.map(id => [id, null]));
}

function ownValues(fields: ShipmentEdit): FieldValues {
  return Object.fromEntries(LISTED_FIELDS.map(name => [name, fields[name]]));
}

/** All that a job can say of a shipment. A number that a tag filled is no expectation, so it counts as empty. */
export function jobValuesOf(shipment: Shipment): FieldValues {
  const numbers = NUMBER_KINDS.map(
    kind => [NUMBER_FIELDS[kind], expectedNumber(shipment, kind)] as const,
  );
  return omitBy(
    {
      ...ownValues(shipment),
      ...Object.fromEntries(numbers),
      ...tagValues(shipment.expected),
    },
    isNil,
  );
}

function toEdit(now: FieldValues, changes: FieldValues): ShipmentEdit {
  const own = omitBy(changes, (_, field) => isTag(field));
  if (!Object.keys(changes).some(isTag)) return own;
  const expected = Object.entries({ ...now, ...changes }).flatMap(
    ([tagItemId, value]): ExpectedValue[] =>
      isTag(tagItemId) && value ? [{ tagItemId, value }] : [],
  );
  return { ...own, expected };
}

/** `last` is what the job said before, and `was` names the stored values that its sender has seen and overrules. */
export function settleJob(
  shipment: Shipment,
  job: JobEdit,
  last: FieldValues,
  was: FieldValues = {},
): SettledJob {
  const now = jobValuesOf(shipment);
  const isJobsToSet = (field: string): boolean =>
    [last[field] ?? null, was[field]].includes(now[field] ?? null);
  // Another master has other tags, so every expected value goes, a person's too.
  const changesMaster =
    job.masterId !== shipment.masterId && isJobsToSet('masterId');
  const wanted: FieldValues = {
    ...((job.expected || job.masterId !== last.masterId) && cleared(last)),
    ...(changesMaster && cleared(now)),
    ...omitBy(ownValues(job), value => value === undefined),
    ...tagValues(job.expected ?? []),
  };

  const changes: FieldValues = {};
  const kept: Crossing[] = [];
  const crossed: Crossing[] = [];
  for (const [field, value] of Object.entries(wanted)) {
    const stored = now[field] ?? null;
    if (value === stored) continue;
    const isNews =
      value !== (last[field] ?? null) || (changesMaster && isTag(field));
    if (isJobsToSet(field)) changes[field] = value;
    else (isNews ? crossed : kept).push({ field, stored });
  }
  return {
    edit: toEdit(now, changes),
    kept,
    crossed,
    said: omitBy({ ...last, ...wanted }, isNil),
  };
}
