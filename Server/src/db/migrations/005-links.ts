/** What leaves the organisation: links to shipments, and the logo on their pages and on reports. */
export const links = `
create table links (
  org_id uuid not null,
  id uuid not null,
  shipment_id uuid not null,
  -- Half of the token. The other half is its signature, which is stored nowhere.
  selector text not null unique,
  email text,
  created_by uuid not null,
  created_at instant not null default now(),
  expires_at instant not null,
  revoked_at instant,
  view_count integer not null default 0,
  last_viewed_at instant,
  primary key (org_id, id),
  foreign key (org_id, shipment_id) references shipments on delete cascade,
  foreign key (org_id, created_by) references members
);
create index on links (org_id, shipment_id, created_at, id);

-- Small, and replaced in one transaction, so it is kept here and not in the file store.
create table logos (
  org_id uuid primary key references organisations,
  png bytea not null,
  width integer not null,
  height integer not null
);
`;
