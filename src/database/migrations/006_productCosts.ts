export const productCostsMigration = [
  `create table productCosts (
    id text primary key,
    unitCostPen text not null,
    updatedAt text not null
  ) strict`,
];
