create table trades (
  id uuid primary key,
  league_id uuid not null,
  from_id uuid not null,
  to_id uuid not null check (to_id <> from_id),
  -- What from_id gives and gets.
  give_movie_ids uuid[] not null check (cardinality(give_movie_ids) > 0),
  get_movie_ids uuid[] not null check (cardinality(get_movie_ids) > 0),
  state text not null default 'pending'
    check (state in ('pending', 'accepted', 'declined', 'countered', 'cancelled', 'vetoed')),
  created_at timestamptz(3) not null default clock_timestamp(),
  -- The time of the latest change of state. The veto period of an accepted trade starts here.
  resolved_at timestamptz(3),
  check ((state = 'pending') = (resolved_at is null)),
  foreign key (league_id, from_id) references league_members on delete cascade,
  foreign key (league_id, to_id) references league_members on delete cascade
);
create index on trades (league_id, resolved_at, id);
