import { v5 as nameToId } from 'uuid';

import {
  DEFAULT_QR_SPLIT_LENGTH,
  type Invitation,
  type Organisation,
  type Photo,
  READY_MADE_MASTERS,
  type Reply,
  type ReportRun,
  type ReportTemplate,
  ROLES,
  settledItem,
  type Shipment,
  type Step,
  type StepSnapshot,
  type User,
} from '@stowshot/data';

import { accountOf, DEMO_ORGANISATION, teamAt } from '../../demo/accounts';
import { type Clock, Table } from './table';

/** All that belongs to one organisation. */
export interface Records {
  organisation: Organisation;
  masterId: string;
  steps: Table<Step>;
  snapshots: Table<StepSnapshot>;
  shipments: Table<Shipment>;
  photos: Table<StoredPhoto>;
  templates: Table<ReportTemplate>;
  reports: Table<StoredReport>;
  /** Who last changed each field, by the record's id and the field's name. */
  authors: Map<string, Record<string, string>>;
  /** The shipments that have ever been submitted. */
  submittedIds: Set<string>;
}

/** With what its upload was told, so that a repeat is told the same. */
export type StoredPhoto = Photo &
  Partial<Pick<Reply<'uploadPhoto'>, 'rejectedTags' | 'notReplaced'>>;

export type StoredReport = Omit<ReportRun, 'lostPhoto' | 'outdated'> & {
  photoIds: string[];
  /** Its shipment's, at the time. */
  revision: number;
};

export interface World {
  /** Tells this world's feed cursors from those of an earlier page load. */
  epoch: string;
  clock: Clock;
  users: Table<User & { password: string }>;
  invitations: Table<Invitation & { orgId: string; invitedBy: string }>;
  organisations: Map<string, Records>;
  /** By the address under which each is served. */
  files: Map<string, Blob>;
  measure: (image: Blob) => Promise<{ width: number; height: number }>;
}

/** The seeded logins. The newcomer has no organisation yet. */
export const LOGINS = { ...teamAt(), newcomer: accountOf('Newcomer') };

// Seeded records keep their ids from one page load to the next, so a reload signs nobody out.
const seededId = (...names: string[]): string =>
  nameToId(names.join('/'), nameToId.URL);

export function foundOrganisation(
  { clock, organisations }: World,
  fields: Pick<Organisation, 'id' | 'name' | 'timeZone'>,
): Organisation {
  const orgId = fields.id;
  const records: Records = {
    organisation: {
      ...fields,
      qrSplitLength: DEFAULT_QR_SPLIT_LENGTH,
      recordLocation: false,
      photoSize: 'standard',
      customerTemplateId: null,
      keepYears: null,
      logoId: null,
      createdAt: new Date().toISOString(),
    },
    masterId: seededId(orgId, READY_MADE_MASTERS.stuffing.name()),
    steps: new Table(clock),
    snapshots: new Table(clock),
    shipments: new Table(clock),
    photos: new Table(clock),
    templates: new Table(clock),
    reports: new Table(clock),
    authors: new Map(),
    submittedIds: new Set(),
  };
  READY_MADE_MASTERS.stuffing.steps().forEach(({ name, items }, order) =>
    records.steps.put({
      id: seededId(orgId, name),
      orgId,
      masterId: records.masterId,
      name,
      hint: '',
      minPhotos: 0,
      order,
      items: items.map((item, place) => ({
        ...settledItem(item),
        id: seededId(orgId, name, item.label),
        order: place,
      })),
      archived: false,
      archivedItems: [],
    }),
  );
  organisations.set(orgId, records);
  return records.organisation;
}

export function createWorld(measure: World['measure']): World {
  const clock = { ticks: 0 };
  const world: World = {
    epoch: crypto.randomUUID(),
    clock,
    users: new Table(clock),
    invitations: new Table(clock),
    organisations: new Map(),
    files: new Map(),
    measure,
  };
  const { id: orgId } = foundOrganisation(world, {
    id: seededId(DEMO_ORGANISATION),
    name: DEMO_ORGANISATION,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const plain = {
    active: true,
    customerId: null,
    homeSiteId: null,
    mailOnException: false,
    lastDay: null,
    language: null,
    pinState: 'none' as const,
  };
  for (const role of ROLES)
    world.users.put({
      ...LOGINS[role],
      id: seededId(role),
      orgId,
      role,
      ...plain,
    });
  world.users.put({
    ...LOGINS.newcomer,
    id: seededId('newcomer'),
    orgId: null,
    role: 'viewer',
    ...plain,
  });
  return world;
}
