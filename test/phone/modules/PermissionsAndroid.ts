import { surroundings } from './RNCGeolocation';

export default {
  requestPermission: async () => 'granted',
  requestMultiplePermissions: async names =>
    Object.fromEntries(
      names.map(name => [name, surroundings.isAllowed ? 'granted' : 'denied']),
    ),
};
