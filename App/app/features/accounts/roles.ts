import { lookUp, type Role, spellOut, type User } from '@stowshot/data';

interface RoleWords {
  label: string;
  detail: string;
  /** Greets someone who is invited to the role. */
  welcome: string;
}

const ROLE_WORDS: Record<Role, RoleWords> = {
  admin: {
    label: 'Admin',
    detail: 'Does everything, and manages steps, templates and users',
    welcome:
      'You are invited as an admin, to manage steps, templates and users.',
  },
  operator: {
    label: 'Operator',
    detail: 'Photographs, tags and submits shipments, and generates reports',
    welcome: 'You are invited as an operator, to photograph and tag shipments.',
  },
  viewer: {
    label: 'Viewer',
    detail: 'Searches photos and downloads reports, but changes nothing',
    welcome:
      'You are invited as a viewer, to search photos and download reports.',
  },
};

export function roleWords(role: User['role']): RoleWords {
  const advice = 'Update Stowshot to do all that this role allows';
  return (
    lookUp(ROLE_WORDS, role) ?? {
      label: spellOut(role),
      detail: advice,
      welcome: advice,
    }
  );
}
