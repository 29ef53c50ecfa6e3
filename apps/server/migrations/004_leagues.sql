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
  champion_id uuid references users,
  draft_version integer not null default 0,
  current_overall integer,
  pick_deadline_at timestamptz(3),
  paused_remaining_ms integer,
  created_at timestamptz(3) not null default now(),
  check ((state = 'drafting') = (current_overall is not null)),
  -- A drafting league is either running or paused; any other league is neither.
  check (num_nonnulls(pick_deadline_at, paused_remaining_ms) = (state = 'drafting')::integer)
);
create index on leagues (pick_deadline_at) where pick_deadline_at is not null;
create index on leagues (draft_at) where state = 'setup' and start_failure is null;

create table league_members (
  league_id uuid not null references leagues on delete cascade,
  user_id uuid not null references users,
  draft_slot integer,
  auto_pick boolean not null default false,
  queue uuid[] not null default '{}',
  joined_at timestamptz(3) not null default clock_timestamp(),
  -- Set when a member leaves after the draft started; the team stays as "Former member".
  removed_at timestamptz(3),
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
  primary key (league_id, movie_id),
  foreign key (league_id, user_id) references league_members on delete cascade
);
create index on roster_entries (league_id, user_id);
create index on roster_entries (movie_id);
