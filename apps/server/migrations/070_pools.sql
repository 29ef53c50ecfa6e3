create table ceremony_templates (
  ceremony integer primary key,
  film_year integer not null,
  starts_at timestamptz(3),
  -- In the form that POST /pools takes, which has no field for a winner.
  categories jsonb not null
);

create table pools (
  id uuid primary key default gen_random_uuid(),
  host_id uuid not null references users,
  name text not null,
  invite_code text not null unique,
  lock_at timestamptz(3) not null,
  state text not null default 'open' check (state in ('open', 'locked', 'scoring', 'final')),
  version integer not null default 0,
  created_at timestamptz(3) not null default now()
);

create table pool_categories (
  id uuid primary key,
  pool_id uuid not null references pools on delete cascade,
  position integer not null,
  name text not null,
  points integer not null check (points between 1 and 100),
  announced_at timestamptz(3),
  unique (pool_id, id)
);

create table pool_nominees (
  id uuid primary key,
  pool_id uuid not null,
  category_id uuid not null,
  position integer not null,
  name text not null,
  movie_id uuid references movies,
  is_winner boolean not null default false,
  unique (pool_id, category_id, id),
  -- Deferrable, so that one statement can reorder the nominees.
  unique (pool_id, position) deferrable,
  foreign key (pool_id, category_id) references pool_categories (pool_id, id) on delete cascade
);

create table pool_players (
  pool_id uuid not null references pools on delete cascade,
  user_id uuid not null references users,
  joined_at timestamptz(3) not null default clock_timestamp(),
  submitted_at timestamptz(3),
  final_rank integer,
  primary key (pool_id, user_id)
);
create index on pool_players (user_id, joined_at, pool_id);

-- Players whom the host removed. They cannot join again.
create table pool_bans (
  pool_id uuid not null references pools on delete cascade,
  user_id uuid not null references users,
  primary key (pool_id, user_id)
);

create table pool_picks (
  pool_id uuid not null,
  user_id uuid not null,
  category_id uuid not null,
  nominee_id uuid not null,
  primary key (pool_id, user_id, category_id),
  foreign key (pool_id, user_id) references pool_players on delete cascade,
  foreign key (pool_id, category_id, nominee_id)
    references pool_nominees (pool_id, category_id, id) on delete cascade
);
create index on pool_picks (nominee_id);
