/** Triggers note every write, so no query can forget the feed. The note of a deletion is its tombstone. */
export const changeFeed = `
create table changes (
  org_id uuid not null,
  kind text not null,
  id uuid not null,
  deleted boolean not null,
  xid xid8 not null,
  primary key (org_id, kind, id)
);
create index on changes (org_id, xid, kind, id);

create table feed_epoch (epoch text not null);
insert into feed_epoch values ('');

create function note_change() returns trigger language plpgsql as $$
begin
  insert into changes
  values (coalesce(new.org_id, old.org_id), tg_argv[0], coalesce(new.id, old.id), tg_op = 'DELETE', pg_current_xact_id())
  on conflict (org_id, kind, id) do update set deleted = excluded.deleted, xid = excluded.xid
  where not changes.deleted;
  if not found then
    raise integrity_constraint_violation using constraint = 'deleted_stays_deleted';
  end if;
  return null;
end $$;

create trigger note_change after insert or update or delete on members
  for each row execute function note_change('person');
create trigger note_change after insert or update or delete on masters
for each row execute function note_change('master');
create trigger note_change after insert or update or delete on steps
  for each row execute function note_change('step');
create trigger note_change after insert or update or delete on report_templates
  for each row execute function note_change('template');
create trigger note_change after insert or update or delete on shipments
  for each row execute function note_change('shipment');
create trigger note_change after insert or update or delete on photos
  for each row execute function note_change('photo');
create trigger note_change after insert or update or delete on report_runs
  for each row execute function note_change('report');
`;
