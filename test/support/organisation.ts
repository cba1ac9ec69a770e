import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { type Problem, ProblemError } from '@stowshot/data';

import { type Team, teamAt } from '../../dev/demo/accounts';
import { enrolInvited, enrolTeam, type Site } from '../../dev/demo/enrol-team';

export type TestOrganisation = Awaited<ReturnType<typeof createOrganisation>>;

export function plainPicture(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** The problem with which a call is refused. Fails if the call succeeds. */
export async function refusalOf(call: Promise<unknown>): Promise<Problem> {
  const outcome = await call.catch(error => error);
  if (outcome instanceof ProblemError) return outcome.problem;
  throw new Error('The call was not refused', { cause: outcome });
}

/** A new organisation with the stuffing master and a member in each role, each of whom has `call`. */
export async function createOrganisation(
  site: Site,
  timeZone = 'UTC',
  logins?: Team,
) {
  const accounts = logins ?? teamAt(`${randomUUID()}.test`);
  const team = await enrolTeam(site, accounts, timeZone, { isNew: !logins });
  const { items: steps } = await team.admin.call('listSteps', {});
  const stepId = (name: string) => steps.find(step => step.name === name)!.id;
  const itemId = (label: string) =>
    steps.flatMap(step => step.items).find(item => item.label === label)!.id;
  const edits = (tags: Record<string, string>) =>
    Object.entries(tags).map(([label, value]) => ({
      tagItemId: itemId(label),
      value,
    }));

  /** Sends a small photo. Steps go by name and tags by label; other fields are sent as given. */
  async function upload(shipment: { id: string }, options = {}) {
    const { by, step, tags, bytes, ...fields } = {
      by: team.operator,
      step: 'Loading',
      tags: {},
      bytes: await plainPicture().jpeg().toBuffer(),
      ...options,
    };
    return by.call('uploadPhoto', {
      shipmentId: shipment.id,
      stepId: stepId(step),
      takenAt: new Date().toISOString(),
      tags: typeof tags === 'string' ? tags : JSON.stringify(edits(tags)),
      image: new Blob([bytes]),
      ...fields,
    });
  }

  const draft = (fields = {}) =>
    team.operator.call('createShipment', { reference: 'R1', ...fields });

  return {
    ...team,
    id: steps[0]!.orgId,
    steps,
    stepId,
    itemId,
    upload,
    draft,
    tag: (photo: { id: string }, tags: Record<string, string>) =>
      team.operator.call('updateTags', { id: photo.id, tags: edits(tags) }),
    /** A new viewer who sees only this customer's shipments. */
    customersViewer: (customer: { id: string }) =>
      enrolInvited(
        site,
        team.admin,
        {
          ...teamAt(`${randomUUID()}.test`).viewer,
          displayName: 'Cleo Consignee',
        },
        { role: 'viewer', customerId: customer.id },
        { isNew: true },
      ),
    /** A draft with all that Submit requires. */
    async completeDraft() {
      const { id } = await draft();
      const doors = await upload(
        { id },
        {
          step: 'Container doors',
          tags: { 'Container number': 'CSQU3054383' },
        },
      );
      const seal = await upload(
        { id },
        { step: 'Seal', tags: { 'Seal number': 'SL1234' } },
      );
      return { id, doors, seal };
    },
  };
}
