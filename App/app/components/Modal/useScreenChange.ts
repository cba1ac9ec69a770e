import { use, useEffect, useEffectEvent } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';

/** Reports each time that another screen comes to the front. It also works beside the screens, as the desk's list is. */
export function useScreenChange(onChange: () => void): void {
  const navigation = use(NavigationContainerRefContext);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    let front = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      const before = front;
      front = navigation.getCurrentRoute()?.key;
      if (before && before !== front) report();
    });
  }, [navigation]);
}
