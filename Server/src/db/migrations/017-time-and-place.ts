/** Doubts about a device's clock, when waiting work was done, and where photos were taken. */
export const timeAndPlace = `
alter table organisations add record_location boolean not null default false;

alter table photos
  add clock_doubtful boolean not null default false,
  add device_time instant,
  add not_before instant,
  add location jsonb;

alter table shipments add creation_done_at instant, add submission_done_at instant;
alter table history add done_at instant;
`;
