export const tagSettings = `
alter table tag_items add settings jsonb not null default '{}';
alter table shipments add expected_plates text[] not null default '{}';
`;
