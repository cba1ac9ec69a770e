import {
  addEventListener,
  configure,
  refresh,
} from '@react-native-community/netinfo';

import { endpoints, urlOf } from '@stowshot/data';

import type { Network } from '@app/device';

const { reply } = endpoints.checkHealth;

export const network: Network = {
  watch(serverUrl, onChange) {
    let watching = true;
    let reported: boolean | undefined;
    const report = (online: boolean): void => {
      if (watching && online !== reported) onChange(online);
      reported = online;
    };

    configure({
      useNativeReachability: false,
      reachabilityUrl: serverUrl + urlOf('checkHealth', {}),
      reachabilityMethod: 'GET',
      reachabilityShouldRun: () => watching,
      async reachabilityTest(response) {
        // A Wi-Fi login page answers 200 too, but not with this body.
        const { success } = reply.safeParse(await response.json());
        // netinfo passes on Android's own verdict even so, and would leave its "no" standing on a
        // network that reaches our server but not the Internet.
        report(success);
        return success;
      },
    });
    const unsubscribe = addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === 'boolean') report(isInternetReachable);
    });

    return () => {
      watching = false;
      unsubscribe();
      // Makes netinfo ask reachabilityShouldRun again, which ends its polling.
      void refresh();
    };
  },
};
