import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';

import type { ScreenProps } from './routes';

export function NotFoundScreen({
  navigation,
}: ScreenProps<'NotFound'>): ReactElement {
  return (
    <Screen title={i18n.t('Page not found')}>
      <EmptyState
        icon="magnify"
        title={i18n.t('There is nothing at this address')}
        message={i18n.t('Check the link, or search for the shipment.')}
        action={{
          label: i18n.t('Go to Shipments'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Shipments' }),
        }}
      />
    </Screen>
  );
}
