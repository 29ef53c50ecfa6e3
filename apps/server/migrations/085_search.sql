create index on users (created_at, id);
create index on filmmakers using gin (to_tsvector('simple', search_name));
