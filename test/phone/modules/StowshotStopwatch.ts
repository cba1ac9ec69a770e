// The app's own native module. Setting the phone's clock does not move it.
export default {
  sinceBoot: () => Math.round(process.uptime() * 1000),
  bootId: () => '1',
};
