import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type Role, ROLES, type User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { roleWords } from '@app/features/accounts/roles';

interface RoleChoiceProps {
  value: User['role'];
  onChange: (role: Role) => void;
  /** Why no other role can be chosen. */
  lockedBecause?: string;
}

export function RoleChoice({
  value,
  onChange,
  lockedBecause,
}: RoleChoiceProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={i18n.t('Role')}>
      <Group label={i18n.t('Role')} footer={lockedBecause}>
        {ROLES.map(role => (
          <ChoiceRow
            key={role}
            label={roleWords(role).label}
            detail={roleWords(role).detail}
            selected={role === value}
            disabled={role !== value && !!lockedBecause}
            onPress={() => role !== value && onChange(role)}
          />
        ))}
      </Group>
    </View>
  );
}
