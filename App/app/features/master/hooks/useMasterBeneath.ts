import { useEffect } from 'react';
import {
  CommonActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';

/**
 * Has a step's editor lead back to this master. After a reload the list beneath it starts on the first,
 * because a step's address does not name its master.
 */
export function useMasterBeneath(masterId: string | undefined): void {
  const navigation = useNavigation();
  const listKey = useNavigationState(
    ({ routes }) =>
      routes.find(
        ({ name, params = {} }) => name === 'Master' && !('masterId' in params),
      )?.key,
  );
  useEffect(() => {
    if (listKey && masterId)
      navigation.dispatch({
        ...CommonActions.setParams({ masterId }),
        source: listKey,
      });
  }, [navigation, listKey, masterId]);
}
