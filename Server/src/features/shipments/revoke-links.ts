// Links that Stowshot takes back by itself, with their mails if those still wait. Their shipments must be locked.

import type { UpdateQueryBuilder, UpdateResult } from 'kysely';

import { type HistoryAction, MAIL_REASONS } from '@stowshot/data';

import { anyOf, NOW } from '../../db/rows';
import type { OrgTables } from '../../db/tables';
import type { MemberContext } from '../../http/handler';
import { recordHistory } from '../history/record';

async function revoke(
  context: MemberContext,
  links: UpdateQueryBuilder<OrgTables, 'links', 'links', UpdateResult>,
  action: HistoryAction,
): Promise<void> {
  const revoked = await links
    .set({ revokedAt: NOW, awaitsTemplate: false })
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', NOW)
    .returning(['shipmentId', 'email as subject'])
    .execute();
  await links
    .set({ mailStatus: 'failed', mailReason: MAIL_REASONS.ended })
    .where('mailStatus', '=', 'waiting')
    .execute();
  await recordHistory(
    context,
    revoked.map(link => ({ ...link, action })),
  );
}

/** Those that Mail on Submit made. Unlike after a revocation by hand, a later Submit can mail the same contacts again. */
export async function revokeAutomaticLinks(
  context: MemberContext,
  by: 'id' | 'shipmentId',
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const links = context.db
    .updateTable('links')
    .where(by, '=', anyOf(ids))
    .where('contact', 'is not', null);
  await revoke(context, links, 'automatic_link_revoked');
  await links.set({ contact: null }).execute();
}

export async function revokeEveryLink(
  context: MemberContext,
  shipmentIds: readonly string[],
): Promise<void> {
  if (shipmentIds.length === 0) return;
  await revokeAutomaticLinks(context, 'shipmentId', shipmentIds);
  const links = context.db
    .updateTable('links')
    .where('shipmentId', '=', anyOf(shipmentIds));
  await revoke(context, links, 'link_revoked');
}
