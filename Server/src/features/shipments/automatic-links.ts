import { MAIL_REASONS } from '@stowshot/data';

import { anyOf, NOW } from '../../db/rows';
import type { MemberContext } from '../../http/handler';
import { recordHistory } from '../history/record';

/**
 * Takes back links that Mail on Submit made, and their mails if those still wait. Their shipments must be locked.
 * Unlike after a revocation by hand, a later Submit can mail the same contacts again.
 */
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
  const revoked = await links
    .set({ revokedAt: NOW })
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', NOW)
    .returning(['shipmentId', 'email as subject'])
    .execute();
  await links
    .set({ mailStatus: 'failed', mailReason: MAIL_REASONS.ended })
    .where('mailStatus', '=', 'waiting')
    .execute();
  await links.set({ contact: null }).execute();
  await recordHistory(
    context,
    revoked.map(link => ({ ...link, action: 'automatic_link_revoked' })),
  );
}
