create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  handle text unique check (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text not null default '',
  bio text not null default '',
  logline text not null default '',
  top4 uuid[] not null default '{}' check (cardinality(top4) <= 4),
  photo_image_id uuid,
  banner_image_id uuid,
  search_name text not null default '',
  -- The handle "sam_o" is found by "sam", "sam_o" and "samo".
  search_vector tsvector generated always as (
    to_tsvector(
      'simple',
      search_name || ' ' || replace(handle, '_', ' ') || ' ' || replace(handle, '_', '')
    )
  ) stored,
  created_at timestamptz(3) not null default now(),
  suspended_at timestamptz(3),
  deleted_at timestamptz(3)
);
create index on users using gin (search_vector);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  expires_at timestamptz(3) not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);
