import { setImmediate as settle } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createLane, type Turn, type Urgency } from './turns';

interface Run {
  name: string;
  turn: Turn;
  finish: (fails?: boolean) => Promise<void>;
}

/** A lane whose work lasts until the test ends it. An order's name begins with its organisation, and is its key. */
function watchLane(slots: number, mostWaiting = 100, graceMs = 0) {
  const lane = createLane({ slots, mostWaiting, graceMs });
  const started: string[] = [];
  const running: Run[] = [];

  const work = (name: string) => (turn: Turn) =>
    new Promise<string>((resolve, reject) => {
      const run: Run = {
        name,
        turn,
        finish(fails) {
          running.splice(running.indexOf(run), 1);
          if (fails) reject(new Error(name));
          else resolve(name);
          return settle();
        },
      };
      started.push(name);
      running.push(run);
    });

  async function order(name: string, urgency: Urgency = 'awaited') {
    const caller = new AbortController();
    const asker = { orgId: name.charAt(0), urgency, signal: caller.signal };
    const wish = {
      ...asker,
      name,
      outcome: undefined as string | undefined,
      leave() {
        caller.abort(new Error('left'));
        return settle();
      },
    };
    lane.take(asker, work(name), name).then(
      result => (wish.outcome = result),
      (error: Error) => (wish.outcome = error.message),
    );
    await settle();
    return wish;
  }

  async function finishAll() {
    while (running[0]) await running[0].finish();
  }
  return { lane, started, running, work, order, finishAll };
}

test('people go before background work, and organisations alternate', async () => {
  const { order, started, finishAll } = watchLane(1);
  for (const name of ['a1', 'a2', 'a3', 'a4']) await order(name);
  await order('d1', 'spare');
  await order('c1', 'background');
  for (const name of ['b1', 'b2']) await order(name);
  await finishAll();
  expect(started.join(' ')).toBe('a1 a2 b1 a3 b2 a4 c1 d1');
});

test('a full queue refuses only its own organisation, and background work does not fill it for people', async () => {
  const { order } = watchLane(1, 2);
  for (const name of ['a1', 'a2', 'a3']) await order(name, 'background');
  expect((await order('a4', 'background')).outcome).toMatch(/server is busy/);
  for (const taken of [
    await order('a3', 'background'),
    await order('a5'),
    await order('b1', 'background'),
  ])
    expect(taken.outcome).toBeUndefined();
});

test('the copies that a report waits for are promoted and dropped with it', async () => {
  const reports = watchLane(2);
  const copies = watchLane(1);
  for (const name of ['a1', 'a2']) await copies.order(name, 'background');
  const job = new AbortController();
  const report = reports.lane.take(
    { orgId: 'a', urgency: 'background', signal: job.signal },
    turn =>
      Promise.all(
        ['a3', 'a4'].map(name => copies.lane.take(turn, copies.work(name))),
      ),
    'a report',
  );
  const person = await reports.order('a report');
  await copies.running[0]?.finish();
  expect(copies.started).toEqual(['a1', 'a3']);

  job.abort();
  await Promise.all([expect(report).rejects.toThrow('left'), person.leave()]);
  await copies.finishAll();
  expect(copies.started).toEqual(['a1', 'a3', 'a2']);
});

test('work that everyone has left goes on until its grace is up, or another order has to wait', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { order, started, running, finishAll } = watchLane(1, 100, 1000);
  const isStopped = () => running[0]?.turn.signal.aborted;
  for (let tries = 0; tries < 3; tries++) {
    await (await order('a1')).leave();
    vi.advanceTimersByTime(999);
    expect(isStopped()).toBe(false);
  }
  vi.advanceTimersByTime(1);
  expect(isStopped()).toBe(true);
  await finishAll();

  await (await order('a2')).leave();
  await order('b1', 'background');
  expect(isStopped()).toBe(true);
  await finishAll();
  expect(started).toEqual(['a1', 'a2', 'b1']);
});

const URGENCIES = ['awaited', 'background', 'spare'] as const;
const event = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.stringMatching(/^[aaabc][1-6]$/),
      urgency: fc.constantFrom(...URGENCIES),
    }),
  },
  fc.record({ leaves: fc.nat() }),
  fc.record({ ends: fc.nat(), fails: fc.boolean() }),
);

test('the rules hold, however orders come, leave, end and fail', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(event, { maxLength: 60, size: 'max' }),
      async (slots, events) => {
        const { order, running, finishAll } = watchLane(slots);
        const wishes: Awaited<ReturnType<typeof order>>[] = [];
        const held = (orgId: string) =>
          running.filter(({ turn }) => turn.orgId === orgId).length;

        for (const each of events) {
          const before = [...running];
          if ('name' in each) wishes.push(await order(each.name, each.urgency));
          else if ('leaves' in each)
            await wishes[each.leaves % wishes.length]?.leave();
          else await running[each.ends % running.length]?.finish(each.fails);

          const open = wishes.filter(w => !w.outcome && !w.signal.aborted);
          const wanted = running.filter(({ turn }) => !turn.signal.aborted);
          const names = wanted.map(({ name }) => name);
          const waiting = open.filter(({ name }) => !names.includes(name));
          const free = slots - running.length;

          expect(free).toBeGreaterThanOrEqual(0);
          for (const orgId of 'abc')
            expect(held(orgId)).toBeLessThan(Math.max(2, slots));
          // Nothing runs twice, and what runs is as urgent as those who want it.
          expect(new Set(names).size).toBe(names.length);
          for (const { name, turn } of wanted) {
            expect(turn.urgency).toBe(
              URGENCIES.find(urgency =>
                open.some(w => w.name === name && w.urgency === urgency),
              ),
            );
          }
          // Nobody waits beside a slot that they may have.
          for (const { orgId, urgency } of waiting) {
            expect(free).toBeLessThan(slots);
            if (urgency !== 'spare') expect(free).toBeLessThan(2);
            if (urgency === 'awaited' && !held(orgId)) expect(free).toBe(0);
          }
          // What has just begun is wanted, and passed nothing more urgent.
          for (const { turn } of running.filter(run => !before.includes(run))) {
            expect(turn.signal.aborted).toBe(false);
            const above = URGENCIES.slice(0, URGENCIES.indexOf(turn.urgency));
            expect(waiting.filter(w => above.includes(w.urgency))).toEqual([]);
          }
        }

        await finishAll();
        for (const { name, outcome, signal } of wishes)
          expect(signal.aborted ? [name, 'left'] : [name]).toContain(outcome);
      },
    ),
  ));
