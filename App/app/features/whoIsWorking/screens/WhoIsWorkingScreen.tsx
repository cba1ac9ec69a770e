import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deburr, sortBy } from 'es-toolkit';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import {
  EmptyState,
  LoadingState,
  OutageState,
} from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { selectEveryonesWork, useOutage } from '@app/data';
import { DeviceLanguageButton } from '@app/features/language/DeviceLanguageButton';
import { MissingLanguageBanner } from '@app/features/language/MissingLanguageBanner';
import { HeldPhotosWarning } from '@app/features/uploads/components/HeldPhotosWarning';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import { WaitingWorkBanners } from '@app/features/uploads/components/WaitingWorkBanners';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';
import { space } from '@app/theme';

import { UnknownDeviceBanner } from '../components/UnknownDeviceBanner';
import { WorkerTile } from '../components/WorkerTile';

/** More names than fit on a phone's screen get a search box. */
const MOST_WITHOUT_SEARCH = 8;
const TILE_WIDTHS = { phone: '100%', tablet: '50%', desk: '33.3%' } as const;

/** A handheld's keyboard may lack the accents of a name. */
const plain = (text: string): string => deburr(text).toLowerCase().trim();

/** What a locked shared device shows: everyone who may work, the latest to have used it first. */
export function WhoIsWorkingScreen({
  navigation,
}: ScreenProps<'WhoIsWorking'>): ReactElement {
  const roster = useStoreSelector(state => state.crew.roster);
  const passes = useStoreSelector(state => state.crew.passes);
  const isUnknown = useStoreSelector(state => state.crew.isUnknown);
  const work = useStoreSelector(selectEveryonesWork);
  const outage = useOutage();
  const width = TILE_WIDTHS[useWidthClass()];
  const [typed, setTyped] = useState('');

  const workers = roster?.workers ?? [];
  const shown = sortBy(
    workers.filter(({ displayName }) =>
      plain(displayName).includes(plain(typed)),
    ),
    [({ id }) => -(passes[id]?.usedAt ?? 0)],
  );
  const unlisted = work.filter(
    ({ owner }) => !workers.some(({ id }) => id === owner.userId),
  );

  function nobody(): ReactElement {
    if (typed)
      return (
        <EmptyState
          icon="magnify"
          title={i18n.t('Nobody has that name')}
          message={i18n.t('Try fewer letters, or ask an admin to add you.')}
        />
      );
    if (roster)
      return (
        <EmptyState
          icon="account-plus-outline"
          title={i18n.t('Nobody has a PIN yet')}
          message={i18n.t(
            'An admin adds people and gives PINs under Settings, Users. Their names then appear here.',
          )}
        />
      );
    return outage ? (
      <OutageState
        outage={outage}
        message={i18n.t('The names appear once the server can be reached.')}
      />
    ) : (
      <LoadingState label={i18n.t('Loading the names')} />
    );
  }

  return (
    <Screen
      title={i18n.t('Who is working?')}
      subtitle={[
        roster?.device.name,
        roster?.siteName,
        roster?.organisationName,
      ]
        .filter(Boolean)
        .join(' · ')}
      width="wide"
      aboveTitle={<DeviceLanguageButton style={styles.language} />}
      search={
        workers.length > MOST_WITHOUT_SEARCH || typed
          ? {
              label: i18n.t('Search names'),
              placeholder: i18n.t('Your name'),
              value: typed,
              onChange: setTyped,
            }
          : undefined
      }
    >
      {isUnknown && <UnknownDeviceBanner />}
      {roster && !isUnknown && (
        <OutageBanner
          message={i18n.t('Work is kept on this device, and is sent later.')}
        />
      )}
      <MissingLanguageBanner inset />
      <HeldPhotosWarning />
      <WaitingWorkBanners inset work={unlisted} />
      {shown.length === 0 && nobody()}
      <View style={styles.tiles}>
        {shown.map(({ id, displayName }) => (
          <View key={id} style={[styles.place, { width }]}>
            <WorkerTile
              name={displayName}
              work={work.find(({ owner }) => owner.userId === id)}
              needsServer={!!outage && !passes[id]?.hash}
              onPress={() => navigation.navigate('EnterPin', { workerId: id })}
            />
          </View>
        ))}
      </View>
      <Button
        kind="plain"
        label={i18n.t('Admin sign-in')}
        onPress={() => navigation.navigate('AdminVisit')}
        style={styles.admin}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingBottom: space.lg,
  },
  language: { alignSelf: 'flex-end', marginRight: space.xs },
  place: { padding: space.xs },
  admin: { alignSelf: 'center', marginTop: 'auto', marginBottom: space.lg },
});
