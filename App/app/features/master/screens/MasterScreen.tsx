import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { Screen } from '@app/components/Screen';
import { useMastersInUse, useOnline } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { StepList } from '@app/features/settings/components/StepList';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';
import { space } from '@app/theme';

import { ArchivedMasters } from '../components/ArchivedMasters';
import { MasterActions } from '../components/MasterActions';
import { MasterSheet } from '../components/MasterSheet';

export function MasterScreen({
  navigation,
  route,
}: ScreenProps<'Master'>): ReactElement {
  const online = useOnline();
  const onDesk = useWidthClass() === 'desk';
  const masters = useMastersInUse();
  const [adding, setAdding] = useState(false);
  const title = i18n.t('Step/Tag Master');
  const shown =
    masters.find(({ id }) => id === route.params?.masterId) ?? masters[0];
  const show = (masterId: string): void => navigation.setParams({ masterId });

  return (
    <SettingsPage screen="Master">
      <WhenLoaded title={title}>
        {() => (
          <Screen
            title={title}
            back={!onDesk}
            actions={
              <Button
                kind="secondary"
                label={i18n.t('Add master')}
                disabled={!online}
                onPress={() => setAdding(true)}
              />
            }
          >
            <OfflineNote />
            {masters.length > 1 && (
              <ChipGroup
                role="radiogroup"
                label={i18n.t({
                  id: 'Master [the steps of a kind of job]',
                  message: 'Master',
                })}
                style={styles.masters}
              >
                {masters.map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="radio"
                    label={name}
                    selected={id === shown?.id}
                    onPress={() => show(id)}
                  />
                ))}
              </ChipGroup>
            )}
            {shown && (
              <View key={shown.id}>
                <StepList master={shown} />
                <MasterActions master={shown} isLast={masters.length === 1} />
              </View>
            )}
            <ArchivedMasters onRestored={show} />
            {adding && (
              <MasterSheet onSaved={show} onClose={() => setAdding(false)} />
            )}
          </Screen>
        )}
      </WhenLoaded>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  masters: { marginHorizontal: space.lg, marginBottom: space.lg },
});
