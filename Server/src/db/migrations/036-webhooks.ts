/** Webhooks, their deliveries, and the exceptions that they have told of. */
export const webhooks = `
create table webhooks (
  org_id uuid not null references organisations,
  id uuid not null,
  url text not null,
  events text[] not null,
  secret_seed uuid not null default gen_random_uuid(),
  created_at instant not null default now(),
  primary key (org_id, id)
);

create table webhook_deliveries (
  org_id uuid not null,
  id uuid not null,
  webhook_id uuid not null,
  type text not null,
  -- No foreign key, since the delivery that tells of a deletion outlives its shipment.
  shipment_id uuid,
  shipment_reference text,
  body text not null,
  created_at instant not null default now(),
  queued_at instant not null default now(),
  status text not null default 'waiting' check (status in ('waiting', 'delivered', 'failed')),
  tries integer not null default 0,
  last_tried_at instant,
  next_try_at instant default now(),
  reason text,
  reply_status integer,
  expires_at instant,
  primary key (org_id, id),
  foreign key (org_id, webhook_id) references webhooks on delete cascade,
  check ((status = 'waiting') = (next_try_at is not null))
);
create index on webhook_deliveries (org_id, webhook_id, created_at, id);
create index on webhook_deliveries (org_id, webhook_id, status, last_tried_at);
create index on webhook_deliveries (org_id, webhook_id, next_try_at, id) where next_try_at is not null;
create index on webhook_deliveries (org_id, shipment_id);
create index on webhook_deliveries (expires_at);

create table announced_exceptions (
  org_id uuid not null,
  shipment_id uuid not null,
  hash text not null,
  primary key (org_id, shipment_id, hash),
  foreign key (org_id, shipment_id) references shipments on delete cascade
);
`;
