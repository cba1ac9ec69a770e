import { i18n, lookUp, type Role, spellOut, type User } from '@stowshot/data';

interface RoleWords {
  label: string;
  detail: string;
  /** Greets someone who is invited to the role. */
  welcome: string;
}

const ROLE_WORDS: Record<Role, () => RoleWords> = {
  admin: () => ({
    label: i18n.t('Admin'),
    detail: i18n.t('Does everything, and manages steps, templates and users'),
    welcome: i18n.t(
      'You are invited as an admin, to manage steps, templates and users.',
    ),
  }),
  operator: () => ({
    label: i18n.t('Operator'),
    detail: i18n.t(
      'Photographs, tags and submits shipments, and generates reports',
    ),
    welcome: i18n.t(
      'You are invited as an operator, to photograph and tag shipments.',
    ),
  }),
  viewer: () => ({
    label: i18n.t('Viewer'),
    detail: i18n.t(
      'Searches photos and downloads reports, but changes nothing',
    ),
    welcome: i18n.t(
      'You are invited as a viewer, to search photos and download reports.',
    ),
  }),
};

export function roleWords(role: User['role']): RoleWords {
  const known = lookUp(ROLE_WORDS, role);
  if (known) return known();
  const advice = i18n.t('Update Stowshot to do all that this role allows');
  return { label: spellOut(role), detail: advice, welcome: advice };
}
