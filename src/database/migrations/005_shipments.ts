export const shipmentsMigration = [
  `create table shipments (
    id text primary key,
    carrier text not null,
    trackingNumber text not null unique,
    label text,
    status text not null
      check (status in ('pre-transit', 'transit', 'delivered', 'failure', 'unknown')),
    customsStage text check (customsStage in ('in-customs', 'payment-due', 'released')),
    statusDescription text,
    remark text,
    nextSteps text,
    origin text,
    destination text,
    estimatedDelivery text,
    service text,
    weightKg text,
    pieces integer,
    lastEventTimestamp text,
    lastCheckedAt text not null,
    lastRefreshedAt text,
    staleReason text,
    hasUnseenChange integer not null check (hasUnseenChange in (0, 1)),
    createdAt text not null,
    updatedAt text not null
  ) strict`,
  `create index shipmentsInListOrder on shipments (status = 'delivered', createdAt desc, id)`,
  `create index shipmentsWithUnseenChange on shipments (hasUnseenChange)`,
  `create table shipmentEvents (
    shipmentId text not null references shipments (id) on delete cascade,
    position integer not null,
    timestamp text,
    location text,
    description text not null,
    statusCode text not null,
    primary key (shipmentId, position)
  ) strict`,
];
