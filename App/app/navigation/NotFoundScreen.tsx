import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';

import type { ScreenProps } from './routes';

export function NotFoundScreen({
  navigation,
}: ScreenProps<'NotFound'>): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="magnify"
        title="There is nothing at this address"
        message="Check the link, or search for the shipment."
        action={{
          label: 'Go to Shipments',
          onPress: () => navigation.popTo('Tabs', { screen: 'Shipments' }),
        }}
      />
    </Screen>
  );
}
