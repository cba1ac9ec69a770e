/** What was done to each shipment, and the text that is printed in its photos. */
export const proof = `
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

create table photo_texts (
  org_id uuid not null,
  photo_id uuid not null,
  read_by text not null check (read_by in ('device', 'server')),
  taken_at instant not null,
  text text not null,
  search_key text not null,
  primary key (org_id, photo_id, read_by),
  foreign key (org_id, photo_id) references photos on delete cascade
);
create index on photo_texts using gin (search_key gin_trgm_ops) with (gin_pending_list_limit = 128);

-- The photos whose text the server has yet to read. A backlog can be days long, which the job queue
-- would walk through each time it looked for other work.
create table unread_photos (
  org_id uuid not null,
  photo_id uuid not null,
  due_at instant not null default now(),
  attempts integer not null default 0,
  primary key (org_id, photo_id),
  foreign key (org_id, photo_id) references photos on delete cascade
);
create index on unread_photos (due_at);

create function note_unread() returns trigger language plpgsql as $$
begin
  insert into unread_photos values (new.org_id, new.id);
  return null;
end $$;
create trigger note_unread after insert on photos
  for each row execute function note_unread();
`;
