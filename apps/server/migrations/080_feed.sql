-- The order of a feed at its first page. Heat changes between requests, so pages of a live
-- ranking would repeat and skip items. A lost snapshot costs only a refresh, hence unlogged.
create unlogged table feed_snapshots (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  item_ids uuid[] not null,
  heats double precision[] not null,
  created_at timestamptz(3) not null default now()
);
-- Random ids and floats do not compress.
alter table feed_snapshots alter item_ids set storage external, alter heats set storage external;
create index on feed_snapshots (user_id, created_at);

-- Finds recently active members to suggest.
create index on feed_items (created_at);
