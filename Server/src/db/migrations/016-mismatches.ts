/** What a shipment's photos show of its numbers, and where that is not what was expected. */
export const mismatches = `
alter table shipments
  drop flagged,
  add found_numbers jsonb not null default '{}',
  add mismatch_count integer not null default 0,
  add corrections jsonb[] not null default '{}',
  add flagged boolean not null generated always as (damage_count + failed_check_count + mismatch_count > 0) stored;
create index on shipments (org_id, updated_at, id) where flagged;

alter table photos
  drop flagged,
  add has_mismatch boolean not null default false,
  add flagged boolean not null generated always as (damage is not null or has_failed_check or has_mismatch) stored;
create index on photos (org_id, taken_at, id) where flagged;
create index on photos (org_id, shipment_id) where has_mismatch;

create temporary table number_tags on commit drop as
select tag.org_id, shipment_id, photo_id, kind, value,
  case when kind <> all(numbers_from_tags) then
    replace(value, '-', '') =
    replace(case kind when 'container' then container_no when 'booking' then booking_no else seal_no end, '-', '')
  end as is_expected -- Null where nothing is expected.
from photo_tags tag join shipments on (shipments.org_id, shipments.id) = (tag.org_id, shipment_id)
where valid and kind in ('container', 'booking', 'seal');

-- Kept out of the change feed, or every device would fetch every shipment again.
alter table shipments disable trigger note_change;
update shipments set found_numbers = found.numbers
from (
  select org_id, shipment_id, jsonb_object_agg(kind, numbers) as numbers
  from (
    select org_id, shipment_id, kind, array_agg(distinct value collate "C" order by value collate "C") as numbers
    from number_tags group by 1, 2, 3
  ) by_kind group by 1, 2
) found
where (found.org_id, found.shipment_id) = (shipments.org_id, shipments.id);
alter table shipments enable trigger note_change;

create temporary table wrong_tags on commit drop as
select number_tags.* from number_tags join (
  select org_id, shipment_id, kind from number_tags group by 1, 2, 3
  having case kind
    when 'seal' then not bool_or(is_expected)
    else coalesce(not bool_and(is_expected), kind = 'container' and count(distinct value) > 1)
  end
) wrong_kinds using (org_id, shipment_id, kind)
where is_expected is not true;

update photos set has_mismatch = true where (org_id, id) in (select org_id, photo_id from wrong_tags);

update shipments set mismatch_count = wrong.count, revision = revision + 1
from (
  select org_id, shipment_id, count(distinct (kind, case when kind <> 'seal' and not is_expected then value end))
  from wrong_tags group by 1, 2
) wrong
where (wrong.org_id, wrong.shipment_id) = (shipments.org_id, shipments.id);
`;
