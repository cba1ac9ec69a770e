import { expect, test } from 'vitest';

import {
  photoOf,
  reportContent,
  stepOf,
} from '../../../test/support/report-content';
import { chaptersOf } from './figures';
import { citePhotos } from './short-wording';
import { summarise } from './summary';

const DOORS = stepOf('Doors', [
  ['seal', 'Seal'],
  ['check', 'Locks'],
  ['check', 'Hinges'],
  ['title', 'Return air'],
  ['number', 'Temperature'],
]);
const PASSED = { Locks: 'pass', Hinges: 'pass' };

function summaryOf(tags, shipment = {}, more = {}) {
  const photos = tags.map((values, index) =>
    photoOf('Doors', values, { id: String(index), ...more }),
  );
  const content = reportContent({ allSteps: [DOORS], photos, shipment });
  return summarise(content, chaptersOf(content));
}

test('each answer is listed once, under its title, with the photos that carry it', () => {
  const { steps, verdict } = summaryOf([
    { Temperature: '-18', Locks: 'pass' },
    { Temperature: '-17', Hinges: 'n/a' },
    { Temperature: '-18' },
  ]);

  expect(steps[0].questions.at(-1)).toMatchObject({
    label: 'Return air · Temperature',
    answers: [
      { value: '-18', photoNumbers: [1, 3] },
      { value: '-17', photoNumbers: [2] },
    ],
  });
  expect(verdict).toEqual({
    tone: 'done',
    headline: 'No exceptions recorded',
    detail: '3 photos. 1 of 1 check passed. 1 check did not apply.',
    reservations: [],
  });
});

test('an expected number that nobody photographed is a reservation, and is not tallied as unmatched', () => {
  const { verdict } = summaryOf([PASSED], {
    bookingNo: 'RTM4471',
    numbersFromTags: ['container', 'seal'],
    foundNumbers: {},
  });

  expect(verdict.detail).not.toContain('matched');
  expect(verdict.reservations).toContain(
    'The expected booking number was not photographed.',
  );
});

test('a check that failed on one photo has not passed, and a mismatch on two photos is one exception', () => {
  const { verdict, exceptions } = summaryOf(
    [
      { ...PASSED, Seal: 'SL-2' },
      { Locks: 'fail', Seal: 'SL-2' },
    ],
    {
      sealNo: 'SL-1',
      numbersFromTags: ['container', 'booking'],
      foundNumbers: { seal: ['SL-2'] },
    },
  );

  expect(verdict).toMatchObject({
    tone: 'wrong',
    headline: '1 mismatch, 1 failed check',
    detail: '2 photos. 0 of 1 expected number matched. 1 of 2 checks passed.',
  });
  expect(exceptions).toMatchObject([
    {
      detail: expect.stringContaining('Expected SL-1, found SL-2'),
      photoNumbers: [1, 2],
    },
    { detail: 'Locks', photoNumbers: [2] },
  ]);
});

test.each([
  [{ Hinges: 'pass' }, 'pass', '1 of 2', ['1 check went unanswered.']],
  [PASSED, 'pass', '2 of 2', []],
  [PASSED, 'fail', '1 of 2', []],
])(
  'beside %j, a check that moved to another step as a %s is still one check',
  (values, Locks, tally, reservations) => {
    const content = reportContent({
      allSteps: [DOORS, stepOf('Roof', [], { order: 1 })],
      photos: [photoOf('Doors', values), photoOf('Roof', { Locks })],
    });

    expect(summarise(content, chaptersOf(content)).verdict).toMatchObject({
      detail: `2 photos. ${tally} checks passed.`,
      reservations,
    });
  },
);

const CORRECTION = {
  kind: 'seal',
  from: 'SL-1',
  to: 'SL-2',
  by: 'admin',
  at: '2027-01-31T11:00:00Z',
};

test.each([
  ['has not been submitted', PASSED, { status: 'draft' }, {}],
  [
    'seal number was not photographed',
    PASSED,
    { numbersFromTags: ['container', 'booking'] },
    {},
  ],
  [
    'by Office Admin on 31 Jan 2027, 12:00',
    PASSED,
    { corrections: [CORRECTION] },
    {},
  ],
  ['1 check went unanswered', { Locks: 'pass' }, {}, {}],
  ['not valid', { ...PASSED, Seal: '?' }, {}, { invalid: ['Seal'] }],
  ['time is doubtful', PASSED, {}, { clockDoubtful: true }],
  ['added after submission', PASSED, {}, { addedAfterSubmission: true }],
])(
  'the verdict is not green, and says "%s"',
  (words, values, shipment, photo) => {
    expect(summaryOf([values], shipment, photo).verdict).toMatchObject({
      tone: 'waiting',
      reservations: [expect.stringContaining(words)],
    });
  },
);

test('a shipment without photos is not said to be free of exceptions', () => {
  expect(summaryOf([]).verdict).toMatchObject({
    tone: 'waiting',
    headline: 'Nothing recorded',
  });
});

test.each([
  [[3], 'Photo 3'],
  [[3, 4, 5, 9], 'Photos 3–5, 9'],
  [[1, 3, 5, 7, 9, 11, 12, 14, 15], 'Photos 1, 3, 5, 7, 9, 11–12 and 2 more'],
])('photos %j are cited as "%s"', (numbers, words) => {
  expect(citePhotos(numbers)).toBe(words);
});
