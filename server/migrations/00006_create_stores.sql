-- +goose Up
CREATE TABLE stores (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    username text NOT NULL UNIQUE CHECK (username ~ '^[a-z0-9-]{3,30}$'),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    contact_number text NOT NULL CHECK (contact_number ~ '^\+[0-9]+$'),
    description text NOT NULL DEFAULT '',
    payment_methods jsonb NOT NULL DEFAULT '[]',
    complaints_book_url text NOT NULL DEFAULT '',
    logo_photo_id uuid REFERENCES photos,
    published boolean NOT NULL DEFAULT false,
    username_locked boolean NOT NULL DEFAULT false,
    suspended boolean NOT NULL DEFAULT false,
    -- Incremented in the transaction of every change to the store or its products.
    version bigint NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX stores_logo_photo_id_index ON stores (logo_photo_id);

-- The username of a deleted store. Once its account is deleted too, the hold belongs to nobody.
CREATE TABLE username_holds (
    username text PRIMARY KEY,
    owner_id uuid REFERENCES accounts ON DELETE SET NULL,
    suspended boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL
);
CREATE INDEX username_holds_owner_id_index ON username_holds (owner_id);

-- Lowercases text and removes its accents.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f]', '', 'g'));

CREATE TABLE products (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
    price_pen numeric(10, 2) NOT NULL CHECK (price_pen >= 0),
    stock integer NOT NULL DEFAULT 0 CHECK (stock >= 0),
    visible boolean NOT NULL DEFAULT false,
    source_quote_id uuid,
    idempotency_key text,
    search_text text GENERATED ALWAYS AS (normalize_search_text(name || ' ' || description)) STORED,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT products_visible_requires_price CHECK (NOT visible OR price_pen > 0),
    UNIQUE (store_id, idempotency_key)
);
CREATE INDEX products_newest_first_index ON products (store_id, created_at DESC, id DESC);

CREATE TABLE product_photos (
    product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
    -- Position 0 is the cover.
    position smallint NOT NULL CHECK (position BETWEEN 0 AND 4),
    photo_id uuid NOT NULL REFERENCES photos,
    PRIMARY KEY (product_id, position),
    UNIQUE (photo_id, product_id)
);

-- One row for each use of a photo, and whether a public page shows that use.
CREATE VIEW photo_attachments AS
    SELECT logo_photo_id AS photo_id, published AND NOT suspended AS is_public
    FROM stores
    UNION ALL
    SELECT product_photos.photo_id, products.visible AND stores.published AND NOT stores.suspended
    FROM product_photos
    JOIN products ON products.id = product_photos.product_id
    JOIN stores ON stores.id = products.store_id;

-- +goose Down
DROP VIEW photo_attachments;
DROP TABLE product_photos, products, username_holds, stores;
DROP FUNCTION normalize_search_text;
