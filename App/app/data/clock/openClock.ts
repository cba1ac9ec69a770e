import { clamp } from 'es-toolkit';
import * as z from 'zod';

import type { Device } from '@app/device';

import {
  isUnbroken,
  JITTER_MS,
  leastElapsed,
  type Mark,
  type Reading,
  reckon,
} from './reading';
import { type Stamp, stampOn, toInstant } from './stamp';

const STORAGE_KEY = 'clock';
const STORE_EVERY_MS = 60_000;
/** A reply that took longer says too little about when it was sent. */
const LONGEST_TRIP_MS = 60_000;

const markSchema = z.object({
  wall: z.number(),
  steady: z.number(),
  run: z.string(),
  countsSleep: z.boolean(),
  time: z.number(),
});

const knowledgeSchema = z.object({
  /** The last time that the server gave. */
  said: z.number(),
  /** The best estimate for the moment when that arrived. */
  heard: markSchema,
  /** A time that had certainly come, at that moment or a later one. */
  passed: markSchema,
});
type Knowledge = z.infer<typeof knowledgeSchema>;

/** The device's clock, corrected to the server's. */
export interface Clock {
  /** Call this as a request leaves, and what it returns with the server's time in the reply. */
  timeRequest: () => (serverTime: number) => void;
  read(): Reading;
  /** The present, if the stopwatch has kept track since the server was heard. */
  sureNow(): Mark | undefined;
  /** The best guess at the present. */
  now(): string;
  /** Dates a piece of work. It never waits. */
  stamp(): Stamp;
}

function parseKnowledge(
  json: string | null | undefined,
): Knowledge | undefined {
  try {
    return knowledgeSchema.parse(JSON.parse(json ?? ''));
  } catch {
    // Nothing is stored, or it is damaged. The server's next reply tells the time again.
    return undefined;
  }
}

/** Each window keeps its own time, since each has its own stopwatch. A new one starts from what any of them stored. */
export async function openClock({
  stopwatch,
  storage,
}: Pick<Device, 'stopwatch' | 'storage'>): Promise<Clock> {
  let known = parseKnowledge(
    (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY],
  );
  let stored = known;
  let lastStamped = -Infinity;

  const read = (): Reading => ({
    wall: Date.now(),
    steady: Math.round(stopwatch.read()),
    run: stopwatch.run,
    countsSleep: stopwatch.countsSleep,
  });

  /** The server can be heard several times a second, which is too often to write. */
  function isWorthStoring({ heard, passed }: Knowledge): boolean {
    if (!stored) return true;
    const errorOf = ({ wall, time }: Mark): number => wall - time;
    return (
      heard.run !== stored.heard.run ||
      Math.abs(errorOf(heard) - errorOf(stored.heard)) >= JITTER_MS ||
      Math.abs(passed.time - stored.passed.time) >= STORE_EVERY_MS
    );
  }

  function learn(knowledge: Knowledge): void {
    known = knowledge;
    if (!isWorthStoring(knowledge)) return;
    stored = knowledge;
    storage.setMany({ [STORAGE_KEY]: JSON.stringify(knowledge) }).catch(() => {
      // The device is full. What it stored earlier is still true.
      stored = undefined;
    });
  }

  function stampAt(reading: Reading): Stamp {
    if (!known) return { madeAt: toInstant(reading.wall), basis: undefined };
    const { said, heard, passed } = known;
    const time = reckon(heard, reading);
    if (!isUnbroken(heard, reading)) {
      const earliest = passed.time + leastElapsed(passed, reading);
      return stampOn({ time, notBefore: said, gap: { reading, earliest } });
    }
    // A quicker reply can set the estimate back a little, which must not put two shots out of order.
    const isJustBehind =
      time <= lastStamped && lastStamped - time < LONGEST_TRIP_MS;
    return stampOn({
      time: isJustBehind ? lastStamped + 1 : time,
      notBefore: said,
    });
  }

  return {
    read,

    timeRequest() {
      const sent = read();
      return said => {
        const arrived = read();
        const trip = leastElapsed(sent, arrived);
        if (!isUnbroken(sent, arrived) || trip > LONGEST_TRIP_MS) return;
        // The server spoke at some point of the trip. An estimate that fits is left alone, so a right clock stays right.
        const guess = known ? reckon(known.heard, arrived) : arrived.wall;
        learn({
          said,
          heard: { ...arrived, time: clamp(guess, said, said + trip) },
          passed: { ...arrived, time: said },
        });
      };
    },

    sureNow() {
      const reading = read();
      return known && isUnbroken(known.heard, reading)
        ? { ...reading, time: reckon(known.heard, reading) }
        : undefined;
    },

    now() {
      const { madeAt, basis } = stampAt(read());
      // After a gap, `madeAt` may be no more than when the device was last in use.
      const time = Math.max(Date.parse(madeAt), basis?.time ?? -Infinity);
      return toInstant(time);
    },

    stamp() {
      const reading = read();
      const stamp = stampAt(reading);
      if (stamp.basis && !stamp.basis.gap) lastStamped = stamp.basis.time;
      if (known) {
        // Stores how far time has certainly come, so that after a restart the app notices a clock that has been set
        // back.
        const time = known.passed.time + leastElapsed(known.passed, reading);
        learn({ ...known, passed: { ...reading, time } });
      }
      return stamp;
    },
  };
}
