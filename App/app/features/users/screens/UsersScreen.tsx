import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOnline, useOutage } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { MemberGroups } from '../components/MemberGroups';
import { useMembership } from '../hooks/useMembership';

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const online = useOnline();
  const outage = useOutage();
  const onDesk = useWidthClass() === 'desk';
  const { loading, problem, refresh, ...lists } = useMembership();
  const [query, setQuery] = useState('');

  return (
    <SettingsPage screen="Users">
      <Screen
        title={i18n.t('Users')}
        back={!onDesk}
        onRefresh={refresh}
        search={{
          label: i18n.t('Search users'),
          placeholder: i18n.t('Name, e-mail or role'),
          value: query,
          onChange: setQuery,
        }}
        actions={
          <Button
            label={i18n.t('Invite')}
            icon="account-plus-outline"
            disabled={!online}
            onPress={() => navigation.navigate('InviteUser')}
          />
        }
      >
        <FetchState
          loading={loading}
          problem={problem}
          refresh={refresh}
          outage={problem && outage}
          duringOutage={i18n.t(
            'Users can be managed once the server can be reached.',
          )}
        >
          <OfflineNote />
          <MemberGroups {...lists} query={query} />
        </FetchState>
      </Screen>
    </SettingsPage>
  );
}
