/** What a shipment's row said at its last import, and the columns that people chose for lists with certain headings. */
export const listImports = `
alter table shipments add imported_values jsonb;

-- A row finds its shipment by the reference that it had, however the shipment has been renamed.
drop index shipments_org_id_imported_as_idx;
create index shipments_by_first_listed on shipments (org_id, split_part(imported_as, chr(9), 1))
  where imported_as is not null;
create index shipments_by_last_listed on shipments (org_id, lower(imported_values ->> 'reference'))
  where imported_values is not null;

create table list_layouts (
  org_id uuid not null references organisations,
  hash text not null,
  headings text[] not null,
  fields text[] not null,
  date_order text,
  chosen_at instant not null default now(),
  primary key (org_id, hash)
);
`;
