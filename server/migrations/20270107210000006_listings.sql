-- What the console lists and searches. It follows the journals, so that a phone's write pays for
-- none of these indexes. Emptying both tables rebuilds it.
create table listings (
  id uuid not null,
  type text not null check (type in ('record', 'defect')),
  org_id uuid not null,
  project_id uuid not null,
  reference integer not null,
  kind text not null,
  status text not null,
  date date not null,
  at timestamptz not null,
  author_id uuid not null,
  asset_id uuid,
  taken_in boolean not null,
  title text not null,
  excerpt text not null,
  words tsvector not null,
  -- Of the names among its words, which shows whether a change to a person or an asset touches it.
  names_hash bigint not null,
  -- A record's.
  template_id uuid,
  failed_items integer,
  failed_keys text[],
  score smallint,
  -- A defect's.
  severity text,
  assignee_id uuid,
  due_date date,
  source_record_id uuid,
  primary key (id, type)
);
create index on listings (org_id, type, date, at, id);
create index on listings (org_id, kind, date, at, id);
create index on listings (org_id, status, date, at, id);
create index on listings (org_id, date, at, id) where failed_items > 0;
create index on listings using gin (failed_keys) with (fastupdate = off) where failed_items > 0;
create index on listings (org_id, severity, date, at, id) where severity is not null;
create index on listings (reference);
create index on listings (project_id, type, date, at, id);
create index on listings (author_id, date, at, id);
create index on listings (asset_id, date, at, id) where asset_id is not null;
create index on listings (template_id, date, at, id) where template_id is not null;
create index on listings (assignee_id, date, at, id) where assignee_id is not null;
create index on listings (source_record_id) where source_record_id is not null;

-- Some kinds are hardly ever in some statuses. The planner must know, or it reads all to find few.
create statistics listings_states (mcv) on type, kind, status from listings;
create index on listings (status, kind, project_id);
create index on listings (status, kind, org_id, date);

create function month_number(day date) returns integer language sql immutable parallel safe
  as $$ select (day - '1970-01-01') / 30 $$;

-- Every search reads the whole pending list, so it is kept short.
create index on listings using gin (words, (array[project_id]), (array[month_number(date)]))
  with (gin_pending_list_limit = 512);

-- How much of each journal the listings have taken in.
create table listing_marks (
  journal_id uuid primary key,
  position integer not null
);
