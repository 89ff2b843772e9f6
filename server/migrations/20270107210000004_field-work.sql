-- Every accepted or conflicting write, exactly as it was hashed. A record's revisions are its
-- writes of type 'record'.
create table writes (
  project_id uuid not null,
  position integer not null,
  author_id uuid not null references users,
  id uuid not null,
  hash sha256 not null,
  type text not null check (type in (
    'record', 'review', 'defect', 'defectEvent', 'clockEvent', 'siteAsset', 'serviceReturn')),
  -- The record, defect, clock event or asset that it belongs to.
  owner_id uuid not null,
  reference integer,
  -- The error code that it was answered with, or null when it was accepted.
  conflict text,
  taken_in boolean not null,
  -- When the person acted, on the server's clock.
  acted_at timestamptz not null,
  received_at timestamptz not null check (received_at >= acted_at),
  clock_error_ms bigint,
  body text not null,
  primary key (project_id, position),
  unique (author_id, id, hash),
  foreign key (project_id, position) references journal_entries
);
create index on writes (owner_id, position);
create trigger append_only before update or delete or truncate on writes
  execute function refuse_change();

create table records (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  reference integer not null check (reference > 0),
  kind text not null
    check (kind in ('form', 'inspection', 'briefing', 'diary', 'daywork', 'assetCheck')),
  template_id uuid,
  template_version integer,
  author_id uuid not null,
  asset_id uuid,
  date date not null,
  status text not null check (status in ('submitted', 'approved', 'returned')),
  revision sha256 not null,
  -- The current revision as JSON, less the fields that the server decides, ready to be sent.
  content text not null,
  -- False when the client sent no list of its files.
  lists_media boolean not null,
  submitted_at timestamptz not null,
  received_at timestamptz not null,
  updated_at timestamptz not null,
  reviewer_id uuid,
  review_comment text,
  losing_revisions text[] not null,
  taken_in boolean not null,
  -- At least its size in a pull.
  bytes integer not null,
  position integer not null,
  unique (id, project_id),
  unique (project_id, position),
  unique (reference, project_id),
  foreign key (project_id, org_id) references projects (id, org_id),
  foreign key (author_id, org_id) references users (id, org_id),
  foreign key (reviewer_id, org_id) references users (id, org_id),
  foreign key (asset_id, org_id) references assets (id, org_id),
  foreign key (template_id, template_version, org_id, kind)
    references template_versions (id, version, org_id, kind),
  check ((kind in ('diary', 'daywork')) = (template_id is null)),
  check ((template_id is null) = (template_version is null)),
  check (kind <> 'assetCheck' or asset_id is not null),
  check ((status = 'submitted') = (reviewer_id is null)),
  check (status <> 'returned' or review_comment is not null)
);
create unique index one_diary_a_day on records (project_id, date, author_id) where kind = 'diary';
create index on records (author_id);
create index on records (template_id, project_id, submitted_at) where template_id is not null;
create index on records (reviewer_id) where reviewer_id is not null;
create index on records (asset_id) where asset_id is not null;
create trigger kept before delete or truncate on records execute function refuse_change();
create trigger identity_fixed
  before update of id, project_id, reference, kind, template_id, template_version, author_id
  on records execute function refuse_change();
create trigger approved_content_fixed before update on records
  for each row when (old.status = 'approved')
  execute function refuse_change_except('losing_revisions', 'bytes', 'position');

-- The ids of later diaries for the same day, which became revisions of the first.
create table record_aliases (
  id uuid primary key,
  record_id uuid not null references records check (record_id <> id)
);
create index on record_aliases (record_id);

-- The rest of a review, a defect event or a clock event is in its write.
create table reviews (
  id uuid primary key,
  record_id uuid not null,
  project_id uuid not null,
  position integer not null,
  revision sha256 not null,
  decision text not null check (decision in ('approved', 'returned')),
  comment text check (decision = 'approved' or comment is not null),
  unique (project_id, position),
  foreign key (record_id, project_id) references records (id, project_id),
  foreign key (project_id, position) references writes
);
create index on reviews (record_id);
create trigger append_only before update or delete or truncate on reviews
  execute function refuse_change();

create table defects (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  reference integer not null check (reference > 0),
  author_id uuid not null,
  asset_id uuid,
  severity text not null check (severity in ('low', 'medium', 'high', 'critical')),
  status text not null check (status in ('open', 'inProgress', 'resolved', 'closed')),
  reopen_count integer not null check (reopen_count >= 0),
  assignee_id uuid,
  due_date date,
  -- These mean what they do in `records`.
  content text not null,
  lists_media boolean not null,
  received_at timestamptz not null,
  taken_in boolean not null,
  bytes integer not null,
  position integer not null,
  unique (id, project_id),
  unique (project_id, position),
  unique (reference, project_id),
  foreign key (project_id, org_id) references projects (id, org_id),
  foreign key (author_id, org_id) references users (id, org_id),
  foreign key (assignee_id, org_id) references users (id, org_id),
  foreign key (asset_id, org_id) references assets (id, org_id)
);
create index on defects (author_id);
create index on defects (assignee_id) where assignee_id is not null;
create index on defects (asset_id) where asset_id is not null;
create trigger kept before delete or truncate on defects execute function refuse_change();
create trigger content_fixed before update on defects for each row execute function
  refuse_change_except('status', 'reopen_count', 'assignee_id', 'due_date', 'bytes', 'position');

create table defect_events (
  id uuid primary key,
  defect_id uuid not null,
  project_id uuid not null,
  position integer not null,
  action text not null
    check (action in ('start', 'resolve', 'close', 'reopen', 'assign', 'comment')),
  assignee_id uuid references users,
  applied boolean not null,
  unique (project_id, position),
  foreign key (defect_id, project_id) references defects (id, project_id),
  foreign key (project_id, position) references writes
);
create index on defect_events (defect_id, position);
create index on defect_events (assignee_id) where assignee_id is not null;
create trigger append_only before update or delete or truncate on defect_events
  execute function refuse_change();

create table clock_events (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  position integer not null,
  user_id uuid not null,
  type text not null check (type in ('in', 'out')),
  -- The device's own time, never corrected.
  at timestamptz not null,
  -- When it most likely happened, which decides the week that it shows in.
  dated_at timestamptz not null,
  distance_m double precision check (distance_m >= 0),
  outside_fence boolean not null check (not outside_fence or distance_m is not null),
  unique (project_id, position),
  foreign key (project_id, org_id) references projects (id, org_id),
  foreign key (user_id, org_id) references users (id, org_id),
  foreign key (project_id, position) references writes
);
create index on clock_events (user_id, dated_at, position);
create index on clock_events (project_id, dated_at);
create trigger append_only before update or delete or truncate on clock_events
  execute function refuse_change();
