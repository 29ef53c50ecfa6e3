-- A verb names the table of `object_id`: journal_entries, ratings, reviews, thoughts or lists.
create domain activity_verb as text
  check (value in ('logged', 'rated', 'reviewed', 'thought', 'listed'));

create table feed_items (
  id uuid primary key default gen_random_uuid(),
  actor_id uuid not null references users,
  verb activity_verb not null,
  object_id uuid not null,
  -- Copies of the counts, so that ranking by heat reads no other table.
  like_count integer not null default 0,
  reply_count integer not null default 0,
  created_at timestamptz(3) not null default now(),
  unique (object_id, verb)
);
create index on feed_items (actor_id, created_at desc);

-- A like references the object, not its feed item, because an imported review has no feed item.
create table likes (
  verb activity_verb not null,
  object_id uuid not null,
  user_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (object_id, verb, user_id)
);
create index on likes (user_id);
