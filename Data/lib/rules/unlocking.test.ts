import { expect, test } from 'vitest';

import { newPinSchema } from '../model/worker';
import { enrolmentUrl, readEnrolment } from './device-enrolment';
import { offlineRefusal, pinDelayMs, pinWaitMs } from './unlocking';

test('a new PIN has six digits, and is not one that a colleague would try first', () => {
  const accepted = pins =>
    pins.split(' ').filter(pin => newPinSchema.safeParse(pin).success);
  expect(
    accepted('24681 2468135 24681x 000000 123456 987654 121212 470470 112233'),
  ).toEqual([]);
  expect(accepted('246813 007391 120456')).toHaveLength(3);
});

test('the fifth wrong PIN brings a delay, which doubles up to a quarter of an hour', () => {
  expect([4, 5, 6, 9, 10, 5000].map(tries => pinDelayMs(tries) / 1000)).toEqual(
    [0, 30, 60, 480, 900, 900],
  );
  const tries = { wrongTries: 5, lastWrongAt: 100_000 };
  expect([0, 110_000, 130_000].map(now => pinWaitMs(tries, now))).toEqual([
    30_000, 20_000, 0,
  ]);
});

test.each([
  ['2027-03-08T00:00:00Z', null, null],
  ['2027-03-08T00:00:01Z', null, 'out_of_contact'],
  ['2027-02-20T00:00:00Z', null, 'out_of_contact'],
  ['2027-03-02T15:59:59Z', '2027-03-02', null],
  ['2027-03-02T16:00:00Z', '2027-03-02', 'past_last_day'],
  ['2027-02-28T12:00:00Z', '2027-02-28', 'past_last_day'],
])(
  'offline in Singapore since 1 March, at %s, with the last day %s: %s',
  (now, lastDay, refusal) => {
    expect(
      offlineRefusal({
        worker: { lastDay },
        timeZone: 'Asia/Singapore',
        lastContactAt: '2027-03-01T00:00:00Z',
        now,
      }),
    ).toBe(refusal);
  },
);

test("a device's code gives its server, also through a hand scanner, and no other code does", () => {
  const enrolment = { serverUrl: 'https://dock.test:8443', code: 'c0ffee' };
  expect(readEnrolment(`]Q1${enrolmentUrl(enrolment)}\r`)).toEqual(enrolment);
  expect(readEnrolment('https://dock.test/invite?code=1')).toBeUndefined();
  expect(readEnrolment('https://a.test@b.test/enrol?code=1')).toBeUndefined();
});
