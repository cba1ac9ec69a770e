import { Mutex, Semaphore } from 'async-mutex';
import { clamp } from 'es-toolkit';

import { LIMITS } from '@stowshot/data';

import type { AppStore } from '@app/redux/openStore';

import { isCut, type Uplink } from '../operation/uplink';
import { linkReleased } from './slice';

/** A piece should take this long. Two share the link, so it is free about a second after the last has started. */
const PIECE_MS = 2000;
/** While one piece waits for its answer, the other keeps the link busy. */
const PIECES_AT_ONCE = 2;
/** The second piece starts this much later. Two that started together would also wait for their answers together. */
const HEAD_START_MS = 700;
/** Suits 1 Mbit/s. */
const FIRST_PIECE_BYTES = 128 * 1024;
const LEAST_PIECE_BYTES = 16 * 1024;
/** For a server that is slow to answer, where smaller pieces would only be more of them. */
const LONGEST_PIECE_MS = 10_000;
const PROBE_EVERY_MS = 10_000;

/** A request with a whole photo is given up after this many seconds, or after one if a person needs the link. */
const WHOLE_SECONDS = 4;
/** A link on which every reply has taken this long is taken to be weak, until its pieces show otherwise. */
const SLOW_REPLY_MS = 250;
/** Uploads give way to a person's request for at most this long. By then it has been sent, or its window has closed. */
const CLAIM_MS = 10_000;

function untilUnclaimed(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const claim = store.getState().sync.linkClaim;
    if (!claim) return resolve();
    const timer = setTimeout(
      () => store.dispatch(linkReleased(claim)),
      CLAIM_MS,
    );
    const unsubscribe = store.subscribe(() => {
      if (store.getState().sync.linkClaim === claim) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(untilUnclaimed(store));
    });
  });
}

/**
 * Sizes and paces uploads by how long the server's answers take. Progress events would mislead, since they count bytes
 * that the system has only buffered.
 */
export function openUplink(store: AppStore): Uplink {
  const places = new Semaphore(PIECES_AT_ONCE);
  const starting = new Mutex();
  /** The bytes that a request has been found to carry in `aimMs`. */
  let portion: number | undefined;
  /** A piece of one byte tells a slow server from a weak link. `waitMs` is what it took. */
  const probe = { isDue: false, orderedAt: 0, waitMs: 0 };

  const aimMs = (): number =>
    clamp(2 * probe.waitMs, PIECE_MS, LONGEST_PIECE_MS);

  function noteSuccess(bytes: number, tookMs: number): void {
    probe.waitMs = Math.min(probe.waitMs, tookMs);
    const before = portion ?? FIRST_PIECE_BYTES;
    const found = Math.round((bytes * aimMs()) / Math.max(tookMs, 1));
    // A short piece takes mostly the round trip, so only a slow one shows that the link is weaker.
    const least = tookMs > aimMs() ? LEAST_PIECE_BYTES : before;
    portion = Math.max(least, Math.min(found, 2 * before));

    const isInDoubt =
      tookMs > PIECE_MS &&
      (portion < FIRST_PIECE_BYTES / 2 || aimMs() > PIECE_MS);
    if (isInDoubt && Date.now() - probe.orderedAt > PROBE_EVERY_MS) {
      probe.isDue = true;
      probe.orderedAt = Date.now();
    }
  }

  function noteCut(bytes: number): void {
    const half = Math.min(Math.round(bytes / 2), FIRST_PIECE_BYTES);
    portion = Math.max(half, LEAST_PIECE_BYTES);
  }

  function seemsTooSlowFor(bytes: number): boolean {
    if (portion) return (bytes / portion) * aimMs() > WHOLE_SECONDS * 1000;
    return (store.getState().sync.quickestReplyMs ?? 0) > SLOW_REPLY_MS;
  }

  return {
    giveWay: () => untilUnclaimed(store),

    async tryWhole(bytes, send) {
      if (seemsTooSlowFor(bytes)) return undefined;
      await untilUnclaimed(store);
      const patience = new AbortController();
      let seconds = 0;
      const timer = setInterval(() => {
        seconds += 1;
        if (seconds >= WHOLE_SECONDS || store.getState().sync.linkClaim)
          patience.abort();
      }, 1000);
      try {
        return await send(patience.signal);
      } catch (error) {
        if (!isCut(error)) throw error;
        noteCut(bytes);
        return undefined;
      } finally {
        clearInterval(timer);
      }
    },

    sendPiece: send =>
      places.runExclusive(async () => {
        const letNextStart = await starting.acquire();
        await untilUnclaimed(store);
        const timer = setTimeout(letNextStart, HEAD_START_MS);
        const most = Math.min(portion ?? FIRST_PIECE_BYTES, LIMITS.pieceBytes);
        const isProbe = probe.isDue;
        probe.isDue = false;
        const startedAt = Date.now();
        try {
          const bytes = await send(isProbe ? 1 : most);
          if (bytes === 0) return;
          if (isProbe) probe.waitMs = Date.now() - startedAt;
          else noteSuccess(bytes, Date.now() - startedAt);
        } catch (error) {
          if (isCut(error)) noteCut(most);
          throw error;
        } finally {
          clearTimeout(timer);
          letNextStart();
        }
      }),
  };
}
