import fc from 'fast-check';
import { expect, test } from 'vitest';

import { item, photo, step, tag } from '../../../test/support/records';
import { reviewTags, taggableItems, tagRefusal } from './tag-review';

const ITEMS = [
  item('heading', 'title'),
  item('box', 'container'),
  item('seal', 'seal'),
  item('customs', 'seal'),
  item('note'),
];
const edit = (tagItemId, value) => ({ tagItemId, value, source: 'manual' });
const review = (edits, held = [], elsewhere = []) =>
  reviewTags({ id: 'photo', tags: held }, edits, ITEMS, [
    ...held,
    ...elsewhere.map(each => ({ ...each, photoId: 'other' })),
  ]);

test('tags are saved in master order, and an invalid number is saved flagged', () => {
  expect(review([edit('note', 'Dry'), edit('box', 'csqu 305438 4')])).toEqual({
    tags: [tag('box', 'CSQU3054384', { valid: false }), tag('note', 'Dry')],
    rejected: [],
  });
});

test('an empty value clears its tag and leaves the others', () => {
  expect(
    review([edit('note', ' ')], [tag('seal', 'SL1234'), tag('note', 'Dry')])
      .tags,
  ).toEqual([tag('seal', 'SL1234')]);
});

test('a seal that another photo has is refused, and takes no other tag with it', () => {
  const { tags, rejected } = review(
    [edit('seal', 'sl 1234'), edit('note', 'Dry')],
    [tag('seal', 'SL0001')],
    [tag('seal', 'SL1234')],
  );
  expect(tags).toEqual([tag('seal', 'SL0001'), tag('note', 'Dry')]);
  expect(tagRefusal(rejected)).toMatchObject({
    status: 409,
    fields: { seal: 'Already tagged in this shipment' },
  });
});

test('seals that differ only in their dashes are duplicates, but a photo keeps the one that it has', () => {
  const isRefused = (value, held) =>
    review([edit('seal', value)], held, [tag('seal', 'ED-1002')]).rejected
      .length > 0;
  const stored = [tag('seal', 'ED1002')];
  expect(isRefused('ed 1002', [])).toBe(true);
  expect(isRefused('ed 1002', stored)).toBe(false);
  expect(isRefused('ED-10-02', stored)).toBe(true);
  expect(isRefused('ED-1002', [tag('seal', 'ED-1002')])).toBe(true);
});

test("a photo's own value, the same number on another item, and repeated text are no duplicates", () => {
  const edits = [
    edit('box', 'CSQU3054383'),
    edit('customs', 'SL1234'),
    edit('note', 'Dry'),
  ];
  const { rejected } = review(
    edits,
    [tag('box', 'CSQU3054383')],
    [tag('seal', 'SL1234'), tag('note', 'Dry')],
  );
  expect(tagRefusal(rejected)).toBeNull();
});

test.each([
  ['A title takes no value', edit('heading', 'x')],
  ["This tag does not belong to the photo's step", edit('stranger', 'x')],
  ['A tag may have at most 2000 characters', edit('note', 'x'.repeat(2001))],
  [
    'This value holds a character that cannot be stored',
    edit('note', '\ud83d'),
  ],
])('refused: %s', (reason, refused) => {
  expect(review([refused])).toMatchObject({ tags: [], rejected: [{ reason }] });
});

test('no order of edits puts one seal on two photos', () => {
  const change = fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('SL1234', 'sl 1234', 'ＳＬ１２３４', 'SL9999', ''),
  );
  fc.assert(
    fc.property(fc.array(change), changes => {
      const tagsOf = { a: [], b: [], c: [] };
      const all = () => Object.values(tagsOf).flat();
      for (const [id, value] of changes)
        tagsOf[id] = reviewTags(
          { id, tags: tagsOf[id] },
          [edit('seal', value)],
          ITEMS,
          all(),
        ).tags;
      const seals = all().map(({ value }) => value);
      expect(seals).toEqual([...new Set(seals)]);
      expect(['SL1234', 'SL9999']).toEqual(expect.arrayContaining(seals));
    }),
  );
});

test("a photo takes its step's items, archived ones too, and those it brought from another step", () => {
  const steps = [
    step('doors', [item('box'), item('dent')]),
    step('seal', [item('seal')], { archivedItems: [item('old')] }),
  ];
  expect(
    taggableItems(photo('photo', 'seal', [tag('box', 'x')]), steps).map(
      ({ id }) => id,
    ),
  ).toEqual(['box', 'seal', 'old']);
});
