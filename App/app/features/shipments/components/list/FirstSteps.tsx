import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useHasRole,
  useLocalShipments,
  usePeople,
  useRecordsLoaded,
  useServerList,
  useTemplates,
} from '@app/data';
import { size } from '@app/theme';

/** Shows an admin what is left to set up, until the organisation has its first shipment. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const synced = useRecordsLoaded();
  const shipments = useLocalShipments();
  const isShown = isAdmin && synced && shipments.size === 0;
  const templates = useTemplates();
  const people = Object.values(usePeople()).filter(({ active }) => active);
  const invited = useServerList('listInvitations', isShown ? {} : null);
  if (!isShown) return null;
  const isAlone = people.length < 2 && invited.items.length === 0;

  return (
    <View style={styles.column}>
      <Group
        label={i18n.t({
          id: 'Set up [a heading over the first steps]',
          message: 'Set up',
        })}
      >
        {isAlone && (
          <Row
            icon="account-multiple-outline"
            label={i18n.t('Bring in your team')}
            detail={i18n.t('People on the dock and in the office')}
            onPress={() => navigation.navigate('InviteUser')}
          />
        )}
        {templates.length === 0 && (
          <Row
            icon="file-document-outline"
            label={i18n.t('Make a report template')}
            detail={i18n.t('The PDF that a customer receives')}
            onPress={() => navigation.navigate('NewTemplate')}
          />
        )}
        <Row
          icon="format-list-checks"
          label={i18n.t('Check the steps')}
          detail={i18n.t('What operators photograph and tag')}
          onPress={() => navigation.navigate('Master')}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: size.sheet },
});
