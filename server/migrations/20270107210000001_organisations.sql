-- A foreign key that ends in org_id or project_id keeps both rows in one organisation or project.

create domain sha256 as text collate "C" check (octet_length(value) = 64);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed', tg_op, tg_table_name using errcode = 'restrict_violation';
end $$;

-- Its arguments name the only columns that an update may change.
create function refuse_change_except() returns trigger language plpgsql as $$
begin
  if to_jsonb(new) - tg_argv <> to_jsonb(old) - tg_argv then
    raise exception 'This change to % is not allowed', tg_table_name
      using errcode = 'restrict_violation';
  end if;
  return new;
end $$;

create function iso_instant(instant timestamptz) returns text language sql stable
  as $$ select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

-- Joins two JSON objects without parsing them. Neither may be empty, and their keys must differ.
-- No JSON holds the mark that goes between them, and finding it is quicker than counting characters.
create function join_objects(stored text, more anyelement) returns text language sql stable
  as $$ select replace(stored || E'\x01' || more::text, E'}\x01{', ',') $$;

-- Text as a search compares it: without case or accents.
create function searchable(given text) returns text language sql immutable parallel safe
  as $$ select lower(regexp_replace(normalize(given, NFD), '[\u0300-\u036f]', '', 'g')) $$;

create function changes_set_up(action text) returns boolean language sql immutable parallel safe
  as $$ select action !~ '^(record|review|defect|clockEvent|media|asset.checked|asset.reassessed)' $$;

create table organisations (
  id uuid primary key,
  name text not null check (name <> ''),
  address text not null,
  -- Its remote_key, bytes and sha256.
  logo jsonb,
  modules text[] not null
    check (modules <@ '{forms,briefings,diary,daywork,assets,defects,clock,documents}')
);

create table users (
  id uuid primary key,
  org_id uuid not null references organisations,
  name text not null check (name <> ''),
  email text not null constraint users_email_unique unique check (email = lower(email)),
  role text not null check (role in ('worker', 'supervisor')),
  admin boolean not null,
  active boolean not null,
  -- Null until an invited person chooses a password.
  password_hash text,
  -- What their mail is written in, such as es-MX. Null until a client says.
  locale text,
  unique (org_id, id)
);
create index on users (org_id, searchable(name), id);

-- One for each project, and one for each organisation's set-up. Each shares its owner's id.
create table journals (
  id uuid primary key,
  org_id uuid not null references organisations,
  -- A short name for cursors and receipts.
  number integer not null check ((number = 0) = (id = org_id)),
  position integer not null default 0 check (position >= 0),
  hash sha256 not null,
  last_reference integer not null default 0 check (last_reference >= 0),
  unique (org_id, number),
  unique (id, org_id)
) with (fillfactor = 30);

create table journal_entries (
  journal_id uuid not null,
  position integer not null check (position > 0),
  org_id uuid not null,
  -- Null when the server's operator made the change.
  actor_id uuid,
  action text not null,
  subject_id uuid not null,
  at timestamptz not null,
  content_hash sha256 not null,
  hash sha256 not null,
  primary key (journal_id, position),
  foreign key (journal_id, org_id) references journals (id, org_id),
  foreign key (actor_id, org_id) references users (id, org_id)
);
-- For the audit trail.
create index on journal_entries (org_id, action, at, journal_id, position);
create index on journal_entries (journal_id, action, at, position);
create index on journal_entries (actor_id, action, at, journal_id, position);
create index on journal_entries (subject_id) where changes_set_up(action);
create trigger append_only before update or delete or truncate on journal_entries
  execute function refuse_change();

create table projects (
  id uuid primary key,
  org_id uuid not null references organisations,
  code text not null check (code <> ''),
  name text not null check (name <> ''),
  site_lat double precision not null check (site_lat between -90 and 90),
  site_lng double precision not null check (site_lng between -180 and 180),
  geofence_m double precision not null check (geofence_m > 0),
  time_zone text not null,
  archived boolean not null default false,
  -- The last change to it or to its roster, in the organisation's journal.
  position integer not null,
  constraint projects_code_unique unique (org_id, code),
  unique (id, org_id),
  foreign key (id, org_id) references journals (id, org_id)
);

create table members (
  project_id uuid not null,
  user_id uuid not null,
  org_id uuid not null,
  grants text[] not null check (grants <@ '{approve,closeDefect}'),
  primary key (user_id, project_id),
  foreign key (project_id, org_id) references projects (id, org_id),
  constraint members_person_known foreign key (user_id, org_id) references users (id, org_id)
);
create index on members (project_id);

-- Access checks read this, since an archived project counts as no membership.
create view current_members as
  select m.*, p.position as changed_at
  from members m join projects p on p.id = m.project_id where not p.archived;
