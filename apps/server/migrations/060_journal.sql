create domain star_rating as numeric(2, 1) check (value between 0.5 and 5 and value % 0.5 = 0);

create table journal_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  watched_on date not null,
  location_label text,
  location_lat double precision check (location_lat between -90 and 90),
  location_lng double precision check (location_lng between -180 and 180),
  rating star_rating,
  -- When `rating` last changed. It orders the entry against a Rate action.
  rated_at timestamptz(3) not null default now(),
  rewatch boolean not null default false,
  review_id uuid references reviews on delete set null,
  created_at timestamptz(3) not null default now(),
  -- Equal to created_at until the entry is edited.
  edited_at timestamptz(3) not null default now()
);
create index on journal_entries (user_id, watched_on, created_at, id);
create index on journal_entries (user_id, movie_id) include (watched_on);
create unique index on journal_entries (review_id) where review_id is not null;

-- A user's last Rate action on a movie. A null rating is a cleared one.
create table rate_actions (
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  rating star_rating,
  rated_at timestamptz(3) not null default now(),
  primary key (user_id, movie_id)
);

-- The current rating, derived from journal_entries and rate_actions by refreshRatings.
create table ratings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  rating star_rating not null,
  rated_at timestamptz(3) not null default now(),
  unique (user_id, movie_id) include (rating)
);
create index on ratings (movie_id);

create table watched_marks (
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  marked_at timestamptz(3) not null default now(),
  primary key (user_id, movie_id)
);
