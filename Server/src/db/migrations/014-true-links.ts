/** Which version of its shipment a report shows, a link's own layout and PDF, and what became of a mail. */
export const trueLinks = `
-- What is updated on a report is only the server's note of whether it is out of date, which is no news for devices.
drop trigger note_change on report_runs;
create trigger note_change after insert or delete on report_runs
  for each row execute function note_change('report');

alter table report_runs
  add template jsonb,
  add version text,
  add printed_name text,
  add shared_name text,
  add automatic boolean not null default false,
  add renewal boolean not null default false,
  add outdated boolean not null default false,
  add judged_on text;

update report_runs run set
  template = (
    select jsonb_build_object(
      'id', id, 'orgId', org_id, 'name', name, 'header', header, 'columns', columns,
      'photosPerRow', photos_per_row, 'runOnSubmit', run_on_submit
    )
    from report_templates where org_id = run.org_id and id = run.template_id
  ),
  printed_name = (select display_name from members where org_id = run.org_id and id = run.generated_by),
  -- Empty if nothing that it prints was written after it. The server then fills it in before it takes requests.
  version = (
    select '' from shipments shipment
    join organisations organisation on organisation.id = shipment.org_id
    join changes made on (made.org_id, made.kind, made.id) = (run.org_id, 'report', run.id)
    where (shipment.org_id, shipment.id) = (run.org_id, run.shipment_id)
      and shipment.updated_at <= run.generated_at
      -- The feed does not follow organisations, so only the rows themselves tell which was written last.
      and age(organisation.xmin) >= age(run.xmin)
      and not exists (
        select from (
          select 'template', run.template_id
          union
          select 'person', unnest(array[run.generated_by, shipment.created_by, shipment.submitted_by])
          union
          select 'person', taken_by from photos where org_id = run.org_id and shipment_id = shipment.id
          union
          select 'step', id from steps
          where org_id = run.org_id and master_id = shipment.master_id and shipment.status = 'draft'
          union
          select 'step', step_id from photos
          where org_id = run.org_id and shipment_id = shipment.id and not exists (
            select from step_snapshots frozen
            where (frozen.org_id, frozen.id) = (run.org_id, shipment.step_snapshot_id)
              and frozen.steps @> jsonb_build_array(jsonb_build_object('id', step_id))
          )
        ) printed (kind, id)
        -- Looked up one by one. As a join, it would read all that was written since, for each report.
        where made.xid < (
          select xid from changes
          where (org_id, kind, id) = (run.org_id, printed.kind, printed.id) and not deleted
        )
      )
      -- Such a report gives the date in a picked file as the time when it was taken.
      and not exists (
        select from photos
        where org_id = run.org_id and shipment_id = shipment.id and origin = 'gallery' and not imported
      )
  );
create index on report_runs (org_id, shipment_id) where version = '';

-- Devices get these again, with the time of creation that settles which of two runs on Submit.
update changes set xid = pg_current_xact_id()
where (org_id, kind, id) in (select org_id, 'template', id from report_templates where run_on_submit);

create domain mail_status as text check (value in ('waiting', 'sent', 'failed'));

-- Null in existing rows, since nobody noted what became of their mails.
alter table invitations add mail_status mail_status, add mail_reason text;
alter table links
  add mail_status mail_status,
  add mail_reason text,
  add message text,
  add template jsonb,
  add awaits_template boolean not null default true;

update links link set template = (
  select template from report_runs
  where org_id = link.org_id and shipment_id = link.shipment_id
  order by generated_at desc, id desc limit 1
);
update links set awaits_template = false where template is not null;

-- The PDF that was last made for a shipment's links, in each of their layouts.
create table link_pdfs (
  org_id uuid not null,
  shipment_id uuid not null,
  layout text not null,
  id uuid not null,
  version text not null,
  generated_at instant not null,
  pdf_path text not null,
  file_name text not null,
  page_count integer not null,
  size_bytes integer not null,
  primary key (org_id, shipment_id, layout),
  unique (org_id, id),
  constraint report_needs_its_shipment foreign key (org_id, shipment_id) references shipments on delete cascade
);

create table leases (
  org_id uuid not null,
  name text not null,
  id uuid not null,
  expires_at instant not null,
  primary key (org_id, name)
);
`;
