-- `position` is the journal entry that last changed a row. Pulls read rows in that order.

create table template_versions (
  id uuid not null,
  version integer not null check (version > 0),
  org_id uuid not null references organisations,
  kind text not null check (kind in ('form', 'inspection', 'briefing', 'assetCheck')),
  title text not null check (title <> ''),
  fields json not null check (json_typeof(fields) = 'array'),
  content text,
  asset_type text check ((kind = 'assetCheck') = (asset_type is not null)),
  induction boolean not null check (kind = 'briefing' or not induction),
  -- False once it is superseded or withdrawn.
  published boolean not null,
  bytes integer not null,
  position integer not null,
  primary key (id, version),
  unique (id, version, org_id, kind),
  unique (org_id, position)
);
create unique index on template_versions (id) where published;
create trigger kept before delete or truncate on template_versions execute function refuse_change();
create trigger content_fixed before update on template_versions
  for each row execute function refuse_change_except('published', 'position');

-- A template's next version while it is being built. It shares the template's id.
create table template_drafts (
  id uuid primary key,
  org_id uuid not null references organisations,
  kind text not null check (kind in ('form', 'inspection', 'briefing', 'assetCheck')),
  draft json not null,
  saved_by uuid,
  saved_at timestamptz not null,
  foreign key (saved_by, org_id) references users (id, org_id)
);
create index on template_drafts (org_id);
create index on template_drafts (saved_by);

create table assets (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  tag text not null check (tag <> ''),
  name text not null check (name <> ''),
  type text not null check (type <> ''),
  last_check_at timestamptz,
  certificate_expires_on date,
  -- When someone last said that it stands on this project.
  placed_at timestamptz not null,
  position integer not null,
  constraint assets_tag_unique unique (org_id, tag),
  unique (id, org_id),
  unique (project_id, position),
  foreign key (project_id, org_id) references projects (id, org_id)
);
create index on assets (org_id, lower(tag));

create table documents (
  id uuid primary key,
  project_id uuid not null references projects,
  folder text not null,
  name text not null check (name <> ''),
  revision integer not null,
  withdrawn boolean not null default false,
  position integer not null,
  unique (project_id, position)
);
-- Hashed, since a path can be longer than an index entry.
create unique index documents_name_unique on documents (project_id, md5(folder || '/' || name))
  where not withdrawn;

create table document_revisions (
  document_id uuid not null references documents,
  revision integer not null check (revision > 0),
  mime text not null,
  remote_key text not null unique,
  bytes integer not null check (bytes >= 0),
  sha256 sha256 not null,
  md5 text not null,
  created_at timestamptz not null,
  primary key (document_id, revision)
);
create trigger append_only before update or delete or truncate on document_revisions
  execute function refuse_change();
alter table documents add foreign key (id, revision) references document_revisions
  deferrable initially deferred;

-- What has left a project, so that phones drop it.
create table removals (
  project_id uuid not null references projects,
  id uuid not null,
  type text not null check (type in ('asset', 'document')),
  position integer not null,
  primary key (id, project_id),
  unique (project_id, position)
);
