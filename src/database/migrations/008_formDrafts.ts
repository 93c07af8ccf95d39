export const formDraftsMigration = [
  `create table formDrafts (
    email text not null,
    key text not null,
    content text not null check (json_valid(content)),
    primary key (email, key)
  ) strict`,
];
