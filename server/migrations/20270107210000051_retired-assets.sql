-- Set while it is off hire or scrapped. The journal holds the earlier spells.
alter table assets add retired_at timestamptz;
