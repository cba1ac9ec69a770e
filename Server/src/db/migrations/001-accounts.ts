/** Who people are, and which organisation they work in. */
export const accounts = `
create domain instant as timestamptz(3);
create domain member_role as text check (value in ('admin', 'operator', 'viewer'));

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  password_hash text not null,
  unique (id, email, display_name)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  generation integer not null default 0,
  confirmed_at instant,
  expires_at instant not null
);
create index on sessions (account_id);

create table organisations (
  id uuid primary key,
  name text not null,
  qr_split_length integer not null,
  time_zone text not null,
  logo_id uuid,
  created_at instant not null default now()
);

-- An account's place in one organisation, under the account's id. The foreign key keeps the address and
-- name current, so an organisation's queries never need the accounts table.
create table members (
  org_id uuid not null references organisations,
  id uuid not null,
  email text not null,
  display_name text not null,
  role member_role not null,
  active boolean not null default true,
  created_at instant not null default now(),
  primary key (org_id, id),
  foreign key (id, email, display_name) references accounts (id, email, display_name) on update cascade
);
create index on members (id);
create unique index one_organisation_at_a_time on members (id) where active;

create function end_sessions() returns trigger language plpgsql as $$
begin
  delete from sessions where account_id = new.id;
  return null;
end $$;
create trigger sign_out_when_removed after update of active on members
  for each row when (old.active and not new.active) execute function end_sessions();

create table invitations (
  org_id uuid not null references organisations,
  id uuid not null,
  email text not null,
  role member_role not null,
  status text not null default 'open' check (status in ('open', 'accepted', 'withdrawn')),
  invited_by uuid not null,
  created_at instant not null default now(),
  expires_at instant not null,
  primary key (org_id, id),
  foreign key (org_id, invited_by) references members
);
create unique index on invitations (org_id, email) where status = 'open';

create table mailed_codes (
  hash text primary key,
  purpose text not null check (purpose in ('signUp', 'reset', 'invitation')),
  email text not null,
  org_id uuid,
  invitation_id uuid check ((invitation_id is not null) = (purpose = 'invitation')),
  expires_at instant not null,
  foreign key (org_id, invitation_id) references invitations match full
);
create index on mailed_codes (email);

create table idempotency_keys (
  hash text primary key,
  input_hash text not null,
  reply json,
  expires_at instant not null
);
create index on idempotency_keys (expires_at);

-- The layout that rate-limiter-flexible works on.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
