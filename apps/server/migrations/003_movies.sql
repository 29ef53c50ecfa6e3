create table movies (
  id uuid primary key default gen_random_uuid(),
  tmdb_id integer not null unique,
  imdb_id text,
  lb_id text,
  title text not null,
  year integer,
  release_date date,
  runtime_min integer check (runtime_min > 0),
  synopsis text,
  poster_url text,
  genres text[] not null default '{}',
  -- A copy of the director credits, so that a row of a list needs no join.
  director_names text[] not null default '{}',
  popularity double precision not null default 0,
  vote_count integer not null default 0,
  lb_score numeric(4, 3) check (lb_score between 0 and 5),
  imdb_score numeric(5, 3) check (imdb_score between 0 and 10),
  tmdb_score numeric(5, 3) check (tmdb_score between 0 and 10),
  aggregate numeric(4, 1) check (aggregate between 0 and 100),
  scores_updated_at timestamptz(3) not null default now(),
  scores_note text,
  -- When the details and scores are next fetched. A new movie is due before any other.
  sync_due_at timestamptz(3) not null default 'epoch',
  search_title text not null,
  search_original_title text not null default '',
  -- The title without spaces is a token too, so that "spiderman" finds "Spider-Man".
  search_vector tsvector not null generated always as (
    to_tsvector(
      'simple',
      search_title || ' ' || replace(search_title, ' ', '') || ' ' || search_original_title
    )
  ) stored,
  is_popular boolean not null generated always as (vote_count >= 100 or popularity >= 2) stored
);
create index on movies (imdb_id);
create index on movies (release_date) include (aggregate, popularity, id);
create index on movies (popularity desc, id);
create index on movies (sync_due_at, popularity desc);
create index on movies (search_title);
create index on movies using gin (search_vector) where is_popular;
create index on movies using gin (search_vector) where not is_popular;
create index on movies using gin (search_title gin_trgm_ops) where is_popular;

create table filmmakers (
  id uuid primary key default gen_random_uuid(),
  tmdb_id integer unique,
  name text not null,
  search_name text not null,
  role text not null check (role in ('director', 'actor')),
  photo_url text
);
-- A catalog file identifies a person by name alone.
create unique index on filmmakers (name) where tmdb_id is null;
create index on filmmakers (name, tmdb_id nulls first);

create table movie_credits (
  movie_id uuid not null references movies on delete cascade,
  filmmaker_id uuid not null references filmmakers,
  role text not null check (role in ('director', 'actor')),
  position integer not null,
  primary key (movie_id, filmmaker_id, role)
);
create index on movie_credits (filmmaker_id);

-- When the list of each year's releases is next fetched.
create table release_years (
  year integer primary key,
  sync_due_at timestamptz(3) not null
);

-- Lookups that need not be sent to TMDB again yet. The key is hashed, since it holds a search.
create unlogged table remote_lookups (
  key_hash text primary key,
  expires_at timestamptz(3) not null
);
