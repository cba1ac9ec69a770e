/** Old values get none: nobody knows which unit their authors meant. */
export const quantities = `
alter table photo_tags add column quantity jsonb;
`;
