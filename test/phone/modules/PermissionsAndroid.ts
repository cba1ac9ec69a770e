import { surroundings } from './RNCGeolocation';

export default {
  requestMultiplePermissions: async names =>
    Object.fromEntries(
      names.map(name => [name, surroundings.isAllowed ? 'granted' : 'denied']),
    ),
};
