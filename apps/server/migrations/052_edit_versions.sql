-- The newest edit of each record that phones edit offline. The row outlives its record, so it is
-- also a deleted record's tombstone.
create table edit_versions (
  owner_id uuid not null references users,
  record_key text not null,
  edited_at timestamptz(3) not null,
  tie_breaker bytea not null,
  primary key (owner_id, record_key)
);
