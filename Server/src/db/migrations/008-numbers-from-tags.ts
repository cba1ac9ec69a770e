/** Which of a shipment's numbers a tag filled. Those that exist count as typed. */
export const numbersFromTags = `
alter table shipments add numbers_from_tags text[] not null default '{}';
`;
