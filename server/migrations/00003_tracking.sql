-- +goose Up
CREATE TABLE cached_shipments (
    tracking_number text NOT NULL,
    language        text NOT NULL,
    -- NULL records that the carrier does not know the number.
    shipment        jsonb,
    fetched_at      timestamptz NOT NULL,
    purge_at        timestamptz NOT NULL,
    PRIMARY KEY (tracking_number, language)
);

CREATE INDEX cached_shipments_purge_at_index ON cached_shipments (purge_at);

-- A row exists while one replica calls the carrier for a shipment.
CREATE TABLE shipment_fetch_leases (
    tracking_number text NOT NULL,
    language        text NOT NULL,
    expires_at      timestamptz NOT NULL,
    PRIMARY KEY (tracking_number, language)
);

-- The lock on this table's only row serializes the reservations of all replicas.
CREATE TABLE carrier_quotas (
    id           integer PRIMARY KEY CHECK (id = 1),
    next_call_at timestamptz NOT NULL,
    paused_until timestamptz NOT NULL,
    resets_at    timestamptz NOT NULL,
    call_count   integer NOT NULL
);

INSERT INTO carrier_quotas VALUES (1, 'epoch', 'epoch', 'epoch', 0);

CREATE TABLE shipment_quotas (
    tracking_number text NOT NULL,
    resets_at       timestamptz NOT NULL,
    call_count      integer NOT NULL,
    PRIMARY KEY (tracking_number, resets_at)
);

-- +goose Down
DROP TABLE shipment_quotas;
DROP TABLE carrier_quotas;
DROP TABLE shipment_fetch_leases;
DROP TABLE cached_shipments;
