/** Several masters, what a step asks for, and what is flagged: damage and failed checks. */
export const procedures = `
alter table masters add archived boolean not null default false;
create trigger note_change after insert or update or delete on masters
  for each row execute function note_change('master');

alter table steps
  add hint text not null default '',
  add min_photos integer not null default 0;

alter table shipments
  add step_photo_counts jsonb not null default '{}',
  add damage_count integer not null default 0,
  add failed_check_count integer not null default 0,
  add flagged boolean not null generated always as (damage_count + failed_check_count > 0) stored;
create index on shipments (org_id, updated_at, id) where flagged;

alter table photos
  add damage jsonb,
  -- Repeats what its tags say, so that the filter reads one small index.
  add has_failed_check boolean not null default false,
  add flagged boolean not null generated always as (damage is not null or has_failed_check) stored;
create index on photos (org_id, taken_at, id) where flagged;
`;
