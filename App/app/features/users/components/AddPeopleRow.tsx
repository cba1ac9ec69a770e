import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

export function AddPeopleRow(): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <Row
      kind="action"
      icon="account-plus-outline"
      label={i18n.t('Add people without e-mail')}
      disabled={!online}
      onPress={() => navigation.navigate('AddPeople')}
    />
  );
}
