/** Who had a hand in each PIN, and a site that cannot be deleted from under its shared devices. */
export const pinHistory = `
create table pin_events (
  org_id uuid not null,
  member_id uuid not null,
  position bigint generated always as identity,
  kind text not null check (kind in ('issued', 'reset', 'printed', 'chosen', 'changed', 'removed')),
  pin_version uuid not null,
  admin_id uuid,
  device_name text,
  at instant not null default now(),
  primary key (org_id, member_id, position),
  unique (org_id, member_id, pin_version, kind, admin_id),
  foreign key (org_id, member_id) references members on delete cascade,
  foreign key (org_id, admin_id) references members
);

-- Of the PINs that there are, only the time is known.
insert into pin_events (org_id, member_id, kind, pin_version, at)
select org_id, member_id, case when hash is null then 'issued' else 'chosen' end, version, set_at from pins;

alter table devices
  drop constraint needs_its_site,
  add constraint needs_its_site foreign key (org_id, site_id) references sites;
`;
