/** Importing and exporting booking lists, and closing a day's shipments. */
export const dock = `
alter table shipments add imported_as text;
create index on shipments (org_id, imported_as) where imported_as is not null;
create index on shipments (org_id, lower(reference));
create index on shipments (org_id, created_at, id);
create index on shipments (org_id, submitted_at) where submitted_at is not null;
`;
