import { sql } from 'kysely';

import { type HistoryAction, NUMBER_FIELDS } from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { type Entry, shipmentsIn, type Traces } from './traces';

/** Their subject is the name of a step or a template, or the reference. Any other action loses its subject. */
const KEEP_SUBJECT: HistoryAction[] = [
  'shipment_deleted',
  'photo_added',
  'photo_added_late',
  'photo_retaken',
  'photo_deleted',
  'tags_changed',
  'damage_marked',
  'damage_reworded',
  'damage_changed',
  'damage_cleared',
  'drawing_changed',
  'drawing_cleared',
  'report_generated',
];

const WITHOUT_VALUES = {
  changes: '[]',
  sha256: null,
  replaced: null,
  searchText: null,
};

const NUMBER_NAMES: string[] = Object.values(NUMBER_FIELDS);

export const valuesIn = (changes: Entry['changes']): string[] =>
  changes.flatMap(({ from, to }) => [from ?? [], to ?? []].flat());

function update(db: OrgDatabase, entries: readonly Entry[]) {
  return db
    .updateTable('history')
    .where('shipmentId', '=', anyOf(shipmentsIn(entries)))
    .where('id', '=', anyOf(entries.map(({ id }) => id)));
}

/** A photo's tag may have filled in a number of the shipment that it was in. One that still stands is that shipment's own. */
async function dropFilledNumbers(
  db: OrgDatabase,
  { quotes, neighbours }: Traces,
): Promise<void> {
  const tagged = new Set(quotes.flatMap(({ changes }) => valuesIn(changes)));
  const entries = await db
    .selectFrom('history')
    .select(['id', 'shipmentId', 'changes'])
    .where('shipmentId', '=', anyOf(shipmentsIn(quotes)))
    .where('action', 'in', [
      'numbers_filled',
      'numbers_followed',
      'shipment_edited',
    ])
    .execute();
  for (const { id, shipmentId, changes } of entries) {
    const shipment = neighbours.find(each => each.id === shipmentId);
    const own = [
      ...Object.values(NUMBER_FIELDS).map(field => shipment?.[field]),
      ...(shipment?.taggedNumbers ?? []),
    ];
    const kept = changes.filter(
      change =>
        !NUMBER_NAMES.includes(change.field) ||
        valuesIn([change]).every(
          value => !tagged.has(value) || own.includes(value),
        ),
    );
    if (kept.length < changes.length)
      await db
        .updateTable('history')
        .set({ changes: JSON.stringify(kept) })
        .where(eb => eb.and({ shipmentId, id }))
        .execute();
  }
}

/** Who did what and when stays. The values go, here and wherever another shipment's history quotes them. */
export async function blankHistory(
  db: OrgDatabase,
  traces: Traces,
): Promise<void> {
  const allowRewriting = (state: 'on' | 'off'): Promise<unknown> =>
    sql`select set_config('stowshot.erasing', ${state}, true)`.execute(db);

  await allowRewriting('on');
  // Not by `traces.entries`: a link may have been revoked since, which takes no lock on the shipment.
  await db
    .updateTable('history')
    .set({
      ...WITHOUT_VALUES,
      subject: sql`case when action = any(${KEEP_SUBJECT}) then subject end`,
    })
    .where('shipmentId', '=', traces.shipmentId)
    .execute();
  await update(db, traces.quotes).set(WITHOUT_VALUES).execute();
  await update(db, traces.namings).set({ subject: null }).execute();
  await dropFilledNumbers(db, traces);
  await allowRewriting('off');
}
