-- Append-only: a row a day for each rostered movie, and another for each change on that day.
create table score_history (
  id uuid primary key default gen_random_uuid(),
  movie_id uuid not null references movies,
  recorded_at timestamptz(3) not null default clock_timestamp(),
  -- Both have the form {"lb": 4.2, "imdb": 7.9, "tmdb": null}.
  scores jsonb not null,
  previous_scores jsonb not null,
  points numeric(4, 1) not null,
  points_change numeric(4, 1) not null
);
create index on score_history (movie_id, recorded_at);
create index on score_history (movie_id, recorded_at, id) include (points_change)
  where points_change <> 0;
