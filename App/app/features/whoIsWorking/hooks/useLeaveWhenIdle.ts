import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import { IDLE_LOCK_MS } from '@stowshot/data';

/** Goes back to the names after a while, so that a PIN or password that someone began is not left for the next person. */
export function useLeaveWhenIdle(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const timer = setTimeout(
      () => navigation.dispatch(StackActions.popTo('WhoIsWorking')),
      IDLE_LOCK_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);
}
