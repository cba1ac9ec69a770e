import { i18n, type User } from '@stowshot/data';

import { type Question, useConfirm } from '@app/components/Confirm';
import { allPages, useBackend, useUser } from '@app/data';

/**
 * Asks before a member is removed or given another role, and names the invitations that an admin would lose by it.
 * Without a question, it asks only if there are any.
 */
export function useAdminQuestion(
  member: User,
): (question?: Question) => Promise<boolean> {
  const backend = useBackend();
  const confirm = useConfirm();
  const isMe = useUser()?.id === member.id;

  async function invitedAddresses(): Promise<string[]> {
    if (member.role !== 'admin') return [];
    // Fetched afresh, since the change feed does not tell of invitations.
    const open = await allPages(page => backend.call('listInvitations', page));
    return open
      .filter(({ invitedBy }) => invitedBy === member.id)
      .map(({ email }) => email);
  }

  return async question => {
    const addresses = (await invitedAddresses()).join('\n');
    if (!addresses) return !question || confirm(question);
    const warning = isMe
      ? i18n.t(
          'This withdraws the invitations that you sent to:\n{addresses}\n\nTo keep one, first have another admin choose Send again on it.',
          { addresses },
        )
      : i18n.t(
          'This withdraws the invitations that they sent to:\n{addresses}\n\nTo keep one, first choose Send again on it.',
          { addresses },
        );
    return confirm({
      title: i18n.t('Change the role of {name}?', { name: member.displayName }),
      confirmLabel: i18n.t('Change role'),
      destructive: true,
      ...question,
      message: question ? `${question.message}\n\n${warning}` : warning,
    });
  };
}
