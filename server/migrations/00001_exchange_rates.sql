-- +goose Up
CREATE TABLE exchange_rates (
    date       date PRIMARY KEY,
    buy        numeric(5, 3) NOT NULL CHECK (buy BETWEEN 1 AND 10),
    sell       numeric(5, 3) NOT NULL CHECK (sell BETWEEN 1 AND 10),
    source     text NOT NULL,
    fetched_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE exchange_rates;
