export const accountMigration = [
  `create table account (
    id integer primary key check (id = 1),
    email text not null
  ) strict`,
];
