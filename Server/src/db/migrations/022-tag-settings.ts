export const tagSettings = `
alter table tag_items add settings jsonb not null default '{}';
`;
