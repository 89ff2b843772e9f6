create table api_keys (
  id uuid primary key,
  org_id uuid not null,
  name text not null check (name <> ''),
  hash sha256 not null unique,
  -- Its last few characters, by which people tell keys apart.
  ending text not null,
  created_by uuid not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz,
  foreign key (created_by, org_id) references users (id, org_id)
);
create index on api_keys (org_id);
create index on api_keys (created_by);

-- How far a download has got, so that any server process can tell the console.
create table pack_progress (
  user_id uuid not null references users,
  id uuid not null,
  progress json not null,
  updated_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (user_id, id)
);
