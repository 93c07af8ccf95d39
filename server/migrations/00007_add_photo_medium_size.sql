-- +goose Up
-- A photo that was stored without the medium size serves its large size instead.
ALTER TABLE photos ADD COLUMN has_medium_size boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE photos DROP COLUMN has_medium_size;
