create table images (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null check (kind in ('photo', 'banner')),
  jpeg bytea not null,
  unique (user_id, kind)
);
-- JPEG data does not compress further.
alter table images alter column jpeg set storage external;

alter table users
  add foreign key (photo_image_id) references images on delete set null,
  add foreign key (banner_image_id) references images on delete set null;
create index on users (photo_image_id) where photo_image_id is not null;
create index on users (banner_image_id) where banner_image_id is not null;
