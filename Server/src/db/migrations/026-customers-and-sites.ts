/** Whose a shipment is, where it is worked and by when. The foreign keys keep a customer or site that is in use. */
export const customersAndSites = `
create table customers (
  org_id uuid not null references organisations,
  id uuid not null,
  name text not null,
  contacts text[] not null default '{}',
  mail_on_submit boolean not null default false,
  archived boolean not null default false,
  authors jsonb not null default '{}',
  created_at instant not null default now(),
  primary key (org_id, id)
);
create trigger note_change after insert or update or delete on customers
  for each row execute function note_change('customer');

create table sites (
  org_id uuid not null references organisations,
  id uuid not null,
  name text not null,
  time_zone text not null,
  archived boolean not null default false,
  authors jsonb not null default '{}',
  created_at instant not null default now(),
  primary key (org_id, id)
);
create trigger note_change after insert or update or delete on sites
  for each row execute function note_change('site');

alter table shipments
  add customer_id uuid,
  add site_id uuid,
  add due_at instant,
  add constraint needs_its_customer foreign key (org_id, customer_id) references customers,
  add constraint needs_its_site foreign key (org_id, site_id) references sites;
create index on shipments (org_id, customer_id, updated_at, id) where customer_id is not null;
create index on shipments (org_id, site_id, updated_at, id) where site_id is not null;

alter table members
  add customer_id uuid,
  add home_site_id uuid,
  add mail_on_exception boolean not null default false,
  add constraint only_viewers_have_a_customer check (customer_id is null or role = 'viewer'),
  add constraint needs_its_customer foreign key (org_id, customer_id) references customers,
  add constraint needs_its_site foreign key (org_id, home_site_id) references sites;

alter table invitations
  add customer_id uuid,
  add home_site_id uuid,
  add constraint only_viewers_have_a_customer check (customer_id is null or role = 'viewer'),
  add constraint needs_its_customer foreign key (org_id, customer_id) references customers,
  add constraint needs_its_site foreign key (org_id, home_site_id) references sites;

alter table organisations
  add customer_template_id uuid,
  add constraint needs_its_template foreign key (id, customer_template_id) references report_templates
    on delete set null (customer_template_id);
`;
