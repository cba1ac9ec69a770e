export const isAndroid = globalThis.PHONE_PLATFORM === 'android';

export const SCREEN = { width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const display = { ...SCREEN, scale: 3, fontScale: 1 };
export const DIMENSIONS = { window: display, screen: display };
