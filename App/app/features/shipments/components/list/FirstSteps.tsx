import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useHasRole, useLocalShipments, useRecordsLoaded } from '@app/data';
import { size } from '@app/theme';

/** Leads an admin through setting up, until the organisation has its first shipment. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const synced = useRecordsLoaded();
  const shipments = useLocalShipments();
  if (!isAdmin || !synced || shipments.size > 0) return null;

  return (
    <View style={styles.column}>
      <Group
        label={i18n.t({
          id: 'Set up [a heading over the first steps]',
          message: 'Set up',
        })}
      >
        <Row
          icon="format-list-checks"
          label={i18n.t('Check the steps')}
          detail={i18n.t('What operators photograph and tag')}
          onPress={() => navigation.navigate('Master')}
        />
        <Row
          icon="account-multiple-outline"
          label={i18n.t('Bring in your team')}
          detail={i18n.t('People on the dock and in the office')}
          onPress={() => navigation.navigate('Users')}
        />
        <Row
          icon="file-document-outline"
          label={i18n.t('Make a report template')}
          detail={i18n.t('The PDF that a customer receives')}
          onPress={() => navigation.navigate('Templates')}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: size.sheet },
});
