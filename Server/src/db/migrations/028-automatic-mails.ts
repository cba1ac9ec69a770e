/** What makes Mail on Submit and the exception mail go out once for each shipment and recipient. */
export const automaticMails = `
alter table links add automatic boolean not null default false, add contact text;
create unique index on links (org_id, shipment_id, contact) where contact is not null;

create table exception_mails (
  org_id uuid not null,
  shipment_id uuid not null,
  member_id uuid not null,
  mail_status mail_status not null default 'waiting',
  mail_reason text,
  primary key (org_id, shipment_id, member_id),
  foreign key (org_id, shipment_id) references shipments on delete cascade,
  foreign key (org_id, member_id) references members
);
`;
