// The user's defaults on iOS.
export default {
  getConstants: () => ({ settings: { AppleLanguages: ['en-GB'] } }),
};
