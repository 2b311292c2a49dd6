-- The name and the photo arrive in either order. A profile is whole once it has both.
create table profiles (
  user_id uuid primary key references users on delete cascade,
  first_name text,
  bio text not null default '',
  social_links text[] not null default '{}' check (cardinality(social_links) <= 3),
  photo bytea
);
