import { CommonActions, useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import type { Action } from '@app/components/Button';
import { useUser } from '@app/data';

/** Leads to this person's first screen: Sign-in, Join/Create Organisation or Shipments. */
export function useWayHome(): Action {
  const navigation = useNavigation();
  return {
    label: useUser() ? i18n.t('Back to Stowshot') : i18n.t('Back to sign-in'),
    onPress: () =>
      navigation.dispatch(({ routeNames }) =>
        CommonActions.reset({
          routes: routeNames.slice(0, 1).map(name => ({ name })),
        }),
      ),
  };
}
