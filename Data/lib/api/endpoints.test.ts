import { expect, test } from 'vitest';
import * as z from 'zod';

import { endpoints } from './endpoints';

/** The paths in a schema at which a new value, or a raised limit, would make the whole reply unreadable. */
function brittlePaths(schema, path) {
  const { type, shape, element, innerType } = schema.def;
  if (type === 'catch') return [];
  const { maxLength, maxItems, maximum } = z.toJSONSchema(schema);
  if (
    ['enum', 'literal'].includes(type) ||
    maxLength ||
    maxItems ||
    maximum < 1e9
  )
    return [path];
  if (element ?? innerType) return brittlePaths(element ?? innerType, path);
  return Object.entries(shape ?? {}).flatMap(([name, field]) =>
    brittlePaths(field, `${path}.${name}`),
  );
}

test('an app can read every reply of a server that has new values and higher limits', () => {
  const paths = Object.entries(endpoints).flatMap(([name, { reply }]) =>
    reply ? brittlePaths(reply, name) : [],
  );
  expect(paths).toEqual([]);
});
