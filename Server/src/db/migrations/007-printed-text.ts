/** The text that is printed in photos, for search. */
export const printedText = `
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
