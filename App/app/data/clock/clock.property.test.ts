import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { CLOCK_TOLERANCE_MS, judgeTime } from '@stowshot/data';

import { openClock } from './openClock';
import { JITTER_MS } from './reading';
import { claimOf } from './stamp';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const START = Date.parse('2027-01-09T08:00:00Z');

afterEach(() => vi.useRealTimers());

/** Plays a device's day, sends its shots, and gives each as the server judges it, with its true time. */
async function play({ countsSleep, wrongBy = 0, drift = 0, events }) {
  vi.useFakeTimers({ toFake: ['Date'] });
  const disk = {};
  const storage = {
    getMany: async () => disk,
    setMany: async entries => void Object.assign(disk, entries),
  };
  let [time, wall, steady, runs] = [START, START + wrongBy, 0, 0];
  let clock;
  const shots = [];
  const differences = [];

  function pass(ms, isCounted = true) {
    time += ms;
    wall += Math.round(ms * (1 + drift / 1e6));
    if (isCounted) steady += ms * (1 + drift / 1e6);
    vi.setSystemTime(wall);
  }
  const acts = {
    wait: pass,
    sleep: ms => pass(ms, countsSleep),
    jump: ms => (wall += ms),
    mend: () => (wall = time),
    shoot: () => shots.push({ now: clock.now(), stamp: clock.stamp(), time }),
    async restart(ms) {
      pass(ms);
      steady = 0;
      const stopwatch = {
        read: () => steady,
        run: String(runs++),
        countsSleep,
      };
      clock = await openClock({ storage, stopwatch });
    },
    hear(trip) {
      const onReply = clock.timeRequest();
      pass(trip);
      onReply(time - Math.round(trip / 3));
    },
  };
  for (const [act, ms] of [
    ['restart', 0],
    ['hear', 200],
    ...events,
    ['hear', 900],
  ]) {
    await acts[act](ms);
    pass(500);
    // Nothing can notice a clock that is set back by just as long as the stopwatch has slept.
    const isAsBefore = earlier => Math.abs(wall - steady - earlier) < JITTER_MS;
    if (act === 'restart') differences.length = 0;
    fc.pre(isAsBefore(differences.at(-1)) || !differences.some(isAsBefore));
    differences.push(wall - steady);
  }
  return shots.map(shot => ({
    ...shot,
    ...judgeTime(
      claimOf(shot.stamp, clock.sureNow()),
      new Date(time).toISOString(),
    ),
  }));
}

const errorOf = ({ takenAt, time }) => Math.abs(Date.parse(takenAt) - time);

const upTo = max => fc.oneof(...[MINUTE, HOUR, max].map(most => fc.nat(most)));
const offset = fc.oneof(
  fc.constantFrom(3 * DAY, -3 * DAY, 1500 * DAY, -1500 * DAY),
  fc.integer({ min: -HOUR, max: HOUR }),
);
const event = (act, amount = fc.constant(0)) =>
  fc.tuple(fc.constant(act), amount);
const jump = fc.oneof(event('jump', offset), event('mend'));
const awake = [
  event('shoot'),
  event('shoot'),
  event('wait', upTo(8 * HOUR)),
  event('hear', fc.nat(8000)),
];
const sleep = event('sleep', upTo(3 * DAY));
const restart = event('restart', upTo(3 * DAY));
const some = (...kinds) =>
  fc.array(fc.oneof(...kinds), { maxLength: 12, size: 'max' });
const forAll = (shape, check) =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        countsSleep: fc.boolean(),
        wrongBy: fc.oneof(fc.constant(0), offset),
        // In millionths.
        drift: fc.integer({ min: -30, max: 30 }),
        ...shape,
      }),
      async day => check(await play(day)),
    ),
    { numRuns: 1000 },
  );

function expectTrue(shots) {
  for (const shot of shots) {
    expect(shot.clockDoubtful).toBe(false);
    expect(errorOf(shot)).toBeLessThan(CLOCK_TOLERANCE_MS);
  }
}

test('a clock that never jumps gives true times, however wrong it is and however it sleeps and restarts', () =>
  forAll({ events: some(...awake, sleep, restart) }, expectTrue));

test('no jump matters while the stopwatch keeps track, and shots keep their order', () =>
  forAll(
    { countsSleep: fc.constant(true), events: some(...awake, sleep, jump) },
    shots => {
      expectTrue(shots);
      const times = shots.map(shot => shot.takenAt);
      expect(times).toEqual([...new Set(times)].sort());
    },
  ));

test('no jump matters in a browser that stays awake', () =>
  forAll(
    { countsSleep: fc.constant(false), events: some(...awake, jump) },
    expectTrue,
  ));

test('with a jump among sleeps and restarts, a shot has its true time or true bounds', () => {
  const calm = some(...awake, sleep, restart);
  const events = fc
    .tuple(calm, jump, calm)
    .map(([before, one, after]) => [...before, one, ...after]);
  return forAll({ events }, shots => {
    for (const shot of shots) {
      expect(Date.parse(shot.notBefore)).toBeLessThanOrEqual(shot.time);
      if (shot.clockDoubtful)
        expect(Date.parse(shot.takenAt)).toBeGreaterThan(shot.time);
      // A jump within the tolerance passes, and drift adds to it.
      else expect(errorOf(shot)).toBeLessThan(CLOCK_TOLERANCE_MS + MINUTE);
    }
  });
});

test('a slow phone that mends its time between two restarts is true if sent soon, and doubted if both times are possible', async () => {
  const sentAfter = ms =>
    play({
      countsSleep: true,
      wrongBy: -3 * DAY,
      events: [['mend'], ['restart', HOUR], ['shoot'], ['restart', ms]],
    });
  const [soon] = await sentAfter(HOUR);
  expectTrue([soon]);
  // What the phone showed meanwhile.
  expect(Date.parse(soon.stamp.madeAt)).toBeLessThan(soon.time);
  expect(await sentAfter(4 * DAY)).toMatchObject([{ clockDoubtful: true }]);
});

test('a clock that is set back for one run only is doubted, since earlier work was later', async () => {
  const shots = await play({
    countsSleep: false,
    events: [
      ['wait', 5 * HOUR],
      ['shoot'],
      ['jump', -HOUR],
      ['restart', 0],
      ['shoot'],
      ['mend'],
      ['restart', HOUR],
    ],
  });
  expect(shots.map(shot => shot.clockDoubtful)).toEqual([false, true]);
});

test('a device that is five minutes fast knows the day before it hears the server again', async () => {
  const [{ now, time }] = await play({
    countsSleep: false,
    wrongBy: 5 * MINUTE,
    events: [['restart', 2 * DAY], ['shoot']],
  });
  expect(errorOf({ takenAt: now, time })).toBeLessThan(JITTER_MS);
});
