/** Holds, erasure, and how long closed shipments are kept. */
export const keeping = String.raw`
-- The second counts how many of the shipment's revisions a hold has caused, which customers do not see.
alter table shipments add hold jsonb, add hold_revisions integer not null default 0;
create index on shipments (org_id, closed_at, id) where status = 'closed' and hold is null;
create index on shipments (org_id, closed_at) where hold is not null;

drop trigger tell_of_update on shipments;
create trigger tell_of_update after update on shipments
  for each row when (
    old.hold_revisions = new.hold_revisions and
    ((old.customer_id is not null and old.status <> 'draft') or (new.customer_id is not null and new.status <> 'draft'))
  ) execute function tell_of_shipment();

-- The rules refuse these first. This is for code that forgets to ask them.
create function keep_held() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'shipments' then
    raise integrity_constraint_violation using constraint = 'held_stays';
  elsif exists (select from shipments where org_id = old.org_id and id = old.shipment_id and hold is not null) then
    raise integrity_constraint_violation using constraint = 'held_stays';
  end if;
  return coalesce(new, old);
end $$;
create trigger keep_held before delete on shipments
  for each row when (old.hold is not null) execute function keep_held();
create trigger keep_held before delete on photos
  for each row execute function keep_held();
create trigger keep_held_in_place before update of shipment_id on photos
  for each row when (old.shipment_id <> new.shipment_id) execute function keep_held();

alter table organisations add keep_years integer;
create table keeping_choices (
  org_id uuid not null references organisations on delete cascade,
  id bigint generated always as identity,
  years integer,
  chosen_by uuid not null,
  chosen_at instant not null default clock_timestamp(),
  primary key (org_id, id)
);

-- An erasure may blank entries, and says so by this setting. Nothing may remove one.
create or replace function refuse_rewriting() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and current_setting('stowshot.erasing', true) = 'on' then
    return null;
  end if;
  raise 'History can only be added to';
end $$;
drop index history_org_id_at_id_idx;
create index on history (org_id, at, id) where action in ('shipment_deleted', 'shipment_erased', 'shipment_expired');
create index on history (org_id, photo_id) where action = 'photo_moved_in';

-- A change of its own, because devices must also hear of the erasure of a shipment that was deleted long ago.
create function note_erasure() returns trigger language plpgsql as $$
begin
  insert into changes values (new.org_id, 'erasure', new.shipment_id, false, pg_current_xact_id());
  perform announce_change(new.org_id);
  return null;
end $$;
create trigger note_erasure after insert on history
  for each row when (new.action in ('shipment_erased', 'shipment_expired')) execute function note_erasure();

-- The files that a shipment once had. A store with versions still holds them, so an erasure must know their keys.
create table former_files (
  org_id uuid not null,
  key text not null,
  shipment_id uuid not null,
  state text not null default 'removed' check (state in ('removed', 'refused', 'purged')),
  primary key (org_id, key)
);
create index on former_files (org_id, shipment_id);
create index on former_files (org_id, shipment_id) where state = 'refused';

create function note_former_file() returns trigger language plpgsql as $$
declare
  path text;
begin
  if tg_table_name = 'photos' then
    path = old.storage_path;
  else
    path = old.pdf_path;
  end if;
  insert into former_files values (old.org_id, path, old.shipment_id) on conflict do nothing;
  return null;
end $$;
create trigger note_former_file after delete on photos
  for each row execute function note_former_file();
create trigger note_former_file after delete on report_runs
  for each row execute function note_former_file();
create trigger note_former_file after delete on link_pdfs
  for each row execute function note_former_file();

alter table new_files add shipment_id uuid;
create index on new_files (org_id, shipment_id);

-- Finds the remembered replies that name a record, whatever their shape.
create function ids_in(text) returns uuid[] language sql immutable strict parallel safe
return array(select distinct found[1]::uuid from regexp_matches($1, '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}', 'g') found);

alter table idempotency_keys add org_id uuid;
create index on idempotency_keys using gin (ids_in(reply::text)) with (gin_pending_list_limit = 128);
-- The replies to imports, which quote shipments without their ids.
create index on idempotency_keys (org_id) where reply::text like '{"created":%';
`;
