create table leagues (
  id uuid primary key default gen_random_uuid(),
  commissioner_id uuid not null references users,
  name text not null,
  invite_code text not null unique,
  team_count integer not null check (team_count between 4 and 12),
  rounds integer not null check (rounds between 5 and 20),
  pick_timer_sec integer not null check (pick_timer_sec between 30 and 300),
  window_start date not null,
  window_end date not null check (window_end >= window_start),
  draft_at timestamptz(3) not null,
  state text not null default 'setup' check (state in ('setup', 'drafting', 'active', 'complete')),
  start_failure text check (start_failure in ('missing_teams', 'too_few_movies')),
  even_trades_only boolean not null default false,
  -- Whether the commissioner has been told that the season can be closed.
  is_end_announced boolean not null default false,
  champion_id uuid references users,
  closed_at timestamptz(3),
  next_league_id uuid unique references leagues on delete set null,
  draft_version integer not null default 0,
  current_overall integer,
  pick_deadline_at timestamptz(3),
  paused_remaining_ms integer,
  created_at timestamptz(3) not null default now(),
  check ((state = 'drafting') = (current_overall is not null)),
  check ((state = 'complete') = (closed_at is not null)),
  check (champion_id is null or state = 'complete'),
  -- A drafting league is either running or paused; any other league is neither.
  check (num_nonnulls(pick_deadline_at, paused_remaining_ms) = (state = 'drafting')::integer)
);
create index on leagues (pick_deadline_at) where pick_deadline_at is not null;
create index on leagues (draft_at) where state = 'setup' and start_failure is null;
create index on leagues (window_end) where state = 'active' and not is_end_announced;

create table league_members (
  league_id uuid not null references leagues on delete cascade,
  user_id uuid not null references users,
  draft_slot integer,
  auto_pick boolean not null default false,
  queue uuid[] not null default '{}',
  joined_at timestamptz(3) not null default clock_timestamp(),
  -- Set when a member leaves after the draft started; the team stays as "Former member".
  removed_at timestamptz(3),
  -- Set at closing, so that a later departure cannot reorder the final standings.
  final_rank integer,
  primary key (league_id, user_id),
  unique (league_id, draft_slot)
);
create index on league_members (user_id, joined_at, league_id);

create table league_invites (
  league_id uuid not null references leagues on delete cascade,
  user_id uuid not null references users,
  invited_by uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (league_id, user_id)
);
create index on league_invites (user_id);
create index on league_invites (invited_by);

-- Users whom the commissioner removed. They cannot rejoin by code.
create table league_bans (
  league_id uuid not null references leagues on delete cascade,
  user_id uuid not null references users,
  primary key (league_id, user_id)
);

create table draft_picks (
  league_id uuid not null,
  overall integer not null check (overall >= 1),
  round integer not null,
  user_id uuid not null,
  movie_id uuid not null references movies,
  auto boolean not null,
  picked_at timestamptz(3) not null default clock_timestamp(),
  primary key (league_id, overall),
  unique (league_id, movie_id),
  foreign key (league_id, user_id) references league_members on delete cascade
);

create table roster_entries (
  league_id uuid not null,
  movie_id uuid not null references movies,
  user_id uuid not null,
  -- When the movie entered the league, by a pick or as a replacement. A trade keeps it.
  added_at timestamptz(3) not null default now(),
  is_delay_announced boolean not null default false,
  -- The movie's aggregate at closing, which is null for an unscored movie.
  final_points numeric(4, 1),
  primary key (league_id, movie_id),
  foreign key (league_id, user_id) references league_members on delete cascade
);
create index on roster_entries (league_id, user_id);
create index on roster_entries (movie_id);

create table standings_history (
  league_id uuid not null references leagues on delete cascade,
  recorded_on date not null,
  -- Each team's total, in draft slot order.
  points numeric(6, 1)[] not null,
  primary key (league_id, recorded_on) include (points)
);

-- The activity log, except for score changes, which all leagues read from score_history.
create table league_activity (
  id uuid primary key default gen_random_uuid(),
  league_id uuid not null references leagues on delete cascade,
  event jsonb not null,
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on league_activity (league_id, created_at, id);
