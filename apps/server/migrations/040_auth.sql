create table identities (
  provider text not null check (provider in ('apple', 'google')),
  subject text not null,
  user_id uuid not null references users,
  encrypted_refresh_token text,
  created_at timestamptz(3) not null default now(),
  primary key (provider, subject)
);
create index on identities (user_id);

-- Each step of a Google or Apple sign-in hands its data to the next through one of these.
create table one_time_tokens (
  token_hash bytea primary key,
  kind text not null check (kind in ('state', 'code', 'link')),
  payload jsonb not null,
  expires_at timestamptz(3) not null
);
