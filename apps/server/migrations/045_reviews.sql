create table reviews (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  movie_id uuid not null references movies,
  -- No maximum length: an imported review is kept whole.
  body text not null check (body <> ''),
  spoiler boolean not null default false,
  reply_policy text not null default 'everyone'
    check (reply_policy in ('everyone', 'followers', 'nobody')),
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz(3)
);
create index on reviews (user_id, created_at, id);
create index on reviews (movie_id, created_at, id);
create index on reviews (movie_id, user_id);

create table replies (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null references reviews on delete cascade,
  user_id uuid not null references users,
  body text not null check (char_length(body) between 1 and 1000),
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on replies (review_id, created_at, id);
create index on replies (user_id);
