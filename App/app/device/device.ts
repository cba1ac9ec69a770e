import type { ComponentType, PropsWithChildren } from 'react';

import type { Camera } from './camera';
import type { Documents } from './documents';
import type { Gallery } from './gallery';
import type { Languages } from './languages';
import type { Locator } from './locator';
import type { Network } from './network';
import type { PhotoCache, PhotoFiles } from './pictures';
import type { Power } from './power';
import type { Recognition } from './recognition';
import type { Stopwatch } from './stopwatch';
import type { KeyValueStorage, Secrets } from './storage';
import type { Windows } from './windows';

/** The screen that no other covers. */
export interface FrontScreen {
  key: string;
  isTab: boolean;
}

/** All that differs between a phone and a browser. An entry point builds one and hands it to the app. */
export interface Device {
  camera: Camera;
  documents: Documents;
  gallery: Gallery;
  languages: Languages;
  locator: Locator;
  network: Network;
  photoCache: PhotoCache;
  photoFiles: PhotoFiles;
  power: Power;
  recognition: Recognition;
  stopwatch: Stopwatch;
  storage: KeyValueStorage;
  windows: Windows;
  /** Wraps the app, and shows its notices over it. */
  NoticeHost: ComponentType<PropsWithChildren>;
  /** In a browser, warns that it may erase waiting photos, unless it has promised not to. */
  EvictionWarning?: ComponentType;
  /** On the website, offers to reload once a new version is ready. It reloads only while it is mounted. */
  NewVersionOffer?: ComponentType;
  /** Absent in a browser, which keeps the refresh token in cookies. */
  secrets?: Secrets;
  /**
   * Deletes the readable part of a browser's refresh token. The rest signs nobody in, but still names the session for
   * the sign-out. It needs no connection.
   */
  spoilCookies?(): void;
  /** The website's own origin. Absent on a phone, where Sign-in asks for the server. */
  fixedServerUrl?: string;
  /** Has a browser ask before its tab is closed or reloaded, until the returned function is called. */
  askBeforeClosing?(): () => void;
  /** In a browser, reports each key that types nothing and that no field or sheet takes, until the returned function is called. */
  watchKeys?(onKey: (key: string) => void): () => void;
  /** In a browser, reports each press, key and turn of the wheel, until the returned function is called. */
  watchActivity?(onActivity: () => void): () => void;
  /** In a browser, has the keyboard's focus follow navigation. A phone's own navigator does that. */
  focusScreen?(screen: FrontScreen): void;
  copyText(text: string): Promise<void>;
  /** In a browser, copies a text that is still on its way. Call it during the tap that asks for the copy. */
  copyComingText?(text: Promise<string>): Promise<void>;
  vibrate(feel: 'shutter' | 'success' | 'error'): void;
}
