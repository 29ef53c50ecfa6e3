create table reports (
  id uuid primary key,
  -- Null once the reporter has deleted their account.
  reporter_id uuid references users,
  target_type text not null,
  target_id uuid not null,
  author_id uuid not null references users,
  -- A copy, which outlives an edit, the content and its author's account.
  reported_text text not null,
  reason text not null,
  details text not null,
  created_at timestamptz(3) not null default now(),
  resolved_at timestamptz(3)
);
create index on reports (target_id) where resolved_at is null;
create index on reports (reporter_id);

create index on users (id) where suspended_at is not null;

create table blocked_terms (term text primary key);
