/** A template's layout and paper, and the labels that each tag has had. Snapshots remember some of those. */
export const reportLayouts = `
alter table report_templates
  add layout text not null default 'columns',
  add paper text not null default 'a4';

alter table tag_items add former_labels text[] not null default '{}';

update tag_items set former_labels = array_remove(seen.labels, label)
from (
  select org_id, (item->>'id')::uuid as id, array_agg(distinct item->>'label') as labels
  from step_snapshots, jsonb_path_query(steps, '$[*].items[*]') item
  group by 1, 2
) seen
where (seen.org_id, seen.id) = (tag_items.org_id, tag_items.id);
`;
