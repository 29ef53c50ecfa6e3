create extension if not exists pg_trgm;

-- The columns are those of rate-limiter-flexible; `expire` is in epoch milliseconds.
create unlogged table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

create unlogged table topic_presence (
  topic text not null,
  connection_id uuid not null,
  user_id uuid not null,
  expires_at timestamptz(3) not null,
  primary key (topic, connection_id)
);
