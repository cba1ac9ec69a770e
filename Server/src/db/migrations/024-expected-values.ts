/** What a shipment's tags should hold, and those that hold something else or are out of their range. */
export const expectedValues = `
alter table shipments
  add expected jsonb[] not null default '{}',
  add expected_quantities jsonb[] not null default '{}',
  add tag_mismatches jsonb[] not null default '{}';
`;
