/**
 * What an organisation records. Every key starts with the organisation, so no row can point into another
 * one, and an id that a device chose cannot collide with a stranger's.
 */
export const shipments = `
create extension if not exists pg_trgm;

create table masters (
  org_id uuid not null references organisations,
  id uuid not null,
  name text not null,
  archived boolean not null default false,
  created_at instant not null default now(),
  primary key (org_id, id)
);

create table steps (
  org_id uuid not null,
  id uuid not null,
  master_id uuid not null,
  name text not null,
  hint text not null default '',
  min_photos integer not null default 0,
  position integer not null,
  archived boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id, master_id) references masters
);

create table tag_items (
  org_id uuid not null,
  id uuid not null,
  step_id uuid not null,
  kind text not null,
  label text not null,
  required boolean not null,
  position integer not null,
  archived boolean not null default false,
  primary key (org_id, id),
  unique (org_id, id, kind),
  foreign key (org_id, step_id) references steps
);
create index on tag_items (org_id, step_id);

create table step_snapshots (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  hash text not null,
  steps jsonb not null,
  primary key (org_id, id),
  unique (org_id, hash)
);

create table shipments (
  org_id uuid not null,
  id uuid not null,
  master_id uuid not null,
  reference text not null,
  container_no text,
  booking_no text,
  seal_no text,
  status text not null check (status in ('draft', 'submitted', 'closed')),
  step_snapshot_id uuid check ((step_snapshot_id is null) = (status = 'draft')),
  created_by uuid not null,
  created_at instant not null,
  updated_at instant not null,
  submitted_by uuid,
  submitted_at instant,
  closed_at instant,
  revision integer not null,
  -- The row of a booking list that created it.
  imported_as text,
  -- The summary of its photos, kept here so that a list reads one row for each shipment.
  photo_count integer not null,
  step_photo_counts jsonb not null default '{}',
  damage_count integer not null default 0,
  failed_check_count integer not null default 0,
  flagged boolean not null generated always as (damage_count + failed_check_count > 0) stored,
  cover_photo_ids uuid[] not null,
  coverage jsonb not null,
  tagged_numbers text[] not null,
  search_text text not null,
  primary key (org_id, id),
  foreign key (org_id, master_id) references masters,
  foreign key (org_id, step_snapshot_id) references step_snapshots,
  foreign key (org_id, created_by) references members,
  foreign key (org_id, submitted_by) references members
);
create index on shipments (org_id, updated_at, id);
create index on shipments (org_id, status, updated_at, id);
create index on shipments (org_id, updated_at, id) where flagged;
create index on shipments (org_id, imported_as) where imported_as is not null;
create index on shipments (org_id, lower(reference));
create index on shipments (org_id, created_at, id);
create index on shipments (org_id, submitted_at) where submitted_at is not null;
-- Every search reads all of a trigram index's pending entries, so they are merged in well before the usual 4 MB.
create index on shipments using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 128);

create table photos (
  org_id uuid not null,
  id uuid not null,
  shipment_id uuid not null,
  step_id uuid not null,
  storage_path text not null,
  sha256 text not null,
  media_type text not null,
  width integer not null,
  height integer not null,
  origin text not null,
  taken_by uuid not null,
  taken_at instant not null,
  imported boolean not null,
  received_at instant not null,
  added_after_submission boolean not null,
  ocr_text text,
  damage jsonb,
  -- Repeats what its tags say, so that the filter reads one small index.
  has_failed_check boolean not null default false,
  flagged boolean not null generated always as (damage is not null or has_failed_check) stored,
  -- What its upload was told, so that a repeat after a lost reply is told the same.
  rejected_tags json not null,
  revision integer not null default 0,
  primary key (org_id, id),
  unique (org_id, shipment_id, taken_at, id),
  foreign key (org_id, shipment_id) references shipments on delete cascade,
  foreign key (org_id, step_id) references steps,
  foreign key (org_id, taken_by) references members
);
create index on photos (org_id, taken_at, id);
create index on photos (org_id, step_id, taken_at, id);
create index on photos (org_id, taken_by, taken_at, id);
create index on photos (org_id, taken_at, id) where flagged;

-- A tag repeats its photo's shipment and time and its item's kind, for searching and for the rule on
-- duplicates. The foreign keys keep those copies true.
create table photo_tags (
  org_id uuid not null,
  photo_id uuid not null,
  tag_item_id uuid not null,
  shipment_id uuid not null,
  taken_at instant not null,
  kind text not null check (kind <> 'title'),
  value text not null check (value <> ''),
  search_key text not null,
  source text not null,
  valid boolean not null,
  primary key (org_id, photo_id, tag_item_id),
  foreign key (org_id, shipment_id, taken_at, photo_id)
    references photos (org_id, shipment_id, taken_at, id) on update cascade on delete cascade,
  constraint tag_keeps_its_kind foreign key (org_id, tag_item_id, kind) references tag_items (org_id, id, kind)
);
-- Hashed, because an invalid number is kept too, and can be longer than an index entry.
create unique index number_once_in_a_shipment on photo_tags (org_id, shipment_id, tag_item_id, md5(value))
  where kind in ('container', 'booking', 'seal');
create index on photo_tags using gin (search_key gin_trgm_ops) with (gin_pending_list_limit = 128);

create table report_templates (
  org_id uuid not null references organisations,
  id uuid not null,
  name text not null,
  header text not null,
  columns uuid[] not null,
  photos_per_row integer not null,
  run_on_submit boolean not null default false,
  created_at instant not null default now(),
  primary key (org_id, id)
);

-- A run outlives its template, so template_id is no foreign key.
create table report_runs (
  org_id uuid not null,
  id uuid not null,
  template_id uuid not null,
  template_name text not null,
  shipment_id uuid not null,
  shipment_reference text not null,
  generated_by uuid not null,
  generated_at instant not null default now(),
  pdf_path text not null,
  file_name text not null,
  page_count integer not null,
  size_bytes integer not null,
  primary key (org_id, id),
  constraint report_needs_its_shipment foreign key (org_id, shipment_id) references shipments on delete cascade,
  foreign key (org_id, generated_by) references members
);
create index on report_runs (org_id, generated_at, id);
create index on report_runs (org_id, shipment_id, generated_at, id);
`;
