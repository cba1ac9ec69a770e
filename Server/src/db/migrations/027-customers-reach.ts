/** What a customer's viewers reach, and their own change feed. Triggers keep both, so no query can forget them. */
export const customersReach = `
-- Photos and reports repeat where their shipment is filed, so that a customer's or site's list reads one index.
alter table photos add customer_id uuid, add site_id uuid;
create index on photos (org_id, customer_id, taken_at, id) where customer_id is not null;
create index on photos (org_id, site_id, taken_at, id) where site_id is not null;

alter table report_runs add customer_id uuid, add for_customer boolean not null default false;
create index on report_runs (org_id, customer_id, template_id, generated_at, id)
  where customer_id is not null and not outdated;
create index on report_runs (org_id, customer_id, template_id, generated_by) where customer_id is not null;

create index on shipments (org_id, customer_id) where status = 'draft' and customer_id is not null;

-- The lock keeps the shipment from being filed elsewhere before the new row can be seen, and follow it.
create function copy_filing() returns trigger language plpgsql as $$
declare
  site uuid;
begin
  select customer_id, site_id into new.customer_id, site
  from shipments where org_id = new.org_id and id = new.shipment_id for share;
  if tg_table_name = 'photos' then
    new.site_id = site;
  end if;
  return new;
end $$;
create trigger copy_filing before insert or update of shipment_id on photos
  for each row execute function copy_filing();
create trigger copy_filing before insert on report_runs
  for each row execute function copy_filing();

create function pass_on_filing() returns trigger language plpgsql as $$
begin
  update photos set customer_id = new.customer_id, site_id = new.site_id
  where org_id = new.org_id and shipment_id = new.id;
  -- A report that was out of date while its shipment was filed elsewhere may be current again.
  update report_runs set customer_id = new.customer_id, outdated = false, judged_on = null
  where org_id = new.org_id and shipment_id = new.id;
  return null;
end $$;
create trigger pass_on_filing after update of customer_id, site_id on shipments
  for each row when ((old.customer_id, old.site_id) is distinct from (new.customer_id, new.site_id))
  execute function pass_on_filing();

-- No device holds those copies, so filing a shipment does not send its photos again.
drop trigger note_change on photos;
create trigger note_change after insert or delete on photos
  for each row execute function note_change('photo');
create trigger note_update after update on photos
  for each row when (
    old.shipment_id <> new.shipment_id
    or (old.customer_id, old.site_id) is not distinct from (new.customer_id, new.site_id)
  ) execute function note_change('photo');

-- The records that a shipment and its photos name. Its master stands for all of that master's steps.
create function mentions_of(organisation uuid, shipment uuid) returns table (kind text, id uuid)
language plpgsql stable rows 10 as $$
declare
  own shipments;
begin
  select * into own from shipments where org_id = organisation and shipments.id = shipment;
  return query
  select * from (
    values ('master', own.master_id), ('snapshot', own.step_snapshot_id), ('site', own.site_id),
      ('person', own.created_by), ('person', own.creation_sent_by),
      ('person', own.submitted_by), ('person', own.submission_sent_by)
    union
    select 'person', (correction ->> 'by')::uuid from unnest(own.corrections) correction
    union
    select of_photo.* from photos photo, lateral (
      values ('person', photo.taken_by), ('step', photo.step_id)
      union all
      select 'step', (select step_id from tag_items item where item.org_id = organisation and item.id = tag_item_id)
      from photo_tags where org_id = organisation and photo_id = photo.id
    ) of_photo
    where photo.org_id = organisation and photo.shipment_id = shipment
    except
    select 'step', steps.id from steps where org_id = organisation and master_id = own.master_id
  ) named (kind, id)
  where named.id is not null;
end $$;

-- Those of every shipment that a customer reaches. Asked afresh, each question would read all the customer's photos.
create table mentions (
  org_id uuid not null,
  customer_id uuid not null,
  shipment_id uuid not null,
  kind text not null,
  id uuid not null,
  primary key (org_id, customer_id, kind, id, shipment_id)
);
create index on mentions (org_id, shipment_id);

-- Like the table changes, for each customer. What is "deleted" here has left their reach, and may come back.
create table customer_changes (
  org_id uuid not null,
  customer_id uuid not null,
  kind text not null,
  id uuid not null,
  deleted boolean not null,
  xid xid8 not null,
  -- Of a photo or report: the shipment in which they last saw it.
  shipment_id uuid,
  primary key (org_id, customer_id, kind, id)
);
create index on customer_changes (org_id, customer_id, xid, kind, id);
create index on customer_changes (org_id, shipment_id) where kind = 'photo';

create function tell_customer(
  organisation uuid, customer uuid, of_kind text, ids uuid[], shipment uuid default null, gone boolean default false
) returns void language plpgsql as $$
begin
  insert into customer_changes
  select organisation, customer, of_kind, unnest(ids), gone, pg_current_xact_id(), shipment
  on conflict (org_id, customer_id, kind, id)
  do update set deleted = excluded.deleted, xid = excluded.xid, shipment_id = excluded.shipment_id;
  perform announce_change(organisation, customer);
end $$;

create function tell_of_shipment() returns trigger language plpgsql as $$
declare
  former uuid := case when old.status <> 'draft' then old.customer_id end;
  present uuid := case when new.status <> 'draft' then new.customer_id end;
  photo_ids uuid[];
begin
  if former is not null then
    delete from mentions where org_id = old.org_id and shipment_id = old.id;
    if former is distinct from present then
      perform tell_customer(old.org_id, former, 'shipment', array[old.id], gone => true);
    end if;
  end if;
  if present is null then
    return null;
  end if;

  insert into mentions select new.org_id, present, new.id, * from mentions_of(new.org_id, new.id);
  perform tell_customer(new.org_id, present, 'shipment', array[new.id]);
  if former is distinct from present then
    photo_ids = array(select id from photos where org_id = new.org_id and shipment_id = new.id);
    -- A device that never heard of the shipment's leaving still holds the photos that it has lost since.
    perform tell_customer(new.org_id, present, 'photo', array(
      select id from customer_changes
      where org_id = new.org_id and shipment_id = new.id and kind = 'photo' and customer_id = present
        and not deleted and id <> all(photo_ids)
    ), gone => true);
    perform tell_customer(new.org_id, present, 'photo', photo_ids, new.id);
    perform tell_customer(new.org_id, present, 'report', array(
      select id from report_runs where org_id = new.org_id and shipment_id = new.id
    ), new.id);
  end if;
  return null;
end $$;
create trigger tell_of_insert after insert on shipments
  for each row when (new.customer_id is not null and new.status <> 'draft') execute function tell_of_shipment();
create trigger tell_of_update after update on shipments
  for each row when (
    (old.customer_id is not null and old.status <> 'draft') or (new.customer_id is not null and new.status <> 'draft')
  ) execute function tell_of_shipment();
create trigger tell_of_delete after delete on shipments
  for each row execute function tell_of_shipment();

create function tell_of_part() returns trigger language plpgsql as $$
begin
  perform tell_customer(org_id, customer_id, tg_argv[0], array[new.id], id)
  from shipments where org_id = new.org_id and id = new.shipment_id and customer_id is not null and status <> 'draft';
  return null;
end $$;
create trigger tell_customer after insert or update of revision on photos
  for each row when (new.customer_id is not null) execute function tell_of_part('photo');
create trigger tell_customer after insert on report_runs
  for each row when (new.customer_id is not null) execute function tell_of_part('report');

-- Of a record that shipments share, tells each customer that reaches it.
create function tell_customers() returns trigger language plpgsql as $$
declare
  of_kind text := tg_argv[0];
  changed jsonb := to_jsonb(new);
  organisation uuid := coalesce(changed ->> 'org_id', changed ->> 'id');
  master uuid := changed ->> 'master_id';
  -- A viewer's own customers, before and after.
  ties uuid[] := array[to_jsonb(old) ->> 'customer_id', changed ->> 'customer_id'];
begin
  perform tell_customer(organisation, customer.id, of_kind, array[new.id])
  from customers customer
  where org_id = organisation and (
    of_kind = 'organisation' or (of_kind, customer.id) = ('customer', new.id) or customer.id = any(ties)
    or (
      select true from mentions
      where (org_id, customer_id, kind, id) = (organisation, customer.id, of_kind, new.id) limit 1
    ) or (
      select true from mentions
      where (org_id, customer_id, kind, id) = (organisation, customer.id, 'master', master) limit 1
    )
  );
  return null;
end $$;
create trigger tell_customers after update on organisations
  for each row execute function tell_customers('organisation');
create trigger tell_customers after insert or update on customers
  for each row execute function tell_customers('customer');
create trigger tell_customers after update on members
  for each row execute function tell_customers('person');
create trigger tell_customers after update on sites
  for each row execute function tell_customers('site');
create trigger tell_customers after update on masters
  for each row execute function tell_customers('master');
create trigger tell_customers after insert or update on steps
  for each row execute function tell_customers('step');

-- A customer's viewers are an audience of their own, so that nobody else's work has their feed read.
drop function announce_change;
create function announce_change(organisation uuid, customer uuid default null) returns void language plpgsql as $$
declare
  audience text := concat_ws(' ', organisation, customer);
begin
  if current_setting('stowshot.notifies_later', true) is distinct from 'on' then
    perform pg_notify('changes', audience);
  elsif current_setting('stowshot.announced', true) is distinct from audience then
    perform set_config('stowshot.announced', audience, true);
    raise info using errcode = 'SS001', message = audience;
  end if;
end $$;

create or replace function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform announce_change(org_id, customer_id) from members where id = old.account_id and active;
  return null;
end $$;
`;
