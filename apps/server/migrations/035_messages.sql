create table conversations (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('dm', 'group')),
  title text,
  -- The member who last named a group, and whom a report of its title concerns.
  title_author_id uuid references users,
  -- The member who started a direct conversation, or who manages a group.
  owner_id uuid references users,
  league_id uuid unique references leagues on delete cascade check (league_id = id),
  -- The two members' ids in ascending order, so that a pair has one direct conversation.
  pair_ids uuid[] unique check (pair_ids[1] < pair_ids[2]),
  last_sequence integer not null default 0,
  last_message_at timestamptz(3) not null default now(),
  check ((type = 'dm') = (pair_ids is not null)),
  check ((type = 'dm') = (title is null)),
  check (num_nonnulls(owner_id, league_id) = 1)
);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users,
  last_read_sequence integer not null default 0,
  is_muted boolean not null default false,
  joined_at timestamptz(3) not null default clock_timestamp(),
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  sequence integer not null,
  sender_id uuid not null references users,
  client_id text not null,
  -- Null after deletion. The row stays, so that a late retry cannot restore the message.
  body text check (char_length(body) between 1 and 4000),
  created_at timestamptz(3) not null,
  unique (conversation_id, sequence),
  unique (sender_id, client_id, conversation_id)
);

create table message_settings (
  user_id uuid primary key references users,
  message_policy text not null check (message_policy in ('everyone', 'following'))
);
