import { randomUUID } from 'node:crypto';

import {
  copyOfSteps,
  type Master,
  masterRefusal,
  type ParsedInput,
  refuseIf,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { lockOrganisation } from '../organisations/queries';
import { allMasters, insertMaster, requireMaster, saveMaster } from './queries';
import { insertStep, replaceItems } from './step-queries';

export async function createMaster(
  db: OrgDatabase,
  { id = randomUUID(), name, readyMade }: ParsedInput<'createMaster'>,
): Promise<Master> {
  await lockOrganisation(db);
  const masters = await allMasters(db);
  const stored = masters.find(master => master.id === id);
  if (stored) return stored;
  refuseIf(masterRefusal({ id, name, archived: false }, masters));

  const master = await insertMaster(db, { id, name });
  const steps = readyMade ? copyOfSteps(readyMade, randomUUID) : [];
  for (const [position, { items, ...fields }] of steps.entries()) {
    const stepId = randomUUID();
    await insertStep(db, { ...fields, id: stepId, masterId: id, position });
    await replaceItems(db, stepId, items);
  }
  return master;
}

export async function updateMaster(
  db: OrgDatabase,
  changes: ParsedInput<'updateMaster'>,
): Promise<Master> {
  // Without the lock, two admins could each archive one of the last two masters.
  await lockOrganisation(db);
  const master = { ...(await requireMaster(db, changes.id)), ...changes };
  refuseIf(masterRefusal(master, await allMasters(db)));
  await saveMaster(db, master);
  return master;
}
