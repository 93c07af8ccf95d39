export const rateAlertsMigration = [
  `create table rateAlerts (
    id text primary key,
    direction text not null check (direction in ('below', 'above')),
    threshold text not null,
    enabled integer not null check (enabled in (0, 1)),
    armed integer not null check (armed in (0, 1)),
    lastFiredAt text,
    createdAt text not null,
    updatedAt text not null
  ) strict`,
];
