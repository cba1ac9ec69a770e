// From a request's file to its rows, as they are understood.
import { setImmediate } from 'node:timers/promises';

import {
  dayInZone,
  i18n,
  likeliestTable,
  LIMITS,
  type ListChoices,
  type ListRow,
  listTagsOf,
  type Office,
  type OpenList,
  openList,
  ProblemError,
  startingSiteId,
  type Step,
  type Table,
  tooManyRows,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import type { ListBody } from '../../http/list-body';
import { awaitedBy } from '../../jobs/turns';
import { readWorkbook } from '../../workbooks/read-workbook';
import { customers, sites } from '../directory/directory';
import { allMasters, requireMaster } from '../masters/queries';
import { allSteps } from '../masters/step-queries';
import { currentOrganisation } from '../organisations/queries';
import { parseText } from './parse-text';
import { recentLayouts } from './queries';

export type OfficeWithSteps = Office & { steps: Step[] };
export type ReadList = OpenList & { rows: ListRow[] };

const TURN_MS = 10;

/** Like `map`, but other requests are served in between. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - since < TURN_MS) continue;
    await setImmediate();
    since = performance.now();
  }
  return results;
}

export async function loadOffice(
  { db, user }: MemberContext,
  masterId: string | undefined,
): Promise<OfficeWithSteps> {
  const { timeZone } = await currentOrganisation(db);
  const everySite = await sites.all(db);
  const steps = await allSteps(db);
  return {
    timeZone,
    today: dayInZone(new Date().toISOString(), timeZone),
    customers: await customers.all(db),
    sites: everySite,
    masters: await allMasters(db),
    steps,
    tags: listTagsOf(steps),
    layouts: await recentLayouts(db),
    masterId: (await requireMaster(db, masterId)).id,
    siteId: startingSiteId(user, everySite),
  };
}

export async function loadTable(
  { user, signal }: MemberContext & { signal: AbortSignal },
  body: ListBody & { sheet?: string },
  office: Office,
): Promise<Table> {
  if ('csv' in body)
    return { rows: parseText(body.csv, office), sheet: null, sheets: [] };
  const file = Buffer.from(body.workbook, 'base64');
  return readWorkbook(awaitedBy(user.orgId, signal), file, sheets => {
    if (body.sheet === undefined) return likeliestTable(sheets, office);
    const named = sheets.find(({ name }) => name === body.sheet);
    if (named) return named;
    throw new ProblemError('invalid', {
      detail: i18n.t('This workbook has no sheet of that name'),
    });
  });
}

export async function readList(
  table: Table,
  office: Office,
  choices: ListChoices,
): Promise<ReadList> {
  const list = openList(table, office, choices);
  const rows = await mapInTurns(list.body, list.read);
  if (rows.filter(row => !row.isNote).length > LIMITS.importRows)
    throw tooManyRows();
  return { ...list, rows };
}
