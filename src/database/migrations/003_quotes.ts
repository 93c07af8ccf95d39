export const quotesMigration = [
  // The foreign keys are deferred so that a restore can write its rows in any order.
  `create table quotes (
    id text primary key,
    parentQuoteId text references quotes (id) on delete cascade deferrable initially deferred,
    scenarioName text check ((scenarioName is null) = (parentQuoteId is null)),
    shipmentId text references shipments (id) on delete set null deferrable initially deferred,
    supplier text not null,
    notes text not null,
    rateFetchedAt text not null,
    createdAt text not null,
    updatedAt text not null,
    supplierKey text not null,
    searchText text not null,
    productName text not null,
    itemCount integer not null,
    route text not null check (route in ('exempt', 'simplified')),
    totalCostPen text not null,
    taxesUsd text not null,
    customsPaymentPen text not null,
    marginPct text,
    hasPartialMargin integer not null check (hasPartialMargin in (0, 1)),
    input text not null check (json_valid(input))
  ) strict`,
  `create index quotesByShipment on quotes (shipmentId)`,
  // These two indexes hold every column that a filter reads, so a search visits only matching rows.
  `create index quotesByDate on quotes (parentQuoteId, createdAt, id, route, searchText)`,
  `create index quotesBySupplier on quotes (parentQuoteId, supplierKey, createdAt, id, supplier)`,
  `create table quoteProducts (
    productKey text not null,
    quoteId text not null references quotes (id) on delete cascade,
    createdAt text not null,
    productName text not null,
    primary key (productKey, createdAt, quoteId)
  ) strict, without rowid`,
  `create index quoteProductsByQuote on quoteProducts (quoteId)`,
];
