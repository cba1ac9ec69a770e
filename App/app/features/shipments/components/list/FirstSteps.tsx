import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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
      <Group label="Set up">
        <Row
          icon="format-list-checks"
          label="Check the steps"
          detail="What operators photograph and tag"
          onPress={() => navigation.navigate('Master')}
        />
        <Row
          icon="account-multiple-outline"
          label="Bring in your team"
          detail="People on the dock and in the office"
          onPress={() => navigation.navigate('Users')}
        />
        <Row
          icon="file-document-outline"
          label="Make a report template"
          detail="The PDF that a customer receives"
          onPress={() => navigation.navigate('Templates')}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: size.sheet },
});
