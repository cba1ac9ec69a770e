import fc from 'fast-check';
import { expect, test } from 'vitest';

import { item, photo, step, tag } from '../../../test/support/records';
import { summarisePhotos } from './photo-summary';
import { indexItems } from './shipment-steps';

const ITEMS = indexItems([
  step('sealing', [item('seal', 'seal'), item('note')]),
]);
const at = minute => new Date(Date.UTC(2027, 0, 5, 10, minute)).toISOString();

test("a shipment's card shows its first five photos, by time taken", () => {
  const photos = [6, 2, 4, 1, 5, 3].map(minute =>
    photo(`p${minute}`, 'sealing', [], at(minute)),
  );
  expect(summarisePhotos(photos, ITEMS)).toMatchObject({
    photoCount: 6,
    coverPhotoIds: ['p1', 'p2', 'p3', 'p4', 'p5'],
  });
});

test('a shipment is found by its valid numbers, not by flagged ones or by text', () => {
  const photos = [
    photo('a', 'sealing', [tag('seal', 'SL1234'), tag('note', 'Dry')]),
    photo('b', 'sealing', [tag('seal', 'S', { valid: false })]),
  ];
  expect(summarisePhotos(photos, ITEMS).taggedNumbers).toEqual(['SL1234']);
});

test("waiting photos laid over the server's summary give what the server will say once it has them", () => {
  const anyTag = fc.record({
    tagItemId: fc.constantFrom('seal', 'note'),
    value: fc.constantFrom('SL1', 'SL2'),
    valid: fc.boolean(),
  });
  const shots = fc.array(
    fc.tuple(fc.constantFrom('loading', 'sealing'), fc.array(anyTag)),
  );
  fc.assert(
    fc.property(shots, fc.nat(10), (taken, stored) => {
      const photos = taken.map(([stepId, tags], minute) =>
        photo(`p${minute}`, stepId, tags, at(minute)),
      );
      const earlier = summarisePhotos(photos.slice(0, stored), ITEMS);
      expect(summarisePhotos(photos.slice(stored), ITEMS, earlier)).toEqual(
        summarisePhotos(photos, ITEMS),
      );
    }),
  );
});
