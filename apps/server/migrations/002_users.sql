create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  handle text unique check (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text not null default '',
  photo_image_id uuid,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3)
);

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
