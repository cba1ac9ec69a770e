import { type ReactElement, useState } from 'react';

import { type DeviceCode, i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/Screen';
import { Sheet } from '@app/components/Sheet';
import { useOnline, useOutage } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { AddPeopleRow } from '@app/features/users/components/AddPeopleRow';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { DeviceRow } from '../components/DeviceRow';
import { DeviceSheet } from '../components/DeviceSheet';
import { Enrolment } from '../components/Enrolment';
import { useDevices } from '../hooks/useDevices';

const PAUSE_MS = 15_000;

export function SharedDevicesScreen({
  navigation,
}: ScreenProps<'SharedDevices'>): ReactElement {
  const online = useOnline();
  const outage = useOutage();
  const onDesk = useWidthClass() === 'desk';
  const { data, loading, problem, refresh } = useDevices(PAUSE_MS);
  const [openId, setOpenId] = useState<string>();
  const [code, setCode] = useState<DeviceCode>();
  const devices = data?.items ?? [];
  const present = devices.filter(({ endedAt }) => !endedAt);
  const ended = devices.filter(({ endedAt }) => endedAt);
  const open = present.find(({ id }) => id === openId);
  const hideCode = (): void => setCode(undefined);
  const add = {
    icon: 'plus',
    onPress: () => navigation.navigate('NewDevice'),
  } as const;

  const none = (
    <FetchState
      loading={loading}
      problem={problem}
      refresh={refresh}
      outage={outage}
      duringOutage={i18n.t(
        'Shared devices can be managed once the server can be reached.',
      )}
    >
      <EmptyState
        icon="cellphone"
        title={i18n.t('No shared devices yet')}
        message={i18n.t(
          'On a shared handheld, people tap their name and give a PIN, so each photo names who took it. They need no e-mail address.',
        )}
        action={{ ...add, label: i18n.t('Add a device') }}
      >
        <Button
          kind="plain"
          label={i18n.t('Add people without e-mail')}
          onPress={() => navigation.navigate('AddPeople')}
        />
      </EmptyState>
    </FetchState>
  );
  const lists = (
    <>
      <OfflineNote />
      {present.length > 0 && (
        <Group
          label={i18n.t('{count, plural, one {# device} other {# devices}}', {
            count: present.length,
          })}
        >
          {present.map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              onPress={online ? () => setOpenId(device.id) : undefined}
            />
          ))}
        </Group>
      )}
      <Group
        footer={i18n.t(
          'Everyone who has a PIN can work on every shared device. In Users, you can also give one to a colleague who has e-mail.',
        )}
      >
        <AddPeopleRow />
      </Group>
      {ended.length > 0 && (
        <Group
          label={i18n.t('No longer shared')}
          footer={i18n.t(
            'Unsent work stays on such a device until an admin signs in there to send or save it.',
          )}
        >
          {ended.map(device => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </Group>
      )}
    </>
  );

  return (
    <SettingsPage screen="SharedDevices">
      <Screen
        title={i18n.t('Shared devices')}
        back={!onDesk}
        onRefresh={refresh}
        actions={
          devices.length > 0 && (
            <Button
              {...add}
              label={i18n.t('Add')}
              accessibilityLabel={i18n.t('Add a device')}
              disabled={!online}
            />
          )
        }
      >
        {devices.length > 0 ? lists : none}
        {open && (
          <DeviceSheet
            device={open}
            onCode={setCode}
            onClose={() => setOpenId(undefined)}
          />
        )}
        {code && (
          <Sheet visible title={code.device.name} onClose={hideCode}>
            <Enrolment code={code} onRenewed={setCode} onDone={hideCode} />
          </Sheet>
        )}
      </Screen>
    </SettingsPage>
  );
}
