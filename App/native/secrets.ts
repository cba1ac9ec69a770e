import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Secrets } from '@app/device';

const service = 'com.stowshot.app.session';

export const secrets: Secrets = {
  async loadRefreshToken() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async saveRefreshToken(token) {
    if (token === null) {
      await resetGenericPassword({ service });
      return;
    }
    await setGenericPassword('refreshToken', token, {
      service,
      // An upload may refresh the token just after the screen locks. No backup carries it to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
