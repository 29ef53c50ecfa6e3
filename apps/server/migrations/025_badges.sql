create table badges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null
    check (kind in ('league_champion', 'sharp_eye', 'perfect_ballot', 'pool_champion')),
  -- The league or pool. It is not a foreign key, since a badge outlives its source.
  source_id uuid not null,
  detail text not null,
  earned_at timestamptz(3) not null default now(),
  unique (user_id, kind, source_id)
);
