import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Avatar } from '@app/components/Avatar';
import { Frame } from '@app/components/Frame';
import { SplitView } from '@app/components/SplitView';
import { Text } from '@app/components/Text';
import { useUser } from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { space } from '@app/theme';

import { AccountFacts } from '../components/AccountFacts';
import { SettingsList } from '../components/SettingsList';

export function SettingsScreen(): ReactElement {
  const user = useUser();
  if (useWidthClass() !== 'desk' || !user) return <SettingsList />;

  return (
    <SplitView list={<SettingsList />}>
      <Frame header={null}>
        <View style={styles.portrait}>
          <Avatar large name={user.displayName} />
          <Text variant="title" heading={2} centered>
            {user.displayName}
          </Text>
        </View>
        <AccountFacts user={user} />
      </Frame>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  portrait: {
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingTop: space.xxxl,
  },
});
