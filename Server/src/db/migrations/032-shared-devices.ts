/** Devices that a crew shares, the PINs that unlock them, and members who have no account. */
export const sharedDevices = `
-- Generated at first, which fills the column without telling the feed that every member has changed.
alter table members add account_id uuid generated always as (id) stored;
alter table members alter account_id drop expression;
alter table members
  drop constraint members_id_email_display_name_fkey,
  add foreign key (account_id, email, display_name) references accounts (id, email, display_name) on update cascade,
  add last_day text,
  add pin_state text not null default 'none' check (pin_state in ('none', 'first', 'chosen')),
  add constraint only_operators_lack_an_address check (email <> '' or role = 'operator');

create function name_account() returns trigger language plpgsql as $$
begin
  new.account_id := new.id;
  return new;
end $$;
create trigger name_account before insert on members
  for each row when (new.email <> '') execute function name_account();

create table pins (
  org_id uuid not null,
  member_id uuid not null,
  version uuid not null default gen_random_uuid(),
  hash text,
  set_at instant not null default now(),
  primary key (org_id, member_id),
  foreign key (org_id, member_id) references members on delete cascade
);

create table devices (
  org_id uuid not null references organisations on delete cascade,
  id uuid not null,
  name text not null,
  site_id uuid,
  status text not null default 'waiting' check (status in ('waiting', 'enrolled', 'signed_out', 'revoked')),
  code_hash text not null unique,
  code_expires_at instant not null,
  -- It outlives the session, so that a revoked device is told so however late it asks.
  session_id uuid unique,
  created_at instant not null default now(),
  last_heard_at instant,
  photos_held integer,
  ended_at instant,
  primary key (org_id, id),
  constraint needs_its_site foreign key (org_id, site_id) references sites on delete set null (site_id)
);

create table device_workers (
  org_id uuid not null,
  member_id uuid not null,
  device_id uuid not null,
  has_unlocked boolean not null default false,
  wrong_tries integer not null default 0,
  last_try_at instant not null default now(),
  primary key (org_id, member_id, device_id),
  foreign key (org_id, member_id) references members on delete cascade,
  foreign key (org_id, device_id) references devices on delete cascade
);

alter table sessions alter account_id drop not null;

create function end_device_session() returns trigger language plpgsql as $$
begin
  delete from sessions where id = new.session_id;
  return null;
end $$;
create trigger sign_out_when_revoked after update of status on devices
  for each row when (new.status = 'revoked') execute function end_device_session();

create function note_device_sign_out() returns trigger language plpgsql as $$
begin
  update devices set status = 'signed_out', ended_at = now() where session_id = old.id and status = 'enrolled';
  perform announce_change(org_id) from devices where session_id = old.id;
  return null;
end $$;
create trigger note_device_sign_out after delete on sessions
  for each row when (old.account_id is null) execute function note_device_sign_out();
`;
