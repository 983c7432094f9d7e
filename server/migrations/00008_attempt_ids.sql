-- +goose Up

-- The attemptId of the request that consumed a code, so that its retry gets the same response.
ALTER TABLE orders ADD COLUMN handover_attempt_id uuid;
ALTER TABLE redemptions ADD COLUMN use_attempt_id uuid;
CREATE INDEX orders_handover_attempt_id_idx ON orders (handover_attempt_id)
    WHERE handover_attempt_id IS NOT NULL;

-- +goose Down
ALTER TABLE redemptions DROP COLUMN use_attempt_id;
ALTER TABLE orders DROP COLUMN handover_attempt_id;
