-- One person on one phone. A shared phone has a row for each person.
create table devices (
  user_id uuid not null references users,
  id uuid not null,
  name text,
  last_sync_at timestamptz,
  -- The phone's last report of what it has not delivered.
  held jsonb,
  held_reported_at timestamptz,
  primary key (user_id, id),
  check ((held is null) = (held_reported_at is null))
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  device_id uuid not null,
  refresh_hash sha256 not null unique,
  created_at timestamptz not null,
  -- Each refresh moves it on.
  expires_at timestamptz not null,
  ended boolean not null default false,
  -- What the phone last said that it speaks. Only a change moves the person's mail.
  locale text,
  foreign key (user_id, device_id) references devices
);
create index on sessions (user_id, device_id);

create table bearer_tokens (
  hash sha256 primary key,
  purpose text not null check (purpose in ('access', 'handover')),
  user_id uuid not null,
  device_id uuid not null,
  session_id uuid references sessions on delete cascade,
  expires_at timestamptz not null,
  foreign key (user_id, device_id) references devices,
  check ((purpose = 'access') = (session_id is not null))
);
create index on bearer_tokens (user_id, device_id);
create index on bearer_tokens (session_id);

create table console_sessions (
  hash sha256 primary key,
  user_id uuid not null references users,
  -- Use moves it on, as far as ends_at.
  expires_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= expires_at)
);
create index on console_sessions (user_id);

create table password_links (
  hash sha256 primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on password_links (user_id);

create table throttles (
  key sha256 primary key,
  attempts integer not null check (attempts > 0),
  expires_at timestamptz not null
);

create table handover_decisions (
  user_id uuid not null,
  hash sha256 not null,
  org_id uuid not null,
  decision text not null check (decision in ('take', 'discard')),
  -- The entry that says who decided, and when.
  position integer not null,
  primary key (user_id, hash),
  constraint handover_person_known foreign key (user_id, org_id) references users (id, org_id),
  foreign key (org_id, position) references journal_entries deferrable initially deferred
);
create index on handover_decisions (org_id, position);
