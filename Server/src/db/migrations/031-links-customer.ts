/** A link keeps the customer that its shipment had when it was made, and whether a person has sent it again. */
export const linksCustomer = `
alter table links add customer_id uuid, add resent boolean not null default false;
create index on links (org_id, created_at, id) where mail_reason is not null and revoked_at is null;
`;
