/** Every change is announced, so that servers can hold the feed's requests until there is one. */
export const announcedChanges = `
-- A server's connections are only told, and notify after their commit: see db/announcements.ts.
create function announce_change(organisation uuid) returns void language plpgsql as $$
begin
  if current_setting('stowshot.notifies_later', true) is distinct from 'on' then
    perform pg_notify('changes', organisation::text);
  elsif current_setting('stowshot.announced', true) is distinct from organisation::text then
    perform set_config('stowshot.announced', organisation::text, true);
    raise info using errcode = 'SS001', message = organisation::text;
  end if;
end $$;

create or replace function note_change() returns trigger language plpgsql as $$
begin
  insert into changes
  values (coalesce(new.org_id, old.org_id), tg_argv[0], coalesce(new.id, old.id), tg_op = 'DELETE', pg_current_xact_id())
  on conflict (org_id, kind, id) do update set deleted = excluded.deleted, xid = excluded.xid
  where not changes.deleted;
  if not found then
    raise integrity_constraint_violation using constraint = 'deleted_stays_deleted';
  end if;
  perform announce_change(coalesce(new.org_id, old.org_id));
  return null;
end $$;

create function note_organisation_change() returns trigger language plpgsql as $$
begin
  insert into changes values (new.id, 'organisation', new.id, false, pg_current_xact_id())
  on conflict (org_id, kind, id) do update set xid = excluded.xid;
  perform announce_change(new.id);
  return null;
end $$;
create trigger note_change after update on organisations
  for each row execute function note_organisation_change();

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform announce_change(org_id) from members where id = old.account_id and active;
  return null;
end $$;
create trigger announce_sign_out after delete on sessions
  for each row execute function announce_sign_out();

-- Every device that starts afresh lists the work in progress.
create index on shipments (org_id, updated_at, id) where status = 'draft' and revision > 0;
`;
