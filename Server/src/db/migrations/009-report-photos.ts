/** The photos that each report shows. One that exists is given all that it may show. */
export const reportPhotos = `
alter table report_runs add photo_ids uuid[] not null default '{}';

update report_runs run set photo_ids = array(
  select id from photos
  where org_id = run.org_id and shipment_id = run.shipment_id and received_at <= run.generated_at
  union
  select photo_id from history
  where org_id = run.org_id and shipment_id = run.shipment_id and at >= run.generated_at
    and action in ('photo_deleted', 'photo_moved_out')
);
`;
