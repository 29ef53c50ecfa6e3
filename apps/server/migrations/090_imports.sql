create table imports (
  id uuid primary key,
  user_id uuid not null references users,
  file_name text not null,
  state text not null default 'running' check (state in ('running', 'complete', 'failed')),
  row_count integer not null,
  created_at timestamptz(3) not null default now()
);
create index on imports (user_id, created_at, id);

-- Parsed rows that are not written yet. The transaction that writes a batch also deletes it.
create table import_batches (
  import_id uuid not null references imports on delete cascade,
  batch_index integer not null,
  parsed_rows jsonb not null,
  primary key (import_id, batch_index)
);

-- The result of each row. The record ids are not foreign keys, because a later import must
-- recognize a record that the user has deleted.
create table import_rows (
  import_id uuid not null references imports on delete cascade,
  id bigint generated always as identity,
  user_id uuid not null,
  file_path text not null,
  row_number integer not null,
  kind text not null,
  title text not null,
  year integer,
  status text not null check (status in ('imported', 'present', 'unmatched', 'skipped')),
  skip_reason text check ((skip_reason is not null) = (status = 'skipped')),
  warning text,
  source_key text,
  movie_id uuid,
  entry_id uuid,
  review_id uuid,
  list_id uuid,
  -- The kinds of the records that the row created, which an undo deletes.
  created_kinds text[] not null,
  -- An unmatched row keeps its content until the user chooses its movie.
  film_key text check ((film_key is not null) = (status = 'unmatched')),
  search_title text,
  parsed_row jsonb,
  primary key (import_id, id)
);
create index on import_rows (movie_id, user_id) where movie_id is not null;
create index on import_rows (source_key, user_id) where source_key is not null;
create index on import_rows (film_key, user_id) where film_key is not null;
create index on import_rows (list_id) where list_id is not null;

-- The source_key of the row that created the record. An undo deletes that row, so a later import
-- recognizes a record that stayed by this copy.
alter table journal_entries add column import_key text;
alter table reviews add column import_key text;
alter table lists add column import_key text;

-- The movie that a user chose for an unmatched film.
create table import_matches (
  user_id uuid not null references users,
  film_key text not null,
  movie_id uuid not null references movies,
  primary key (user_id, film_key)
);

-- An import compares titles without their spaces, so that "Spiderman" matches "Spider-Man".
create index on movies (replace(search_title, ' ', ''), year);
create index on movies (nullif(replace(search_original_title, ' ', ''), ''), year);
-- The title without its subtitle.
create index on movies (lower(split_part(title, ':', 1)));
