import { type ReactElement, useState } from 'react';

import { i18n, type User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

import { MemberRow } from './MemberRow';

const ROWS_AT_FIRST = 25;
const MORE_ROWS = 100;

interface MemberGroupProps {
  label: string;
  footer?: string;
  members: User[];
  onlyAdminId?: string;
  offersPins?: boolean;
}

/** A long group starts short, so that those below it stay within reach. */
export function MemberGroup({
  members,
  onlyAdminId,
  offersPins,
  ...group
}: MemberGroupProps): ReactElement | null {
  const [most, setMost] = useState(ROWS_AT_FIRST);
  if (members.length === 0) return null;
  return (
    <Group {...group}>
      {members.slice(0, most).map(member => (
        <MemberRow
          key={member.id}
          member={member}
          onlyAdmin={member.id === onlyAdminId}
          offersPin={offersPins}
        />
      ))}
      {members.length > most && (
        <Row
          kind="action"
          label={i18n.t('Show more')}
          value={i18n.number(members.length - most)}
          onPress={() => setMost(most + MORE_ROWS)}
        />
      )}
    </Group>
  );
}
