import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '@app/device';

export const network: Network = {
  watch(onChange) {
    // netinfo's own probe would call a third party. Nor does Android's verdict on the Internet count: a
    // warehouse's network may reach only our server, which the app asks itself.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
  },
};
