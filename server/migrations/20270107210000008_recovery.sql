-- The files that the store marked as pending at the last sweep.
create table pending_files (
  name text primary key,
  first_seen_at timestamptz not null
);

-- When each process last said that it was working on a job.
create table job_runners (
  id text primary key,
  busy_at timestamptz not null
);
