-- A row appears when a write names a file, and is completed when the bytes arrive.
create table media (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  record_id uuid,
  defect_id uuid,
  author_id uuid not null,
  kind text not null check (kind in ('photo', 'signature')),
  sha256 sha256 not null,
  -- False when it was uploaded for a write that sent no list of its files.
  declared boolean not null,
  -- False while only a losing copy names it, which keeps it to its author.
  shared boolean not null,
  remote_key text,
  mime text check (mime in ('image/jpeg', 'image/png', 'image/webp', 'image/svg+xml')),
  bytes integer check (bytes > 0),
  position integer,
  check (num_nonnulls(record_id, defect_id) = 1),
  check (num_nonnulls(remote_key, mime, bytes, position) in (0, 4)),
  foreign key (record_id, project_id) references records (id, project_id),
  foreign key (defect_id, project_id) references defects (id, project_id),
  foreign key (project_id, org_id) references projects (id, org_id),
  foreign key (author_id, org_id) references users (id, org_id),
  foreign key (project_id, position) references journal_entries
);
create index on media (record_id) where record_id is not null;
create index on media (defect_id) where defect_id is not null;
create index on media (project_id, position);
create index on media (author_id);
create trigger kept before delete or truncate on media execute function refuse_change();
create trigger identity_fixed before update of id, record_id, defect_id, author_id, sha256 on media
  execute function refuse_change();
create trigger content_fixed before update on media
  for each row when (old.remote_key is not null) execute function refuse_change_except('shared');
