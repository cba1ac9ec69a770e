import { expect, test } from 'vitest';

import {
  dayHeading,
  describeRange,
  presetRanges,
  weeksOfMonth,
} from '@app/utils/days';

import { gridRows } from './gridRows';
import { mergePhotos } from './mergePhotos';
import { parseFilter } from './repositoryFilter';

const photo = (id, time, more = {}) => ({
  id,
  takenAt: `2026-03-${time}:00.000Z`,
  shipmentId: 'R1',
  tags: [],
  ...more,
});
const device = (photos, deleted = []) => ({
  photos: new Map(photos.map(each => [each.id, each])),
  shipments: new Map([
    ['R1', { containerNo: 'CSQU3054383', taggedNumbers: [] }],
  ]),
  items: new Map(),
  deletedIds: new Set(deleted),
});
const idsOf = photos => photos.map(({ id }) => id).join(' ');

test("rows break at the organisation's midnight and lie edge to edge", () => {
  const photos = [
    photo('a', '10T18:00'),
    photo('b', '10T17:00'),
    photo('c', '10T16:00'),
    photo('d', '10T15:59'),
  ];
  const rows = gridRows(photos, 'Asia/Singapore', {
    columns: 2,
    headingHeight: 40,
    rowHeight: 100,
  });

  expect(
    rows.map(row => [
      row.offset,
      idsOf(photos.slice(row.start, row.end)) || row.day,
    ]),
  ).toEqual([
    [0, '2026-03-11'],
    [40, 'a b'],
    [140, 'c'],
    [240, '2026-03-10'],
    [280, 'd'],
  ]);
});

test("the device's news corrects the server's pages, and does not run past their end", () => {
  const items = [
    photo('retagged', '09T12:00'),
    photo('deleted', '08T12:00'),
    photo('of-deleted', '07T12:00', { shipmentId: 'R2' }),
  ];
  const retagged = photo('retagged', '09T12:00', {
    tags: [{ value: 'SL1234' }],
  });
  const local = device(
    [photo('old', '01T12:00'), retagged, photo('waiting', '10T12:00')],
    ['deleted', 'R2'],
  );

  const merged = mergePhotos({ items, hasMore: true }, local, {}, 'UTC');
  expect(idsOf(merged)).toBe('waiting retagged');
  expect(merged[1]).toBe(retagged);
  expect(idsOf(mergePhotos({ items, hasMore: false }, local, {}, 'UTC'))).toBe(
    'waiting retagged old',
  );
});

test('a search lets go of a photo that was moved, unless its printed text was found', () => {
  const items = [
    photo('moved', '09T12:00', { shipmentId: 'R2', foundInPrint: false }),
    photo('printed', '08T12:00', { shipmentId: 'R2', foundInPrint: true }),
    photo('beyond', '07T12:00', { shipmentId: 'R2', foundInPrint: false }),
  ];
  const local = device([
    photo('moved', '09T12:00'),
    photo('printed', '08T12:00'),
  ]);
  expect(
    idsOf(mergePhotos({ items, hasMore: false }, local, { q: 'SL12' }, 'UTC')),
  ).toBe('printed beyond');
});

test.each([
  [{ q: 'csqu 305438-3' }, 'untagged'],
  [{ q: 'l12' }, 'sealed'],
  [{ q: 'high sec' }, 'sealed'],
  [{ stepId: 'seal', takenBy: 'admin' }, 'sealed'],
  [{ stepId: 'seal', takenBy: 'operator' }, ''],
  [{ from: '2026-03-11' }, 'sealed'],
  [{ to: '2026-03-10' }, 'untagged'],
])('offline, %o finds "%s"', (filter, found) => {
  const local = device([
    photo('untagged', '10T15:59'),
    photo('sealed', '10T16:00', {
      shipmentId: 'R2',
      stepId: 'seal',
      takenBy: 'admin',
      tags: [{ value: 'SL-1234' }],
      ocrText: 'HIGH SECURITY',
    }),
  ]);
  expect(
    idsOf(
      mergePhotos(
        { items: [], hasMore: false },
        local,
        filter,
        'Asia/Singapore',
      ),
    ),
  ).toBe(found);
});

test('a mangled address keeps the filters that make sense', () => {
  expect(
    parseFilter({
      q: ' SL1 ',
      stepId: '7',
      from: '2026-02-30',
      to: '2026-03-01',
    }),
  ).toEqual({
    q: 'SL1',
    to: '2026-03-01',
  });
});

test('presets, headings and the calendar know month ends and leap years', () => {
  expect(presetRanges('2028-03-01').map(describeRange)).toEqual([
    '1 Mar 2028',
    '29 Feb 2028',
    '24 Feb – 1 Mar 2028',
    '1 Feb – 1 Mar 2028',
    '1 Feb – 29 Feb 2028',
  ]);
  expect(describeRange({ from: '2026-12-30', to: '2027-01-02' })).toBe(
    '30 Dec 2026 – 2 Jan 2027',
  );
  expect(dayHeading('2026-12-31', '2027-01-01')).toBe('Yesterday');

  const march = weeksOfMonth('2026-03-15');
  expect(march[0]).toEqual([...Array(6).fill(null), '2026-03-01']);
  expect(march[5]).toEqual([
    '2026-03-30',
    '2026-03-31',
    ...Array(5).fill(null),
  ]);
});
