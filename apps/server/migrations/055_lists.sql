create table watchlist (
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  added_at timestamptz(3) not null default now(),
  primary key (user_id, movie_id)
);
create index on watchlist (user_id, added_at, movie_id);

create table lists (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  title text not null check (title <> ''),
  description text not null default '',
  ranked boolean not null default false,
  collaborative boolean not null default false,
  visibility text not null default 'private' check (visibility in ('private', 'public', 'link')),
  -- 122 random bits, since the slug alone grants access to a `link` list.
  share_slug text not null unique default replace(gen_random_uuid()::text, '-', ''),
  created_at timestamptz(3) not null default now()
);
create index on lists (owner_id, created_at, id);

create table list_collaborators (
  list_id uuid not null references lists on delete cascade,
  user_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (list_id, user_id)
);
create index on list_collaborators (user_id);

create table list_items (
  list_id uuid not null references lists on delete cascade,
  movie_id uuid not null references movies,
  -- Items order by (sort_key, movie_id). An added item's key is its edit time in epoch
  -- milliseconds and a moved item's lies between its neighbors'; a bulk insert can use 1, 2, 3.
  sort_key double precision not null,
  added_by uuid not null references users,
  added_at timestamptz(3) not null default now(),
  primary key (list_id, movie_id)
);
create index on list_items (list_id, sort_key, movie_id);
create index on list_items (added_by);

-- An item's edits, which are replayed in edit-time order to produce its `list_items` row.
create table list_item_edits (
  list_id uuid not null references lists on delete cascade,
  movie_id uuid not null references movies,
  edited_at timestamptz(3) not null,
  kind text not null check (kind in ('add', 'move', 'remove')),
  user_id uuid not null references users,
  sort_key double precision not null,
  primary key (list_id, movie_id, edited_at, kind, user_id, sort_key)
);
