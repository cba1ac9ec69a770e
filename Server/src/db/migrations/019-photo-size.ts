/** The camera's photo size. Organisations that exist keep the size that they have had. */
export const photoSize = `
alter table organisations add photo_size text not null default 'full';
alter table organisations alter photo_size set default 'standard';
`;
