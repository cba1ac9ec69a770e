/** So that one master is read, and a change to any is noticed, without reading the others' items. */
export const stepsByMaster = `
alter table steps add revision integer not null default 1;
create index on steps (org_id, master_id);
`;
