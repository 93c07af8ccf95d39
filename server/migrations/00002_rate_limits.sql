-- +goose Up
CREATE TABLE rate_limits (
    key_hash      text PRIMARY KEY,
    request_count integer NOT NULL CHECK (request_count >= 0),
    expires_at    timestamptz NOT NULL
);

CREATE INDEX rate_limits_expires_at_index ON rate_limits (expires_at);

-- +goose Down
DROP TABLE rate_limits;
