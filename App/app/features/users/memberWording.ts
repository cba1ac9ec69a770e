import {
  i18n,
  joinWithStops,
  lookUp,
  PROBLEMS,
  type Role,
  type User,
  type Words,
} from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

export const ROLE_NOTICES: Record<Role, (name: string) => string> = {
  admin: name => i18n.t('{name} now has the admin role', { name }),
  operator: name => i18n.t('{name} now has the operator role', { name }),
  viewer: name => i18n.t('{name} now has the viewer role', { name }),
};

const ABOUT_RESTORING: Record<Role, Words> = {
  admin: () =>
    i18n.t(
      'They get the admin role back, and their name returns to their photos.',
    ),
  operator: () =>
    i18n.t(
      'They get the operator role back, and their name returns to their photos.',
    ),
  viewer: () =>
    i18n.t(
      'They get the viewer role back, and their name returns to their photos.',
    ),
};

export function aboutRestoring({ role }: User): string {
  return (
    lookUp(ABOUT_RESTORING, role)?.() ??
    i18n.t('They get their role back, and their name returns to their photos.')
  );
}

export function aboutOnlyAdmin(): string {
  return joinWithStops([
    PROBLEMS.last_admin.message(),
    i18n.t('Make someone else an admin first.'),
  ]);
}

export function steppingDownQuestion(): Question {
  return {
    title: i18n.t('Stop being an admin?'),
    message: i18n.t(
      'You will lose these settings, and only another admin can give them back.',
    ),
    confirmLabel: i18n.t('Change my role'),
    destructive: true,
  };
}

export function removingQuestion({
  displayName: name,
  email,
  pinState,
}: User): Question {
  const paragraphs = [
    email
      ? i18n.t(
          'They are signed out at once. Their photos stay, under “Former user”. You can restore them later.',
        )
      : i18n.t(
          'Their photos stay, under “Former user”. To keep their name on them, set a last day instead.',
        ),
    pinState !== 'none' &&
      i18n.t(
        'Their PIN stops working on each shared device at its next contact, and their unsent work stays there for an admin to send or save.',
      ),
  ];
  return {
    title: i18n.t(
      { id: 'Remove {name}? [a person]', message: 'Remove {name}?' },
      { name },
    ),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: i18n.t({ id: 'Remove [a person]', message: 'Remove' }),
    destructive: true,
  };
}
