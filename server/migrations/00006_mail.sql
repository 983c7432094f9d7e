-- +goose Up

-- A row references its subject and is deleted once it is sent. The only personal data is an
-- attachment, which is deleted with its profile.
CREATE TABLE mail_outbox (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind            text NOT NULL,
    order_id        uuid,
    refund_id       uuid,
    profile_id      uuid REFERENCES profiles ON DELETE CASCADE,
    month           date,
    attachment      bytea,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_profile_id_idx ON mail_outbox (profile_id) WHERE profile_id IS NOT NULL;

-- +goose Down
DROP TABLE mail_outbox;
