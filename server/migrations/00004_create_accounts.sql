-- +goose Up
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

-- Both hashes are keyed, so a copy of this table reveals neither an address nor a code.
CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes, sessions, accounts;
