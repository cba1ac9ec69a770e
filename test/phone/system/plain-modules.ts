// Native modules that only take note, or always give the same answer.
import { randomBytes } from 'node:crypto';

import { CACHES } from './disk';
import { DIMENSIONS, INSETS, isAndroid, SCREEN } from './platform';

const noting = (...methods) =>
  Object.fromEntries(methods.map(method => [method, () => {}]));
const constants = values => ({ getConstants: () => values });
const answerNo = answer => answer(false);

const emitter = noting('addListener', 'removeListeners');
const links = {
  getInitialURL: async () => null,
  canOpenURL: async () => true,
  openURL: async () => true,
  openSettings: async () => {},
};
const screenReader = noting(
  'announceForAccessibility',
  'setAccessibilityFocus',
);
/** Every animation ends at the next frame. */
const animated = {
  ...emitter,
  ...noting(
    'addAnimatedEventToView',
    'connectAnimatedNodes',
    'connectAnimatedNodeToView',
    'createAnimatedNode',
    'disconnectAnimatedNodeFromView',
    'disconnectAnimatedNodes',
    'dropAnimatedNode',
    'extractAnimatedNodeOffset',
    'finishOperationBatch',
    'flattenAnimatedNodeOffset',
    'getValue',
    'removeAnimatedEventFromView',
    'restoreDefaultValues',
    'setAnimatedNodeOffset',
    'setAnimatedNodeValue',
    'startListeningToAnimatedNodeValue',
    'startOperationBatch',
    'stopAnimation',
    'stopListeningToAnimatedNodeValue',
  ),
  startAnimatingNode(_id, _node, { iterations }, onEnd) {
    if (iterations !== -1)
      requestAnimationFrame(() => onEnd({ finished: true }));
  },
};

const ANDROID = {
  AccessibilityInfo: {
    ...screenReader,
    isReduceMotionEnabled: answerNo,
    isTouchExplorationEnabled: answerNo,
  },
  DeviceEventManager: noting('invokeDefaultBackPressHandler'),
  IntentAndroid: links,
  NativeAnimatedModule: animated,
  PlatformConstants: constants({ Version: 30, Release: '11' }),
  SoundManager: noting('playTouchSound'),
};

const IOS = {
  AccessibilityManager: {
    ...screenReader,
    getCurrentPrefersCrossFadeTransitionsState: answerNo,
    getCurrentReduceMotionState: answerNo,
    getCurrentVoiceOverState: answerNo,
  },
  KeyboardObserver: emitter,
  LinkingManager: { ...emitter, ...links },
  NativeAnimatedTurboModule: animated,
  PlatformConstants: constants({ osVersion: '18.0', interfaceIdiom: 'phone' }),
};

export const PLAIN_MODULES = {
  ...(isAndroid ? ANDROID : IOS),
  Appearance: { ...emitter, getColorScheme: () => 'light' },
  DeviceInfo: constants({ Dimensions: DIMENSIONS }),
  DevSettings: emitter,
  ExceptionsManager: noting('reportException'),
  NativeMicrotasksCxx: { queueMicrotask },
  SourceCode: constants({ scriptURL: null }),
  StatusBarManager: {
    ...emitter,
    ...constants({ HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    ...noting(
      'setColor',
      'setHidden',
      'setNetworkActivityIndicatorVisible',
      'setStyle',
      'setTranslucent',
    ),
  },

  ReactNativeBlobUtil: {
    ...emitter,
    ...constants({ CacheDir: CACHES }),
    ...noting('fetchBlob', 'fetchBlobForm', 'unlink'),
  },
  RNCClipboard: { ...emitter, ...noting('setString') },
  RNCSafeAreaContext: constants({
    initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } },
  }),
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNHapticFeedback: noting('trigger'),
};
