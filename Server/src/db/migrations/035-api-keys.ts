/** Keys for other systems, and the numbers by which those know their shipments. */
export const apiKeys = `
-- Records name their author by a member's id, so a key that can write has a row here. It stays active once the key
-- is revoked, so that its work keeps its name.
alter table members
  add is_key boolean not null default false,
  add constraint a_key_is_no_person check (not is_key or (active and email = '' and pin_state = 'none'));

create table api_keys (
  org_id uuid not null references organisations on delete cascade,
  id uuid not null unique,
  name text not null,
  role text not null check (role in ('viewer', 'operator')),
  hash text not null unique,
  last_four text not null,
  created_by uuid not null,
  created_at instant not null default now(),
  last_used_at instant,
  revoked_at instant,
  primary key (org_id, id),
  foreign key (org_id, created_by) references members
);

-- Wakes the change feed, which then refuses the requests that it holds for this key.
create function announce_revocation() returns trigger language plpgsql as $$
begin
  perform announce_change(new.org_id);
  return null;
end $$;
create trigger announce_revocation after update of revoked_at on api_keys
  for each row execute function announce_revocation();

alter table shipments add job_no text, add job_values jsonb;
create unique index on shipments (org_id, job_no) where job_no is not null;

-- It has no foreign key, since it must outlive the shipment.
create table job_numbers (
  org_id uuid not null references organisations on delete cascade,
  hash text not null,
  shipment_id uuid not null,
  primary key (org_id, hash)
);
`;
