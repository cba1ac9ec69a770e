/** Retakes, work that an admin sends for a colleague, and who changed what. */
export const crossingWork = `
alter table photos
  add replaces uuid,
  add in_place_of jsonb,
  -- Like rejected_tags: what its upload was told.
  add not_replaced text;

alter table shipments
  add creation_sent_by uuid,
  add submission_sent_by uuid,
  add foreign key (org_id, creation_sent_by) references members,
  add foreign key (org_id, submission_sent_by) references members;

alter table history add sent_by uuid, add sent_by_name text, add replaced jsonb;
-- Leads from a photo to the shipments that it has been in, and costs an upload nothing.
create index on history (org_id, photo_id) where action = 'photo_moved_out';

-- For each field that has been changed, the member who last did so. These two have no history.
alter table steps add authors jsonb not null default '{}';
alter table report_templates add authors jsonb not null default '{}';
`;
