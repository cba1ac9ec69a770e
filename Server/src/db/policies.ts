// What a customer's viewer and a link's visitor reach of each table. The scope adds these conditions after it has
// done its own work, so they use the database's names and must match the organisation themselves.

import { type RawBuilder, sql } from 'kysely';

import type { NarrowReach } from './principal';
import { notFound } from './rows';
import type { MentionKind, OrgTables } from './tables';

type Sql = RawBuilder<unknown>;
type Rule = (row: Sql, reach: NarrowReach & { orgId: string }) => Sql;

interface Policy {
  rows: Rule;
  /** By column, what is selected in its place. */
  masks?: (row: Sql) => Record<string, Sql>;
}

/** A query that names such a table is answered with 404. */
const CLOSED = null;
const OPEN: Policy = { rows: () => sql`true` };
const EMPTY: Policy = { rows: () => sql`false` };

const isShipmentReached: Rule = (row, reach) =>
  reach.of === 'shipment'
    ? sql`${row}.id = ${reach.shipmentId}`
    : sql`${row}.customer_id = ${reach.customerId} and ${row}.status <> 'draft'`;

/** Reached if the record that a column names is. Unlike `exists`, this is one look-up a row, and changes no plan. */
function through(column: string, table: string, rule: Rule): Rule {
  const owner = sql.id(`reached_${table}`);
  return (row, reach) => sql`(
    select ${rule(owner, reach)} from ${sql.id(table)} ${owner}
    where ${owner}.org_id = ${row}.org_id and ${owner}.id = ${row}.${sql.id(column)}
  )`;
}

/** For a table that repeats its shipment's customer, by whose index a customer's list is then read. */
const isFiled: Rule = (row, reach) =>
  reach.of === 'shipment'
    ? sql`${row}.shipment_id = ${reach.shipmentId}`
    : sql`${row}.customer_id = ${reach.customerId} and ${row}.shipment_id not in (
        select draft.id from shipments draft
        where draft.org_id = ${reach.orgId} and draft.customer_id = ${reach.customerId} and draft.status = 'draft'
      )`;

const COLUMN_THAT_NAMES: Partial<Record<MentionKind, string>> = {
  master: 'master_id',
  site: 'site_id',
  snapshot: 'step_snapshot_id',
};

function ofLinkedShipment(
  column: string,
  { orgId, shipmentId }: { orgId: string; shipmentId: string },
): Sql {
  return sql`(
    select linked.${sql.id(column)} from shipments linked where linked.org_id = ${orgId} and linked.id = ${shipmentId}
  )`;
}

/** Reached if a shipment in reach, or one of its photos, names it. */
function mentionedAs(kind: MentionKind, column = 'id'): Rule {
  return (row, reach) => {
    const id = sql`${row}.${sql.id(column)}`;
    if (reach.of === 'customer') {
      return sql`(
        select true from mentions mention
        where (mention.org_id, mention.customer_id, mention.kind, mention.id)
          = (${row}.org_id, ${reach.customerId}, ${kind}, ${id})
        limit 1
      )`;
    }
    // `mentions_of` knows these too, but reads all the shipment's photos.
    const naming = COLUMN_THAT_NAMES[kind];
    if (naming) return sql`${id} = ${ofLinkedShipment(naming, reach)}`;
    return sql`${id} = any(array(
      select mention.id from mentions_of(${reach.orgId}, ${reach.shipmentId}) mention where mention.kind = ${kind}
    ))`;
  };
}

const isStepReached: Rule = (row, reach) =>
  sql`${mentionedAs('master', 'master_id')(row, reach)} or ${mentionedAs('step')(row, reach)}`;

/** Whether it is also current is more than SQL can tell: see reports/shown.ts. A link has a PDF of its own. */
const isReportReached: Rule = (row, reach) =>
  reach.of === 'shipment'
    ? sql`false`
    : sql`${isFiled(row, reach)} and ${row}.template_id = (
        select chooser.customer_template_id from organisations chooser where chooser.id = ${reach.orgId}
      )`;

const isPersonReached: Rule = (row, reach) => {
  const hasWorked = mentionedAs('person')(row, reach);
  if (reach.of === 'shipment') return hasWorked;
  return sql`${row}.id = ${reach.viewerId} or ${hasWorked} or (
    select true from report_runs theirs
    where theirs.org_id = ${row}.org_id and theirs.generated_by = ${row}.id and ${isReportReached(sql`theirs`, reach)}
    limit 1
  )`;
};

