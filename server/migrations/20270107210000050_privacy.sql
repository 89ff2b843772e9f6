-- Dayworks name people by name alone, so finding a person's work takes every name that they had.
alter table users add former_names text[];

-- It shares the id of the person, unless they are a visitor.
create table anonymisations (
  id uuid primary key,
  org_id uuid not null references organisations,
  actor_id uuid references users,
  -- What stands in place of their name.
  label text not null,
  -- By these, work that arrives later is known to name them.
  name_hashes text[] not null,
  -- The questions and records on which an admin said that the signature is theirs. Null for a visitor.
  signings text[],
  begun_at timestamptz not null,
  finished boolean not null default false
);
create index on anonymisations (org_id);
create index on anonymisations (actor_id);
create index on anonymisations using gin (name_hashes);

-- The entry at `position` holds the hash of what the one at `original` became.
create table redactions (
  project_id uuid not null,
  position integer not null,
  original integer not null check (original < position),
  -- The original's: that of a write, or 'correction'.
  type text not null,
  anonymisation_id uuid not null references anonymisations,
  primary key (project_id, position),
  foreign key (project_id, position) references journal_entries deferrable initially deferred
);
create index on redactions (project_id, original);
create index on redactions (project_id, type, position);
create index on redactions (anonymisation_id);
create trigger append_only before update or delete or truncate on redactions
  execute function refuse_change();

-- The journal entry that erased a signature. Its remote_key then names nothing.
alter table media add erased_by integer;

-- Erased files that the store may still hold.
create table unwanted_files (name text primary key);

-- The one exception to the rule that stored work never changes.
create function anonymising() returns boolean language sql stable
  as $$ select current_setting('toeboard.anonymising', true) is not distinct from 'on' $$;

create trigger kept before delete or truncate on writes execute function refuse_change();
create or replace trigger append_only before update on writes
  when (not anonymising()) execute function refuse_change();

create trigger kept before delete or truncate on clock_events execute function refuse_change();
create or replace trigger append_only before update on clock_events
  when (not anonymising()) execute function refuse_change();

create or replace trigger approved_content_fixed before update on records
  for each row when (old.status = 'approved' and not anonymising())
  execute function refuse_change_except('losing_revisions', 'bytes', 'position');

create or replace trigger content_fixed before update on defects
  for each row when (not anonymising()) execute function
  refuse_change_except('status', 'reopen_count', 'assignee_id', 'due_date', 'bytes', 'position');

create or replace trigger content_fixed before update on media
  for each row when (old.remote_key is not null and not anonymising())
  execute function refuse_change_except('shared');
