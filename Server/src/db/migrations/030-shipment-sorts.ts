/** An index for each column that the table of shipments sorts by. `sort_key` is `toSortKey` of Data. */
export const shipmentSorts = String.raw`
create function sort_key(text) returns text language sql immutable parallel safe
return regexp_replace(regexp_replace(lower($1), '[0-9]+', '000000000000\&', 'g'), '0*([0-9]{12,})', '\1', 'g');

create index on shipments (org_id, sort_key(reference) collate "C");
create index on shipments (org_id, container_no collate "C");
create index on shipments (org_id, booking_no collate "C");
create index on shipments (org_id, seal_no collate "C");
create index on shipments (org_id, master_id, updated_at, id);
create index on shipments (org_id, due_at, updated_at, id) where due_at is not null;
create index on shipments (org_id, photo_count, updated_at, id);
create index on shipments (org_id, (damage_count + failed_check_count + mismatch_count), updated_at, id);
`;
