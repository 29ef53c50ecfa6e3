create table thoughts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  movie_id uuid references movies,
  filmmaker_id uuid references filmmakers,
  body text not null check (char_length(body) between 1 and 500),
  created_at timestamptz(3) not null default now(),
  check (num_nonnulls(movie_id, filmmaker_id) = 1)
);
create index on thoughts (user_id, created_at, id);
create index on thoughts (movie_id, created_at, id) where movie_id is not null;
create index on thoughts (filmmaker_id, created_at, id) where filmmaker_id is not null;
