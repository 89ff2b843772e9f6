-- A supervisor's word on a shift. The latest stands, and the clock events stay as they were.
create table shift_corrections (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  position integer not null,
  user_id uuid not null,
  author_id uuid not null,
  -- A clock event, or the correction that added the shift.
  shift_id uuid not null,
  -- When the shift began before any correction moved it.
  dated_at timestamptz not null,
  made_at timestamptz not null,
  -- Exactly as it was hashed.
  body text not null,
  unique (project_id, position),
  foreign key (project_id, org_id) references projects (id, org_id),
  foreign key (user_id, org_id) references users (id, org_id),
  foreign key (author_id, org_id) references users (id, org_id),
  foreign key (project_id, position) references journal_entries deferrable initially deferred
);
create index on shift_corrections (project_id, dated_at);
create index on shift_corrections (user_id, dated_at);
create index on shift_corrections (shift_id);
create index on shift_corrections (author_id);
create trigger append_only before update or delete or truncate on shift_corrections
  execute function refuse_change();

-- What the dashboard counts, so that it reads nothing that is finished or old.
create index on listings (project_id, severity, date) where status in ('open', 'inProgress');
create index on listings (project_id, due_date) where status in ('open', 'inProgress');
create index on listings (project_id, date) where kind in ('daywork', 'briefing');

-- With no row, a person gets every kind.
create table mail_settings (
  user_id uuid primary key references users,
  muted text[] not null check (muted <@ '{criticalDefect,defectAssigned,recordReturned,digest}')
);

-- The link at the foot of a mail. It opens its reader's mail settings, and nothing else.
create table mail_links (
  hash sha256 primary key,
  user_id uuid not null references users,
  -- It stops working once the person's address changes.
  address_hash sha256 not null,
  expires_at timestamptz not null
);
create index on mail_links (user_id);
create index on mail_links (expires_at);

-- The last day, in the project's time zone, whose digests were queued.
create table digest_marks (
  project_id uuid primary key references projects,
  day date not null
);