/** A JSON list, with each element changed like this. */
function mapped(list: Sql, change: (element: Sql) => Sql): Sql {
  return sql`(
    select coalesce(jsonb_agg(${change(sql`element`)} order by place), '[]')
    from jsonb_array_elements(${list}) with ordinality listed (element, place)
  )`;
}

/** A choice's options may name other customers, as a list of consignees does. An answer holds its own text. */
const withoutOptions = (item: Sql): Sql => sql`(${item} - 'options')`;

const stepWithoutOptions = (
  step: Sql,
): Sql => sql`${step} || jsonb_build_object(
  'items', ${mapped(sql`${step} -> 'items'`, withoutOptions)},
  'archivedItems', ${mapped(sql`${step} -> 'archivedItems'`, withoutOptions)}
)`;

const POLICIES: Record<keyof OrgTables, Policy | typeof CLOSED> = {
  organisations: OPEN,
  logos: OPEN,
  members: { rows: isPersonReached, masks: () => ({ email: sql`''` }) },
  customers: {
    rows: (row, reach) => sql`${row}.id = ${reach.customerId}`,
    masks: () => ({ contacts: sql`'{}'::text[]` }),
  },
  sites: { rows: mentionedAs('site') },
  masters: { rows: mentionedAs('master') },
  steps: { rows: isStepReached },
  tagItems: {
    rows: through('step_id', 'steps', isStepReached),
    masks: row => ({ settings: withoutOptions(sql`${row}.settings`) }),
  },
  stepSnapshots: {
    rows: mentionedAs('snapshot'),
    masks: row => ({ steps: mapped(sql`${row}.steps`, stepWithoutOptions) }),
  },
  shipments: {
    rows: isShipmentReached,
    // A hold tells of a claim, which may be against this very reader.
    masks: row => ({
      hold: sql`null::jsonb`,
      revision: sql`${row}.revision - ${row}.hold_revisions`,
    }),
  },
  photos: {
    rows: isFiled,
    // The photo that a retake replaced may have been in another shipment. The start of its id is kept, because it
    // settles the order of photos of the same time.
    masks: row => ({
      replaces: sql`null::uuid`,
      in_place_of: sql`${row}.in_place_of || jsonb_build_object(
        'id', left(${row}.in_place_of ->> 'id', 6) || '00-0000-4000-8000-000000000000'
      )`,
    }),
  },
  photoTags: { rows: through('shipment_id', 'shipments', isShipmentReached) },
  photoTexts: { rows: through('photo_id', 'photos', isFiled) },
  reportRuns: { rows: isReportReached },
  // Empty and not closed, because every device lists templates when it starts, and a 404 would fail its load.
  reportTemplates: EMPTY,
  mentions: { rows: isFiled },
  customerChanges: {
    rows: (row, reach) =>
      reach.of === 'customer'
        ? sql`${row}.customer_id = ${reach.customerId}`
        : sql`false`,
  },

  apiKeys: CLOSED,
  announcedExceptions: CLOSED,
  changes: CLOSED,
  devices: CLOSED,
  deviceWorkers: CLOSED,
  exceptionMails: CLOSED,
  formerFiles: CLOSED,
  history: CLOSED,
  invitations: CLOSED,
  jobNumbers: CLOSED,
  keepingChoices: CLOSED,
  leases: CLOSED,
  linkPdfs: CLOSED,
  links: CLOSED,
  listLayouts: CLOSED,
  mailedCodes: CLOSED,
  newFiles: CLOSED,
  pinEvents: CLOSED,
  photoSizes: CLOSED,
  pins: CLOSED,
  storageChanges: CLOSED,
  unreadPhotos: CLOSED,
  uploadPieces: CLOSED,
  uploads: CLOSED,
  webhookDeliveries: CLOSED,
  webhooks: CLOSED,
};

/** By the table's name in the database. */
export function requirePolicy(table: string): Policy {
  const name = table.replace(/_(.)/g, (_, next: string) => next.toUpperCase());
  const policy = POLICIES[name as keyof OrgTables];
  if (!policy) throw notFound();
  return policy;
}
