import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { InvitationRow } from '@app/features/users/components/InvitationRow';
import { MemberRow } from '@app/features/users/components/MemberRow';

import type { People } from '../hooks/usePeopleOf';

interface EntryPeopleProps {
  label: string;
  footer: string;
  people: People;
  /** A last row. */
  children?: ReactNode;
}

/** A customer's viewers, or those who are at home at a site. */
export function EntryPeople({
  people: { members, invitations, loading, problem },
  children,
  ...group
}: EntryPeopleProps): ReactElement | null {
  if (members.length + invitations.length === 0 && !children) return null;
  return (
    <Group {...group}>
      {loading && <Row disabled label={i18n.t('Loading…')} />}
      {problem && <Row disabled label={problem.detail} />}
      {members.map(member => (
        <MemberRow key={member.id} member={member} />
      ))}
      {invitations.map(invitation => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {children}
    </Group>
  );
}
