/** Arrows, rings and lines over a photo. */
export const drawings = `
alter table photos add drawing text;
`;
