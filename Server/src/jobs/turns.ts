// How heavy work shares one server. Each kind has a lane with a few slots, and these rules fill them:
// - The more urgent order goes first. Among equals, organisations alternate.
// - The last free slot is kept for a person whose organisation holds none.
// - Identical orders are one order, as urgent as the most urgent of those who still want it.
// - An order that nobody wants any more is dropped, though a lane may give running work some grace.

import { setMaxListeners } from 'node:events';

import { type ProblemCode, ProblemError } from '@stowshot/data';

import { keepLanguage } from '../language';

/** A person waits for it; it is due, but nobody waits; or it starts only when its lane has nothing else to do. */
const RANKS = { awaited: 0, background: 1, spare: 2 };
export type Urgency = keyof typeof RANKS;

/** Who wants a piece of work. */
export interface Asker {
  readonly orgId: string;
  readonly urgency: Urgency;
  /** Fires when they no longer do. */
  readonly signal?: AbortSignal;
}

/**
 * Stands for everyone who wants a running order. If its work needs another lane, it passes this object as the asker, so
 * that the second order is promoted or dropped with the first. It must never ask in its own lane, or in one whose work
 * asks in its own, which would deadlock.
 */
export type Turn = Required<Asker>;

export interface Lane {
  /**
   * Does the work when its turn comes. An organisation's orders with the same key share one asker's work and its
   * outcome. An asker who leaves before it starts gets the signal's reason, and one who leaves later its outcome.
   */
  take: <Result>(
    asker: Asker,
    work: (turn: Turn) => Promise<Result>,
    key?: string,
  ) => Promise<Result>;
}

interface LaneLimits {
  /** One organisation gets all but one of them. If there is only one, it is kept for nobody. */
  slots: number;
  /** Fewer for one organisation, where work lasts so long that two must not fill the lane either. */
  mostEach?: number;
  /** For each organisation. Less urgent orders do not count against a new one. */
  mostWaiting: number;
  /** What one order too many gets, at once. */
  refusal?: ProblemCode;
  /**
   * Running work that everyone has left goes on for so long, or until another order has to wait. So work that
   * outlasts every connection of a weak link still ends, for an asker who comes back.
   */
  graceMs?: number;
}

interface Wish {
  asker: Asker;
  work: (turn: Turn) => Promise<unknown>;
  settle: (outcome: Promise<unknown>) => void;
}

interface Order {
  orgId: string;
  key: string | undefined;
  wishes: Wish[];
  abandoned: AbortController;
  grace?: NodeJS.Timeout;
}

const isWanted = ({ asker }: Wish): boolean => !asker.signal?.aborted;

function urgencyOf({ wishes }: Order): Urgency {
  return wishes
    .filter(isWanted)
    .map(({ asker }) => asker.urgency)
    .reduce((most, each) => (RANKS[each] < RANKS[most] ? each : most), 'spare');
}

function stopIfLeft({ wishes, abandoned }: Order): void {
  if (!wishes.some(isWanted))
    abandoned.abort(wishes.at(-1)?.asker.signal?.reason);
}

/** The person behind a request, who stops waiting by hanging up. */
export function awaitedBy(orgId: string, signal: AbortSignal): Asker {
  return { orgId, urgency: 'awaited', signal };
}

export function createLane({
  slots,
  mostEach = slots,
  mostWaiting,
  refusal = 'unavailable',
  graceMs,
}: LaneLimits): Lane {
  let waiting: Order[] = [];
  let running: Order[] = [];

  const heldBy = (orgId: string): number =>
    running.filter(order => order.orgId === orgId).length;

  function mayStart(order: Order): boolean {
    if (running.length === 0) return true;
    const urgency = urgencyOf(order);
    const held = heldBy(order.orgId);
    if (urgency === 'spare' || held === mostEach) return false;
    const kept = urgency === 'awaited' && held === 0 ? 0 : 1;
    return running.length + kept < slots;
  }

  /** Lower goes first: by urgency, then by the slots that its organisation holds. */
  const rankOf = (order: Order): number =>
    RANKS[urgencyOf(order)] * slots + heldBy(order.orgId);

  function start(order: Order): void {
    const { orgId, wishes, abandoned } = order;
    running.push(order);
    // The organisation goes to the back of the line.
    waiting = [
      ...waiting.filter(other => other.orgId !== orgId),
      ...waiting.filter(other => other.orgId === orgId && other !== order),
    ];
    setMaxListeners(0, abandoned.signal);
    const turn: Turn = {
      orgId,
      signal: abandoned.signal,
      get urgency() {
        return urgencyOf(order);
      },
    };
    const outcome = Promise.resolve(turn).then(wishes[0]?.work);
    void Promise.allSettled([outcome]).then(() => {
      clearTimeout(order.grace);
      running = running.filter(other => other !== order);
      for (const { settle } of order.wishes) settle(outcome);
      fillSlots();
    });
  }

  function fillSlots(): void {
    for (let ready; (ready = waiting.filter(mayStart)).length > 0;)
      start(ready.reduce((a, b) => (rankOf(b) < rankOf(a) ? b : a)));
    if (waiting.length > 0) running.forEach(stopIfLeft);
  }

  function orderFor({ orgId, urgency }: Asker, key?: string): Order {
    const twin = [...running, ...waiting].find(
      order =>
        order.orgId === orgId &&
        order.key === key &&
        !order.abandoned.signal.aborted,
    );
    if (key !== undefined && twin) return twin;

    const ahead = waiting.filter(
      order =>
        order.orgId === orgId && RANKS[urgencyOf(order)] <= RANKS[urgency],
    );
    if (ahead.length >= mostWaiting) throw new ProblemError(refusal);
    const order = { orgId, key, wishes: [], abandoned: new AbortController() };
    waiting.push(order);
    return order;
  }

  function withdraw(order: Order, wish: Wish): void {
    if (waiting.includes(order)) {
      order.wishes = order.wishes.filter(other => other !== wish);
      wish.settle(Promise.reject(wish.asker.signal?.reason as Error));
      if (order.wishes.length === 0)
        waiting = waiting.filter(other => other !== order);
    } else if (graceMs && waiting.length === 0) {
      clearTimeout(order.grace);
      order.grace = setTimeout(stopIfLeft, graceMs, order).unref();
    } else {
      stopIfLeft(order);
    }
  }

  return {
    async take<Result>(asker: Asker, work: Wish['work'], key?: string) {
      asker.signal?.throwIfAborted();
      const order = orderFor(asker, key);
      let leave = (): void => undefined;
      const outcome = new Promise(settle => {
        const wish = { asker, work: keepLanguage(work), settle };
        order.wishes.push(wish);
        leave = () => withdraw(order, wish);
      });
      asker.signal?.addEventListener('abort', leave);
      fillSlots();
      try {
        return (await outcome) as Result;
      } finally {
        asker.signal?.removeEventListener('abort', leave);
      }
    },
  };
}
