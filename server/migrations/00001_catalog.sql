-- +goose Up

-- Names use the ICU collation for German, so ORDER BY name sorts "Ä" beside "A".

CREATE TABLE towns (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name          text COLLATE "de-x-icu" NOT NULL,
    federal_state text NOT NULL CHECK (federal_state IN (
        'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH'
    )),
    active        boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX towns_name_key ON towns (lower(name));

CREATE TABLE shops (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name       text COLLATE "de-x-icu" NOT NULL,
    shop_type  text NOT NULL CHECK (shop_type IN ('bakery', 'butcher')),
    legal_name text NOT NULL,
    street     text NOT NULL,
    postcode   text NOT NULL,
    city       text NOT NULL,
    email      text NOT NULL,
    vat_id     text,
    active     boolean NOT NULL DEFAULT true
);

CREATE TABLE branches (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    town_id            uuid NOT NULL REFERENCES towns,
    shop_id            uuid NOT NULL REFERENCES shops,
    name               text COLLATE "de-x-icu" NOT NULL,
    street             text NOT NULL,
    postcode           text NOT NULL,
    phone              text NOT NULL,
    lat                double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng                double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    image_url          text,
    illustration_key   text,
    opening_hours      jsonb NOT NULL DEFAULT '{}',
    hours_overrides    jsonb,
    offers_delivery    boolean NOT NULL DEFAULT false,
    delivery_postcodes text[] NOT NULL DEFAULT '{}',
    prep_minutes       integer NOT NULL DEFAULT 15 CHECK (prep_minutes > 0),
    slot_capacity      integer CHECK (slot_capacity > 0),
    max_advance_days   integer NOT NULL DEFAULT 14 CHECK (max_advance_days BETWEEN 0 AND 60),
    paused_until       timestamptz,
    active             boolean NOT NULL DEFAULT true,
    menu_version       integer NOT NULL DEFAULT 1
);
CREATE INDEX branches_town_id_idx ON branches (town_id);
CREATE INDEX branches_shop_id_idx ON branches (shop_id);

CREATE TABLE categories (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    branch_id uuid NOT NULL REFERENCES branches ON DELETE CASCADE,
    name      text COLLATE "de-x-icu" NOT NULL,
    sort      integer NOT NULL DEFAULT 0,
    UNIQUE (branch_id, id)
);

CREATE TABLE items (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    branch_id         uuid NOT NULL,
    category_id       uuid NOT NULL,
    name              text COLLATE "de-x-icu" NOT NULL,
    description       text NOT NULL DEFAULT '',
    price_cents       integer NOT NULL CHECK (price_cents >= 0),
    image_url         text,
    illustration_key  text,
    available         boolean NOT NULL DEFAULT true,
    sold_out_date     date,
    allergens         text[] NOT NULL,
    additives         text[] NOT NULL,
    diet              text NOT NULL CHECK (diet IN ('none', 'vegetarian', 'vegan')),
    vat_percent       integer NOT NULL CHECK (vat_percent IN (7, 19)),
    net_quantity      jsonb,
    country_of_origin text,
    lead_time_hours   integer NOT NULL DEFAULT 0 CHECK (lead_time_hours >= 0),
    is_configurable   boolean NOT NULL DEFAULT false,
    sort              integer NOT NULL DEFAULT 0,
    -- The composite key keeps an item in the branch of its category.
    CONSTRAINT items_category_fkey FOREIGN KEY (branch_id, category_id)
        REFERENCES categories (branch_id, id) ON DELETE CASCADE
);
CREATE INDEX items_branch_id_category_id_idx ON items (branch_id, category_id);
CREATE UNIQUE INDEX items_configurable_key ON items (branch_id) WHERE is_configurable;

CREATE TABLE component_groups (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    branch_id uuid NOT NULL REFERENCES branches ON DELETE CASCADE,
    name      text COLLATE "de-x-icu" NOT NULL,
    min_pick  integer NOT NULL,
    max_pick  integer NOT NULL,
    sort      integer NOT NULL DEFAULT 0,
    UNIQUE (branch_id, id),
    CONSTRAINT component_groups_pick_limits_check
        CHECK (max_pick >= 1 AND min_pick BETWEEN 0 AND max_pick)
);

CREATE TABLE components (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    branch_id        uuid NOT NULL,
    group_id         uuid NOT NULL,
    name             text COLLATE "de-x-icu" NOT NULL,
    price_cents      integer NOT NULL CHECK (price_cents >= 0),
    illustration_key text,
    available        boolean NOT NULL DEFAULT true,
    sold_out_date    date,
    allergens        text[] NOT NULL,
    additives        text[] NOT NULL,
    diet             text NOT NULL CHECK (diet IN ('none', 'vegetarian', 'vegan')),
    sort             integer NOT NULL DEFAULT 0,
    CONSTRAINT components_group_fkey FOREIGN KEY (branch_id, group_id)
        REFERENCES component_groups (branch_id, id) ON DELETE CASCADE
);
CREATE INDEX components_branch_id_group_id_idx ON components (branch_id, group_id);

-- +goose Down
DROP TABLE components, component_groups, items, categories, branches, shops, towns;
