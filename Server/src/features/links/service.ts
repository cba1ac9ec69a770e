import { randomUUID } from 'node:crypto';

import {
  fieldProblem,
  i18n,
  isLinkLive,
  isLinkPaused,
  isMailUnsent,
  ownField,
  ProblemError,
  valueChange,
} from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { addJob, isRunning } from '../../jobs/jobs';
import { ifChanged } from '../history/events';
import { recordHistory } from '../history/record';
import { listStoredReports } from '../reports/queries';
import { lockShipment, requireShipment } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import {
  findLink,
  insertLink,
  markQueued,
  markRevoked,
  type StoredLink,
} from './queries';
import { newSelector } from './tokens';

function mailOf({ orgId, id }: StoredLink): { orgId: string; linkId: string } {
  return { orgId, linkId: id };
}

export function queueMail(db: OrgDatabase, link: StoredLink): Promise<void> {
  return addJob(db, 'mailLink', mailOf(link), { replacesTwin: true });
}

export async function refuseIfPaused(
  db: OrgDatabase,
  link: StoredLink,
): Promise<void> {
  if (
    link.automatic &&
    isLinkPaused(link, await requireShipment(db, link.shipmentId))
  )
    throw new ProblemError('link_paused');
}

/** A sender who names none gets the latest report's template, or else the next one's. */
async function chooseTemplate({
  db,
  input: { shipmentId, templateId },
}: Context<'createLink'>): Promise<
  Pick<StoredLink, 'template' | 'awaitsTemplate'>
> {
  if (templateId === null) return { template: null, awaitsTemplate: false };
  if (templateId === undefined) {
    const latest = await listStoredReports(db, { shipmentId, limit: 1 });
    const template = latest.items[0]?.template ?? null;
    return { template, awaitsTemplate: !template };
  }
  const [template] = await findTemplates(db, [templateId]);
  if (template) return { template, awaitsTemplate: false };
  throw fieldProblem(
    'templateId',
    i18n.t('The report template has been deleted. Send the link with another.'),
    'not_found',
  );
}

/** A link changes nothing of its shipment, so a closed one can have it too. */
export async function createLink(
  context: Context<'createLink'>,
): Promise<StoredLink> {
  const { db, user, input } = context;
  const { id = randomUUID(), shipmentId, email = null } = input;
  const { customerId = null } = await lockShipment(db, shipmentId);
  const { seenCustomerId = customerId } = input;

  const repeated = await findLink(db, id);
  if (repeated) {
    // Its token would show the recipient another shipment than the sender meant.
    if (repeated.shipmentId !== shipmentId) throw new ProblemError('id_taken');
    if (repeated.revokedAt) throw new ProblemError('already_deleted');
    return repeated;
  }

  const link = await insertLink(
    db,
    {
      id,
      shipmentId,
      // A mail can wait on a device while the shipment changes hands. Its recipient must not learn to whom.
      customerId: seenCustomerId === customerId ? customerId : null,
      email,
      message: (email && input.message) || null,
      selector: newSelector(),
      createdBy: user.id,
      ...(await chooseTemplate(context)),
    },
    input.expiresInDays,
  );
  await recordHistory(context, [
    { shipmentId, action: 'link_created', subject: email },
  ]);
  if (email) await queueMail(db, link);
  return link;
}

export async function resendLink(
  context: Context<'resendLink'>,
): Promise<StoredLink> {
  const { db, input } = context;
  const link = await findLink(db, input.id);
  if (!link) throw notFound();
  if (!isLinkLive(link)) throw new ProblemError('link_ended');
  await refuseIfPaused(db, link);
  if (!link.email)
    throw fieldProblem(
      'email',
      i18n.t('This link was made to be copied. Mail a new one.'),
    );
  const { email = link.email } = input;
  if (email !== link.email && !isMailUnsent(link)) {
    throw fieldProblem(
      'email',
      i18n.t(
        'This link may have reached {email} already. Revoke it and mail a new one.',
        { email: link.email },
      ),
    );
  }
  // A job that starts after this waits for the link, which is locked, and reads the new address.
  const isOnItsWay =
    link.mailStatus === 'waiting' &&
    (await isRunning(db, 'mailLink', mailOf(link)));
  if (email !== link.email && isOnItsWay) {
    throw fieldProblem(
      'email',
      i18n.t(
        'The mail to {email} is being sent just now. Try again in a moment.',
        { email: link.email },
      ),
    );
  }

  await recordHistory(
    context,
    ifChanged({
      shipmentId: link.shipmentId,
      action: 'link_readdressed',
      changes: valueChange(ownField('email'), link.email, email),
    }),
  );
  await queueMail(db, link);
  return markQueued(db, link.id, email);
}

export async function revokeLink(
  context: Context<'revokeLink'>,
): Promise<void> {
  const link = await markRevoked(context.db, context.input.id);
  const { shipmentId, email } = link;
  // The mail's job marks it as failed. It is queued again to do so now, since its next retry may be hours away.
  if (link.mailStatus === 'waiting') await queueMail(context.db, link);
  await recordHistory(context, [
    { shipmentId, action: 'link_revoked', subject: email },
  ]);
}
