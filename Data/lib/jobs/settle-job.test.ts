import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newShipment } from '../rules/new-shipment';
import { jobValuesOf, settleJob } from './settle-job';

const value = fc.constantFrom('A', 'B', 'C');
const edits = fc.record(
  {
    masterId: fc.constantFrom('stuffing', 'reefer'),
    sealNo: fc.option(value),
    customerId: fc.option(value),
    expected: fc.uniqueArray(
      fc.record({ tagItemId: fc.constantFrom('one', 'two'), value }),
      { selector: ({ tagItemId }) => tagItemId },
    ),
  },
  { requiredKeys: ['masterId'] },
);

function create({ masterId, ...fields }) {
  const identity = { id: 's', orgId: 'o', createdBy: 'k', createdAt: 'now' };
  return newShipment({ ...identity, masterId }, { reference: 'R1', ...fields });
}

test("a job never replaces a person's value, and its repeat changes nothing", () => {
  fc.assert(
    fc.property(edits, edits, edits, (first, byPerson, next) => {
      const last = jobValuesOf(create(first));
      const before = { ...create(first), ...byPerson };
      const { edit, crossed, kept, said } = settleJob(before, next, last);
      if (crossed.length > 0) return;
      const after = { ...before, ...edit };
      const [old, current] = [jobValuesOf(before), jobValuesOf(after)];
      for (const field of Object.keys({ ...last, ...old }))
        if (old[field] !== last[field]) expect(current[field]).toBe(old[field]);

      const repeat = settleJob(after, next, said);
      expect(repeat).toMatchObject({ crossed: [], said });
      expect(repeat.edit).toEqual({});
      expect(kept).toEqual(expect.arrayContaining(repeat.kept));
    }),
    { numRuns: 1000 },
  );
});

test('a shipment that no person has edited becomes what its job says', () => {
  fc.assert(
    fc.property(edits, edits, (first, next) => {
      const before = create(first);
      const settled = settleJob(before, next, jobValuesOf(before));
      expect(settled).toMatchObject({ crossed: [], kept: [] });
      const dropped = next.masterId !== first.masterId && { expected: [] };
      expect(jobValuesOf({ ...before, ...settled.edit })).toEqual(
        jobValuesOf({ ...before, ...dropped, ...next }),
      );
    }),
  );
});
