import { setImmediate } from 'node:timers/promises';

import { ProblemError, type User } from '@stowshot/data';

import type { FeedPage, Question } from './service';

/**
 * Each device that is answered asks again at once. To limit that load, a room pauses this long for each reply before it
 * reads again.
 */
const REST_PER_REPLY_MS = 6;
const LONGEST_REST_MS = 4000;
/**
 * For so long, a read that found nothing is reused. No longer, since a server that was killed may have failed to
 * announce a change.
 */
const QUIET_TRUSTED_MS = 30_000;

export interface Answer {
  page: FeedPage;
  me: User;
}

interface HeldRequest {
  question: Question;
  sessionId: string;
  me: User;
  waitMs: number;
  signal: AbortSignal;
}

interface Waiter extends HeldRequest {
  /** The same for all who can share a read. */
  key: string;
  isOverdue: boolean;
  end: (outcome: Answer | Error) => void;
}

interface RoomParts {
  read: (question: Question) => Promise<FeedPage>;
  /** Those of these sessions that still belong to a member, by id. */
  findMembers: (sessionIds: string[]) => Promise<Map<string, User>>;
  onEmpty: () => void;
}

/** One audience's held requests. */
export interface WaitingRoom {
  /** Resolves once there is news, or the time is up. */
  hold(request: HeldRequest): Promise<Answer>;
  /** Something may have changed. */
  wake(): void;
  /** Ends everyone's wait, for good. */
  close(): void;
}

/** A room reads one page at a time, once for all who have the same cursor. Between reads it holds no connection. */
export function openWaitingRoom({
  read,
  findMembers,
  onEmpty,
}: RoomParts): WaitingRoom {
  const waiters = new Set<Waiter>();
  /** By key, the reads that found nothing. Waking replaces the map, so a read that is under way cannot fill the new one. */
  let quiet = new Map<string, { page: FeedPage; at: number }>();
  let isServing = false;
  let longestRestMs = LONGEST_REST_MS;
  let rest: NodeJS.Timeout | undefined;

  /** Gives the number of replies. */
  async function serveAlike({ key, question }: Waiter): Promise<number> {
    const alike = [...waiters].filter(waiter => waiter.key === key);
    const quietAtStart = quiet;
    try {
      const page = await read(question);
      // After the read, so that nobody is given what was committed after their sign-out or change of customer.
      const members = await findMembers(
        alike.map(({ sessionId }) => sessionId),
      );
      for (const waiter of alike) {
        const me = members.get(waiter.sessionId);
        if (!me) waiter.end(new ProblemError('not_signed_in'));
        else if (me.customerId !== waiter.me.customerId)
          waiter.end(new ProblemError('cursor_expired'));
        else if (page.hasNews || waiter.isOverdue) waiter.end({ page, me });
        // Other requests get their turn between the replies.
        await setImmediate();
      }
      if (!page.hasNews) quietAtStart.set(key, { page, at: performance.now() });
    } catch (error) {
      for (const waiter of alike) waiter.end(error as Error);
    }
    return alike.filter(waiter => !waiters.has(waiter)).length;
  }

  async function serveRound(due: Waiter[]): Promise<void> {
    isServing = true;
    let replies = 0;
    for (const waiter of new Map(due.map(each => [each.key, each])).values())
      replies += await serveAlike(waiter);
    isServing = false;
    rest = setTimeout(
      endRest,
      Math.min(replies * REST_PER_REPLY_MS, longestRestMs),
    ).unref();
  }

  function endRest(): void {
    clearTimeout(rest);
    rest = undefined;
    attend();
  }

  function attend(concerned: Iterable<Waiter> = waiters): void {
    const due: Waiter[] = [];
    for (const waiter of concerned) {
      const known = quiet.get(waiter.key);
      if (!known) due.push(waiter);
      else if (waiter.isOverdue)
        waiter.end({ page: known.page, me: waiter.me });
    }
    if (isServing || rest) return;
    if (due.length > 0) void serveRound(due);
    else if (waiters.size === 0) onEmpty();
  }

  function hold(request: HeldRequest): Promise<Answer> {
    const { question, waitMs, signal } = request;
    const key = `${question.maxBehind} ${question.cursor}`;
    for (const [each, { at }] of quiet) {
      if (performance.now() - at > QUIET_TRUSTED_MS) quiet.delete(each);
    }

    return new Promise((resolve, reject) => {
      const waiter: Waiter = { ...request, key, isOverdue: false, end };
      const timer = setTimeout(() => {
        waiter.isOverdue = true;
        attend([waiter]);
      }, waitMs);
      function hangUp(): void {
        end(signal.reason as Error);
        attend([]);
      }
      function end(outcome: Answer | Error): void {
        waiters.delete(waiter);
        clearTimeout(timer);
        signal.removeEventListener('abort', hangUp);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      }
      signal.addEventListener('abort', hangUp);
      waiters.add(waiter);
      attend([waiter]);
    });
  }

  return {
    hold,
    wake() {
      quiet = new Map();
      attend();
    },
    close() {
      longestRestMs = 0;
      for (const waiter of waiters) waiter.isOverdue = true;
      endRest();
    },
  };
}
