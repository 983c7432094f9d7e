-- +goose Up
CREATE TABLE profiles (
    id                      uuid PRIMARY KEY,
    auth_issuer             text NOT NULL,
    auth_subject            text NOT NULL,
    encrypted_refresh_token bytea,
    display_name            text COLLATE "de-x-icu" NOT NULL,
    email                   text,
    town_id                 uuid REFERENCES towns,
    role                    text NOT NULL CHECK (role IN ('customer', 'staff', 'operator')),
    branch_id               uuid REFERENCES branches,
    point_balance           integer NOT NULL,
    push_enabled            boolean NOT NULL,
    language                text NOT NULL CHECK (language IN ('de', 'en')),
    created_at              timestamptz NOT NULL,
    exported_at             timestamptz,
    CONSTRAINT profiles_identity_key UNIQUE (auth_issuer, auth_subject),
    CONSTRAINT profiles_staff_branch_check CHECK ((role = 'staff') = (branch_id IS NOT NULL))
);
CREATE INDEX profiles_town_id_idx ON profiles (town_id) WHERE town_id IS NOT NULL;
CREATE INDEX profiles_branch_id_idx ON profiles (branch_id) WHERE branch_id IS NOT NULL;
CREATE INDEX profiles_operator_idx ON profiles (id) WHERE role = 'operator';

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_profile_id_idx ON sessions (profile_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

-- The provider's callback clears state and sets code_hash and profile_id.
CREATE TABLE sign_in_attempts (
    id                 uuid PRIMARY KEY,
    provider_id        text NOT NULL,
    state              text UNIQUE,
    nonce              text NOT NULL,
    code_verifier      text NOT NULL,
    app_state          text NOT NULL,
    app_code_challenge text NOT NULL,
    return_url         text NOT NULL,
    code_hash          bytea UNIQUE,
    profile_id         uuid REFERENCES profiles ON DELETE CASCADE,
    expires_at         timestamptz NOT NULL
);

CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    code_hash  bytea NOT NULL UNIQUE,
    role       text NOT NULL CHECK (role IN ('staff', 'operator')),
    branch_id  uuid REFERENCES branches ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    CONSTRAINT invitations_staff_branch_check CHECK ((role = 'staff') = (branch_id IS NOT NULL))
);

CREATE TABLE addresses (
    id         uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    street     text NOT NULL,
    postcode   text NOT NULL,
    city       text NOT NULL,
    phone      text NOT NULL,
    note       text,
    created_at timestamptz NOT NULL
);
CREATE INDEX addresses_profile_id_idx ON addresses (profile_id);

CREATE TABLE favorites (
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    branch_id  uuid NOT NULL REFERENCES branches ON DELETE CASCADE,
    PRIMARY KEY (profile_id, branch_id)
);
CREATE INDEX favorites_branch_id_idx ON favorites (branch_id);

CREATE TABLE recommendations (
    id         uuid PRIMARY KEY,
    profile_id uuid REFERENCES profiles ON DELETE SET NULL,
    shop_name  text COLLATE "de-x-icu" NOT NULL,
    town_name  text COLLATE "de-x-icu" NOT NULL,
    note       text,
    status     text NOT NULL CHECK (status IN ('new', 'contacted', 'closed')),
    created_at timestamptz NOT NULL
);
CREATE INDEX recommendations_profile_id_idx ON recommendations (profile_id);
CREATE INDEX recommendations_created_at_idx ON recommendations (created_at, id);

-- +goose Down
DROP TABLE recommendations, favorites, addresses, invitations, sign_in_attempts, sessions, profiles;
