import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseUploadedTags } from './uploaded-tags';

const good = { tagItemId: crypto.randomUUID(), value: 'SL1234', source: 'ai' };

test('an upload may come without tags', () => {
  expect(parseUploadedTags(undefined)).toEqual({ edits: [], rejected: [] });
});

test.each(['[{', '{}', 'null'])(
  'tags sent as %j are rejected without costing the photo',
  json => {
    expect(parseUploadedTags(json)).toMatchObject({
      edits: [],
      rejected: [{ reason: 'Tags must be a JSON list of at most 500' }],
    });
  },
);

test('a good tag survives any junk beside it', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), junk => {
      const { edits, rejected } = parseUploadedTags(
        JSON.stringify([...junk, good]),
      );
      expect(edits).toEqual([good]);
      expect(rejected).toHaveLength(junk.length);
    }),
  );
});
