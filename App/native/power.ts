import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { Power } from '@app/device';

export const power: Power = {
  keepScreenOn() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
