/** How much each organisation stores. Triggers keep the sums, so reading them takes no longer as photos pile up. */
export const storage = `
-- Apart from photos, since every change to one of those goes out to devices.
create table photo_sizes (
  org_id uuid not null,
  photo_id uuid not null,
  day date not null,
  -- Of its original and copies. Null until a job has measured it.
  bytes integer
);
insert into photo_sizes select org_id, id, (received_at at time zone 'UTC')::date from photos;
-- Only now, since checking all rows at once takes a fifth of the time.
alter table photo_sizes
  add primary key (org_id, photo_id),
  add foreign key (org_id, photo_id) references photos on delete cascade;
create index on photo_sizes (org_id, photo_id) where bytes is null;

-- Each change adds a row, because uploads would take turns at a shared one. A job merges each day's rows.
create table storage_changes (
  org_id uuid not null,
  day date not null,
  photos integer not null default 0,
  unmeasured integer not null default 0,
  photo_bytes bigint not null default 0,
  report_bytes bigint not null default 0
);
create index on storage_changes (org_id);

insert into storage_changes (org_id, day, photos, unmeasured)
select org_id, day, count(*), count(*) from photo_sizes group by 1, 2;
insert into storage_changes (org_id, day, report_bytes)
select org_id, (generated_at at time zone 'UTC')::date, sum(size_bytes) from (
  select org_id, generated_at, size_bytes from report_runs union all select org_id, generated_at, size_bytes from link_pdfs
) pdfs group by 1, 2;

-- A photo counts from the day that it arrived, however much later it is measured.
create function count_photo() returns trigger language plpgsql as $$
begin
  insert into storage_changes (org_id, day, photos, unmeasured, photo_bytes) values (
    coalesce(new.org_id, old.org_id),
    coalesce(new.day, (now() at time zone 'UTC')::date),
    (tg_op = 'INSERT')::integer - (tg_op = 'DELETE')::integer,
    (tg_op <> 'DELETE' and new.bytes is null)::integer - (tg_op <> 'INSERT' and old.bytes is null)::integer,
    coalesce(new.bytes, 0) - coalesce(old.bytes, 0)
  );
  return null;
end $$;
create trigger count_photo after insert or update or delete on photo_sizes
  for each row execute function count_photo();

create function count_pdf() returns trigger language plpgsql as $$
begin
  insert into storage_changes (org_id, day, report_bytes)
  values (coalesce(new.org_id, old.org_id), (now() at time zone 'UTC')::date, coalesce(new.size_bytes, -old.size_bytes));
  return null;
end $$;
create trigger count_pdf after insert or delete on report_runs
  for each row execute function count_pdf();
create trigger count_pdf after insert or delete on link_pdfs
  for each row execute function count_pdf();
`;
