export const draftsMigration = [
  `create table drafts (
    key text primary key,
    content text not null check (json_valid(content))
  ) strict`,
];
