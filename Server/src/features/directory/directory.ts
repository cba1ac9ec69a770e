// Customers and sites are kept alike, and differ only in their fields.
import { randomUUID } from 'node:crypto';

import {
  type Customer,
  customerSchema,
  i18n,
  namedChoiceRefusal,
  type Place,
  ProblemError,
  refuseIf,
  type Site,
  siteSchema,
  type Words,
} from '@stowshot/data';

import { anyOf, notFound, NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import { lockOrganisation } from '../organisations/queries';
import { signEdit } from '../users/authors';

const FOREIGN_KEY_VIOLATION = '23503';

export interface Directory<Entry extends Customer | Site> {
  /** Archived ones included, by name. */
  all: (db: OrgDatabase) => Promise<Entry[]>;
  find: (db: OrgDatabase, ids: readonly string[]) => Promise<Entry[]>;
  require: (db: OrgDatabase, id: string) => Promise<Entry>;
  add: (
    db: OrgDatabase,
    fields: Partial<Entry> & { name: string },
  ) => Promise<Entry>;
  change: (
    context: MemberContext,
    changes: Partial<Entry> & { id: string },
    was: Partial<Entry> | undefined,
  ) => Promise<Entry>;
  remove: (db: OrgDatabase, id: string) => Promise<void>;
}

/** A shared device that has ended, or whose code was never scanned, does not count as a use of its site. */
async function releaseEndedDevices(
  db: OrgDatabase,
  siteId: string,
): Promise<void> {
  await db
    .updateTable('devices')
    .set({ siteId: null })
    .where('siteId', '=', siteId)
    .where(eb =>
      eb.or([
        eb('status', 'in', ['signed_out', 'revoked']),
        eb('status', '=', 'waiting').and('codeExpiresAt', '<=', NOW),
      ]),
    )
    .execute();
}

function directoryOf<Entry extends Customer | Site>(
  table: 'customers' | 'sites',
  columns: (keyof Customer | keyof Site)[],
  inInvitations: keyof Place,
  inUse: Words,
): Directory<Entry> {
  const select = (db: OrgDatabase) =>
    db
      .selectFrom(table)
      .select(columns)
      .orderBy('name')
      .orderBy('id')
      .$castTo<Entry>();
  const all = (db: OrgDatabase): Promise<Entry[]> => select(db).execute();
  const find = (db: OrgDatabase, ids: readonly string[]): Promise<Entry[]> =>
    select(db).where('id', '=', anyOf(ids)).execute();

  async function require(db: OrgDatabase, id: string): Promise<Entry> {
    const [entry] = await find(db, [id]);
    if (!entry) throw notFound();
    return entry;
  }

  return {
    all,
    find,
    require,

    async add(db, fields) {
      const { id = randomUUID(), archived = false } = fields;
      // Without the lock, two admins could each add the same name.
      await lockOrganisation(db);
      const entries = await all(db);
      if (!entries.some(entry => entry.id === id)) {
        const entry = { ...fields, id, archived };
        refuseIf(namedChoiceRefusal(table, entry, entries));
        await db.insertInto(table).values(entry).execute();
      }
      return require(db, id);
    },

    async change(context, changes, was) {
      const { db } = context;
      await lockOrganisation(db);
      const before = await require(db, changes.id);
      const signed = await db
        .selectFrom(table)
        .select('authors')
        .where('id', '=', before.id)
        .executeTakeFirstOrThrow();
      const authors = await signEdit(
        context,
        { ...before, ...signed },
        { ...changes, was },
      );
      const entry = { ...before, ...changes };
      refuseIf(namedChoiceRefusal(table, entry, await all(db)));
      await db
        .updateTable(table)
        .set({ ...changes, authors })
        .where('id', '=', entry.id)
        .execute();
      return entry;
    },

    async remove(db, id) {
      await lockOrganisation(db);
      await require(db, id);
      // An invitation that has ended does not count as a use.
      await db
        .updateTable('invitations')
        .set(inInvitations, null)
        .where(inInvitations, '=', id)
        .where('status', '!=', 'open')
        .execute();
      if (table === 'sites') await releaseEndedDevices(db, id);
      await db
        .deleteFrom(table)
        .where('id', '=', id)
        .execute()
        .catch((error: Error & { code?: string; table?: string }) => {
          if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
          const detail =
            error.table === 'devices'
              ? i18n.t(
                  'This site has shared devices. Give them another site first, or archive it.',
                )
              : inUse();
          throw new ProblemError('in_use', { detail });
        });
    },
  };
}

export const customers = directoryOf<Customer>(
  'customers',
  customerSchema.keyof().options,
  'customerId',
  () =>
    i18n.t(
      'This customer has shipments or viewers, so it can only be archived',
    ),
);

export const sites = directoryOf<Site>(
  'sites',
  siteSchema.keyof().options,
  'homeSiteId',
  () => i18n.t('This site has shipments or people, so it can only be archived'),
);
