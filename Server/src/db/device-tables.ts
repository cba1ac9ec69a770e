import type { Generated } from 'kysely';

import type { PinEventKind, SharedDevice } from '@stowshot/data';

import type { Instant, Owned } from './columns';

/** The tables of shared devices and of those who work on them. */
export interface DeviceTables {
  devices: Owned &
    Omit<SharedDevice, 'status' | 'createdAt'> & {
      status: Generated<SharedDevice['status']>;
      createdAt: Generated<Instant>;
      /** The hash of its enrolment code or, once that is used, of the code together with the attempt's id. */
      codeHash: string;
      codeExpiresAt: Instant;
      sessionId: string | null;
    };
  pins: {
    orgId: Generated<string>;
    memberId: string;
    version: Generated<string>;
    /** Null for a first PIN, which follows from `version` and the server's secret. */
    hash: string | null;
    setAt: Generated<Instant>;
  };
  /** Rows are only ever added. */
  pinEvents: {
    orgId: Generated<string>;
    memberId: string;
    position: Generated<string>;
    kind: PinEventKind;
    pinVersion: string;
    adminId: string | null;
    /** As it was then, since a device can be renamed. */
    deviceName: string | null;
    at: Generated<Instant>;
  };
  deviceWorkers: {
    orgId: Generated<string>;
    memberId: string;
    deviceId: string;
    /** From then on, the device may send work in their name. */
    hasUnlocked: Generated<boolean>;
    wrongTries: Generated<number>;
    lastTryAt: Generated<Instant>;
  };
}
