-- +goose Up
CREATE TABLE rewards (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name             text COLLATE "de-x-icu" NOT NULL,
    description      text NOT NULL DEFAULT '',
    point_cost       integer NOT NULL CHECK (point_cost > 0),
    value_cents      integer NOT NULL CHECK (value_cents >= 0),
    active           boolean NOT NULL DEFAULT true,
    stock            integer CHECK (stock >= 0),
    image_url        text,
    illustration_key text
);

-- A redemption outlives its profile and its reward, because the settlement counts used vouchers.
CREATE TABLE redemptions (
    id               uuid PRIMARY KEY,
    profile_id       uuid REFERENCES profiles ON DELETE SET NULL,
    reward_id        uuid REFERENCES rewards ON DELETE SET NULL,
    reward_name      text NOT NULL,
    point_cost       integer NOT NULL,
    value_cents      integer NOT NULL,
    image_url        text,
    illustration_key text,
    code             text NOT NULL UNIQUE,
    status           text NOT NULL CHECK (status IN ('issued', 'used')),
    used_at          timestamptz,
    branch_id        uuid REFERENCES branches,
    created_at       timestamptz NOT NULL,
    CHECK ((status = 'used') = (used_at IS NOT NULL)),
    CHECK ((status = 'used') = (branch_id IS NOT NULL))
);
CREATE INDEX redemptions_profile_id_status_idx ON redemptions (profile_id, status);
CREATE INDEX redemptions_reward_id_idx ON redemptions (reward_id);
CREATE INDEX redemptions_branch_id_idx ON redemptions (branch_id);
CREATE INDEX redemptions_used_at_idx ON redemptions (used_at);

CREATE TABLE point_entries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    delta      integer NOT NULL CHECK (delta <> 0),
    reason     text NOT NULL CHECK (reason IN ('order', 'redeem', 'reversal')),
    ref_id     uuid NOT NULL,
    label      text NOT NULL,
    created_at timestamptz NOT NULL,
    -- An order is awarded once and reversed once.
    UNIQUE (ref_id, reason)
);
CREATE INDEX point_entries_profile_id_created_at_idx ON point_entries (profile_id, created_at, id);

-- +goose Down
DROP TABLE point_entries, redemptions, rewards;
