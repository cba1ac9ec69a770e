/**
 * Photos that are arriving in pieces. The sender keeps the photo until its receipt, so the tables are unlogged:
 * a crash of PostgreSQL empties them, and their bytes reach neither its log nor a replica.
 */
export const uploadPieces = `
create unlogged table uploads (
  org_id uuid not null,
  -- The photo's.
  id uuid not null,
  shipment_id uuid not null,
  sha256 text not null,
  size_bytes integer not null,
  expires_at instant not null,
  primary key (org_id, id),
  constraint upload_needs_its_shipment
    foreign key (org_id, shipment_id) references shipments on delete cascade
);

-- The pieces of one upload never overlap.
create unlogged table upload_pieces (
  org_id uuid not null,
  upload_id uuid not null,
  start integer not null,
  bytes bytea not null,
  primary key (org_id, upload_id, start),
  foreign key (org_id, upload_id) references uploads on delete cascade
);
-- A photo is compressed already.
alter table upload_pieces alter bytes set storage external;
`;
