import { expect, test } from 'vitest';

import { stepOf, STEPS } from '../../../test/support/report-content';
import { reportFileName } from './file-names';
import { cellRows, reportColumns, templateForSubmit } from './reports';

test('columns with the same label are told apart by their steps', () => {
  const steps = ['Before', 'After'].map(name =>
    stepOf(name, [], {
      items: [{ id: name, kind: 'text', label: 'Condition' }],
    }),
  );
  const labelsOf = ids => reportColumns(ids, steps).map(column => column.label);

  expect(labelsOf(['After', 'Before'])).toEqual([
    'Condition (After)',
    'Condition (Before)',
  ]);
  expect(labelsOf(['After'])).toEqual(['Condition']);
});

test('a deleted tag stays a column, under no title', () => {
  const step = stepOf('Loading', [['title', 'Count']], {
    archivedItems: [{ id: 'old', kind: 'text', label: 'Old' }],
  });

  expect(reportColumns(['Count', 'old', 'unknown'], [step])).toMatchObject([
    { label: 'Old', title: null, archived: true },
  ]);
});

test('on Submit, a checklist runs unless another template was made for the master', () => {
  const own = { columns: ['Seal'] };
  const foreign = { columns: ['of another master'] };
  const checklist = { ...foreign, layout: 'checklist' };

  expect(templateForSubmit([foreign, checklist], STEPS)).toBe(checklist);
  expect(templateForSubmit([checklist, own], STEPS)).toBe(own);
});

test('cells share a row only within one section', () => {
  const columns = reportColumns(
    [
      'Container',
      'Condition',
      'Remarks',
      'Pallet ID',
      'Order',
      'Packages',
      'Seal',
    ],
    STEPS,
  );

  expect(
    cellRows(columns, 2).map(row => [
      row.header,
      ...row.columns.map(column => column.label),
    ]),
  ).toEqual([
    [null, 'Container', 'Condition'],
    [null, 'Remarks'],
    ['Cargo label', 'Pallet ID', 'Order'],
    ['Count', 'Packages'],
    ['', 'Seal'],
  ]);
});

test.each([
  ['../PO 7: "a"', 'PO-7-a'],
  ['???', 'Shipment'],
])(
  'the report on %s is named for %s, its template and the local time',
  (reference, start) => {
    const report = {
      id: '01-7f3a',
      reference,
      generatedAt: '2027-01-31T23:30:00Z',
      timeZone: 'Europe/Rome',
    };
    expect(reportFileName(report, 'Claim/EU')).toBe(
      `${start} photo report 2027-02-01 00-30 Claim-EU 7F3A.pdf`,
    );
  },
);
