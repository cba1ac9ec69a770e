/** Files stored lately, each with the id of the record that was about to name it. */
export const newFiles = `
create table new_files (
  org_id uuid not null,
  id uuid not null,
  key text primary key,
  noted_at instant not null default now()
);
`;
