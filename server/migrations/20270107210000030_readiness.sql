-- The ids that phones gave to plant whose tag was already in the register.
create table asset_aliases (
  id uuid primary key,
  asset_id uuid not null references assets check (asset_id <> id)
);
create index on asset_aliases (asset_id);

create view asset_ids as
  select id, id as asset_id from assets union all select id, asset_id from asset_aliases;

-- An asset's safety is worked out from the four tables below and from its defects. They only grow,
-- so it does not depend on the order in which writes arrive.

create table asset_checks (
  asset_id uuid not null references assets,
  record_id uuid not null references records,
  template_id uuid not null,
  -- When it was first submitted, on the server's clock.
  at timestamptz not null,
  primary key (record_id, asset_id)
);
create index on asset_checks (asset_id, at);
create trigger append_only before update or delete or truncate on asset_checks
  execute function refuse_change();

-- An item that failed in any revision of a check.
create table check_failures (
  asset_id uuid not null references assets,
  record_id uuid not null references records,
  template_id uuid not null,
  field_key text not null,
  label text not null,
  critical boolean not null,
  at timestamptz not null,
  primary key (asset_id, record_id, field_key)
);
create index on check_failures (record_id);
create trigger append_only before update or delete or truncate on check_failures
  execute function refuse_change();

-- Its author, time and note are in its write.
create table service_returns (
  id uuid primary key,
  asset_id uuid not null references assets,
  project_id uuid not null,
  position integer not null,
  unique (project_id, position),
  foreign key (project_id, position) references writes
);
create index on service_returns (asset_id);
create trigger append_only before update or delete or truncate on service_returns
  execute function refuse_change();

-- After a restore, a clearance can come back before the check that it names.
create table clearances (
  asset_id uuid not null references assets,
  record_id uuid not null,
  field_key text not null,
  return_id uuid not null references service_returns,
  at timestamptz not null,
  primary key (asset_id, record_id, field_key, return_id)
);
create index on clearances (return_id);
create trigger append_only before update or delete or truncate on clearances
  execute function refuse_change();

-- So that an asset's mended defects are never read.
create index on defects (asset_id) where status in ('open', 'inProgress') and asset_id is not null;

-- Every setting is kept, since a register judges each day by the one that was then in force.
create table schedule_settings (
  org_id uuid not null references organisations,
  -- In the organisation's journal.
  position integer not null,
  asset_type text,
  project_id uuid,
  template_id uuid,
  -- Null ends the schedule.
  valid_days integer check (valid_days > 0),
  set_at timestamptz not null,
  primary key (org_id, position),
  foreign key (project_id, org_id) references projects (id, org_id),
  check ((asset_type is null) = (template_id is not null)),
  check ((project_id is null) = (template_id is null))
);
create index on schedule_settings (project_id);
create trigger append_only before update or delete or truncate on schedule_settings
  execute function refuse_change();

create view schedules as
  select * from (
    select distinct on (org_id, asset_type, project_id, template_id) * from schedule_settings
    order by org_id, asset_type, project_id, template_id, position desc) latest
  where valid_days is not null;
