/** What was done to each shipment. */
export const history = `
-- No foreign keys: an entry outlives what it tells of.
create table history (
  org_id uuid not null,
  shipment_id uuid not null,
  -- Not now(): a transaction may have begun long before it got the shipment's lock.
  at instant not null default clock_timestamp(),
  id uuid not null,
  by uuid not null,
  by_name text not null,
  action text not null,
  subject text,
  photo_id uuid,
  sha256 text,
  changes json not null,
  -- Only on a deletion: all that the shipment was found by.
  search_text text,
  primary key (org_id, shipment_id, at, id)
);
create index on history (org_id, at, id) where action = 'shipment_deleted';

create function refuse_rewriting() returns trigger language plpgsql as $$
begin
  raise 'History can only be added to';
end $$;
create trigger append_only before update or delete or truncate on history
  execute function refuse_rewriting();
`;
