export const rateSnapshotsMigration = [
  `create table rateSnapshots (
    id text primary key,
    pair text not null,
    rate text not null,
    buyRate text,
    date text not null,
    source text not null,
    fetchedAt text not null
  ) strict`,
  `create index rateSnapshotsByDate on rateSnapshots (date)`,
];
