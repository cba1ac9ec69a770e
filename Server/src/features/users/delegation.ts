import { hasRole, i18n, ProblemError } from '@stowshot/data';

import type { Member, MemberContext } from '../../http/handler';
import { findColleague } from './queries';

/** Whose work a request is: its sender's, or that of a present or former colleague whom an admin names. */
export async function requireAuthor(
  { db, user }: MemberContext,
  authorId = user.id,
): Promise<Member> {
  if (authorId === user.id) return user;
  const sender = user.sentBy ?? user;
  if (authorId === sender.id) return sender;
  if (!hasRole(sender, 'admin')) throw new ProblemError('forbidden');
  const author = await findColleague(db, authorId);
  if (!author)
    throw new ProblemError('not_found', {
      detail: i18n.t('There is no such colleague'),
    });
  return { ...author, orgId: sender.orgId, role: sender.role, sentBy: sender };
}
