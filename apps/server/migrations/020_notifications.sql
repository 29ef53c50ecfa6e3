create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  actor_id uuid references users,
  subject_id text,
  title text not null,
  body text not null,
  path text not null,
  is_read boolean not null default false,
  -- The time of the next push attempt, or null once the push is sent.
  push_due_at timestamptz(3) default now(),
  created_at timestamptz(3) not null default clock_timestamp()
);
-- A user has one notification per subject and actor, but one per conversation, whoever wrote last.
create unique index on notifications
  (subject_id, user_id, kind, (case when kind <> 'message' then actor_id end)) nulls not distinct
  where subject_id is not null;
create index on notifications (user_id, created_at, id);
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (created_at) where push_due_at is not null;

create table disabled_notification_kinds (
  user_id uuid not null references users,
  kind text not null,
  primary key (user_id, kind)
);
