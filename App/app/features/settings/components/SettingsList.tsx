import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import {
  useCustomers,
  useHasRole,
  useHasUploads,
  useIsShared,
  useMastersInUse,
  useMasterSteps,
  useOrganisation,
  useOutboxCounts,
  useRecordsLoaded,
  useSites,
  useTemplates,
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

import { describeYears } from '../describeKeeping';
import { SignOutRow } from './SignOutRow';

export type SettingsPageName =
  | 'Profile'
  | 'Password'
  | 'ChangePin'
  | 'OrganisationSettings'
  | 'Master'
  | 'QrSplit'
  | 'Templates'
  | 'Users'
  | 'SharedDevices'
  | 'OtherSystems'
  | 'Customers'
  | 'Sites'
  | 'Keeping'
  | 'DeletedShipments';

export function SettingsList({
  current,
}: {
  /** The page that is open beside the list. */
  current?: SettingsPageName;
}): ReactElement | null {
  const navigation = useNavigation();
  const user = useUser();
  const organisation = useOrganisation();
  const loaded = useRecordsLoaded();
  const masters = useMastersInUse();
  const steps = useMasterSteps();
  const masterSize =
    masters.length > 1
      ? i18n.t('{count, plural, one {# master} other {# masters}}', {
          count: masters.length,
        })
      : i18n.t('{count, plural, one {# step} other {# steps}}', {
          count: steps.length,
        });
  const templates = useTemplates();
  const customers = useCustomers().filter(({ archived }) => !archived);
  const sites = useSites().filter(({ archived }) => !archived);
  function sizeOf({ length }: unknown[]): string {
    if (!loaded) return '';
    return length > 0 ? i18n.number(length) : i18n.t('None');
  }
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
  const linkTo = (
    name: SettingsPageName,
  ): { selected: boolean; onPress: () => void } => ({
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
      {isAdmin && !isShared && (
        <Group label={i18n.t('Administration')}>
          <Row
            leading={<IconTile name="domain" />}
            label={i18n.t('Organisation')}
            detail={organisation?.name}
            {...linkTo('OrganisationSettings')}
          />
          <Row
            leading={<IconTile name="format-list-checks" />}
            label={i18n.t('Step/Tag Master')}
            value={loaded ? masterSize : ''}
            {...linkTo('Master')}
          />
          <Row
            leading={<IconTile name="qrcode" />}
            label={i18n.t('QR split length')}
            value={organisation?.qrSplitLength.toString()}
            {...linkTo('QrSplit')}
          />
          <Row
            leading={<IconTile name="file-document-outline" />}
            label={i18n.t('Report templates')}
            value={sizeOf(templates)}
            {...linkTo('Templates')}
          />
          <Row
            leading={<IconTile name="account-multiple-outline" />}
            label={i18n.t('Users')}
            {...linkTo('Users')}
          />
          <Row
            leading={<IconTile name="cellphone" />}
            label={i18n.t('Shared devices')}
            {...linkTo('SharedDevices')}
          />
          <Row
            leading={<IconTile name="briefcase-outline" />}
            label={i18n.t('Customers')}
            value={sizeOf(customers)}
            {...linkTo('Customers')}
          />
          <Row
            leading={<IconTile name="warehouse" />}
            label={i18n.t('Sites')}
            value={sizeOf(sites)}
            {...linkTo('Sites')}
          />
          <Row
            leading={<IconTile name="power-plug-outline" />}
            label={i18n.t('Other systems')}
            {...linkTo('OtherSystems')}
          />
          <Row
            leading={<IconTile name="database-outline" />}
            label={i18n.t('Keeping data')}
            value={organisation ? describeYears(organisation.keepYears) : ''}
            {...linkTo('Keeping')}
          />
          <Row
            leading={<IconTile name="trash-can-outline" />}
            label={i18n.t('Deleted shipments')}
            {...linkTo('DeletedShipments')}
          />
        </Group>
      )}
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
