-- +goose Up
-- A row exists for as long as its objects may exist in the bucket. A row without an owner is
-- waiting for the purge job and is served to nobody.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES accounts ON DELETE SET NULL,
    -- Dimensions of the large size.
    width integer NOT NULL CHECK (width > 0),
    height integer NOT NULL CHECK (height > 0),
    -- Until this time the photo is kept even if no product or store uses it.
    retain_until timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photos_owner_id_index ON photos (owner_id);

-- +goose Down
DROP TABLE photos;
