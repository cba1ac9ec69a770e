import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import {
  useHasRole,
  useHasUploads,
  useIsShared,
  useOutboxCounts,
  useUser,
} from '@app/data';
import { roleWords } from '@app/features/accounts/roles';
import { MissingLanguageBanner } from '@app/features/language/MissingLanguageBanner';
import { WorkerLanguageRow } from '@app/features/language/WorkerLanguageRow';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';
import { describeOutbox } from '@app/features/uploads/describe';
import { useLeftByOthers } from '@app/features/uploads/hooks/useLeftByOthers';
import { DeviceGroup } from '@app/features/whoIsWorking/components/DeviceGroup';
import { WorkerBar } from '@app/features/whoIsWorking/components/WorkerBar';

import {
  Administration,
  type AdminPageName,
  type PageLink,
} from './Administration';
import { SignOutRow } from './SignOutRow';

export type SettingsPageName =
  'Profile' | 'Password' | 'ChangePin' | AdminPageName;

export function SettingsList({
  current,
}: {
  /** The page that is open beside the list. */
  current?: SettingsPageName;
}): ReactElement | null {
  const navigation = useNavigation();
  const user = useUser();
  const outbox = useOutboxCounts();
  const left = useLeftByOthers();
  const isAdmin = useHasRole('admin');
  const hasUploads = useHasUploads();
  const isShared = useIsShared();
  if (!user) return null;

  function open(name: SettingsPageName): void {
    if (!current) navigation.navigate(name);
    else if (name !== current)
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name }],
        }),
      );
  }
  const linkTo = (name: SettingsPageName): PageLink => ({
    selected: name === current,
    onPress: () => open(name),
  });

  return (
    <Screen
      title={i18n.t('Settings')}
      width="wide"
      back={false}
      aboveTitle={<WorkerBar />}
      actions={hasUploads && <UploadsButton />}
    >
      <MissingLanguageBanner inset />
      {!isShared && (
        <Group>
          <Row
            leading={<Avatar name={user.displayName} />}
            label={i18n.t('Profile')}
            detail={`${user.displayName} · ${roleWords(user.role).label}`}
            {...linkTo('Profile')}
          />
        </Group>
      )}
      <Group>
        {/* An admin who visits a shared device has given a password, and may have no PIN. */}
        {!(isShared && isAdmin) && (
          <Row
            leading={<IconTile name="key-outline" />}
            label={isShared ? i18n.t('Change PIN') : i18n.t('Change password')}
            {...(isShared ? linkTo('ChangePin') : linkTo('Password'))}
          />
        )}
        {isShared && !isAdmin && <WorkerLanguageRow workerId={user.id} />}
        {hasUploads && (
          <Row
            leading={<IconTile name="cloud-upload-outline" />}
            label={i18n.t({
              id: 'Uploads [the screen of waiting work]',
              message: 'Uploads',
            })}
            value={
              outbox.total > 0
                ? describeOutbox(outbox)
                : (left?.words ?? i18n.t('All uploaded'))
            }
            onPress={() => navigation.navigate('Uploads')}
          />
        )}
      </Group>
      {isAdmin && !isShared && <Administration linkTo={linkTo} />}
      <Group>
        <Row
          disabled
          leading={<IconTile name="ruler-square" color="border" />}
          label={i18n.t('AR measuring')}
          value={i18n.t('Coming later')}
        />
        <Row
          disabled
          leading={<IconTile name="image-search-outline" color="border" />}
          label={i18n.t('Defect recognition')}
          value={i18n.t('Coming later')}
        />
      </Group>
      {isShared ? (
        <DeviceGroup />
      ) : (
        <Group>
          <SignOutRow />
        </Group>
      )}
    </Screen>
  );
}
