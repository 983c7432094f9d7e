-- +goose Up

-- A query uses a partial index only if it spells the statuses out, and not as bind parameters.

CREATE TABLE orders (
    id                 uuid PRIMARY KEY,
    profile_id         uuid REFERENCES profiles,
    customer_name      text NOT NULL,
    branch_id          uuid NOT NULL REFERENCES branches,
    request_hash       bytea,
    mode               text NOT NULL CHECK (mode IN ('pickup', 'delivery')),
    status             text NOT NULL CHECK (status IN (
        'draft', 'paid', 'accepted', 'ready', 'out_for_delivery',
        'collected', 'delivered', 'cancelled', 'refunded'
    )),
    due_at             timestamptz NOT NULL,
    address_snapshot   jsonb,
    items_cents        integer NOT NULL CHECK (items_cents > 0),
    fee_cents          integer NOT NULL CHECK (fee_cents >= 0),
    total_cents        integer NOT NULL CHECK (total_cents = items_cents + fee_cents),
    refunded_cents     integer NOT NULL DEFAULT 0 CHECK (refunded_cents >= 0),
    order_number       integer,
    pickup_code        text,
    payment_ref        text,
    points_awarded     integer NOT NULL DEFAULT 0 CHECK (points_awarded >= 0),
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL,
    paid_at            timestamptz,
    shop_notified_at   timestamptz,
    overdue_flagged_at timestamptz,
    lines_version      integer NOT NULL DEFAULT 0,
    CONSTRAINT orders_paid_fields_check
        CHECK (num_nulls(paid_at, order_number, pickup_code, payment_ref) IN (0, 4)),
    CONSTRAINT orders_paid_status_check
        CHECK (paid_at IS NOT NULL OR status IN ('draft', 'cancelled', 'refunded'))
);
CREATE UNIQUE INDEX orders_draft_key ON orders (profile_id) WHERE status = 'draft';
CREATE UNIQUE INDEX orders_open_pickup_code_key ON orders (branch_id, pickup_code)
    WHERE status IN ('paid', 'accepted', 'ready', 'out_for_delivery');
CREATE INDEX orders_open_profile_id_idx ON orders (profile_id)
    WHERE status IN ('paid', 'accepted', 'ready', 'out_for_delivery');
CREATE INDEX orders_open_branch_id_due_at_idx ON orders (branch_id, due_at)
    WHERE status IN ('paid', 'accepted', 'ready', 'out_for_delivery');
CREATE INDEX orders_profile_id_created_at_idx ON orders (profile_id, created_at, id);
CREATE INDEX orders_branch_id_due_at_idx ON orders (branch_id, due_at, id);
CREATE INDEX orders_created_at_idx ON orders (created_at, id);
CREATE INDEX orders_order_number_idx ON orders (order_number, created_at, id)
    WHERE order_number IS NOT NULL;

CREATE TABLE order_lines (
    id               uuid PRIMARY KEY,
    order_id         uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    line_index       integer NOT NULL,
    -- No foreign key: deleting an item leaves past orders unchanged.
    item_id          uuid NOT NULL,
    name             text NOT NULL,
    qty              integer NOT NULL CHECK (qty BETWEEN 1 AND 99),
    refunded_qty     integer NOT NULL DEFAULT 0 CHECK (refunded_qty BETWEEN 0 AND qty),
    unit_cents       integer NOT NULL CHECK (unit_cents >= 0),
    components       jsonb NOT NULL,
    note             text,
    vat_percent      integer NOT NULL CHECK (vat_percent IN (7, 19)),
    allergens        text[] NOT NULL,
    additives        text[] NOT NULL,
    diet             text NOT NULL CHECK (diet IN ('none', 'vegetarian', 'vegan')),
    image_url        text,
    illustration_key text,
    UNIQUE (order_id, line_index)
);

-- lines_version is the key under which replicas cache an order's lines. Lines are inserted only
-- together with their order, and the trigger covers every later writer.
-- +goose StatementBegin
CREATE FUNCTION increment_lines_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE orders SET lines_version = lines_version + 1 WHERE id = NEW.order_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER order_lines_version_trigger AFTER UPDATE ON order_lines
    FOR EACH ROW EXECUTE FUNCTION increment_lines_version();

CREATE TABLE order_events (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    order_id   uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    status     text NOT NULL,
    actor      text NOT NULL CHECK (actor IN ('customer', 'staff', 'operator', 'system')),
    cause      text,
    reason     text,
    created_at timestamptz NOT NULL
);
CREATE INDEX order_events_order_id_idx ON order_events (order_id);

CREATE TABLE order_number_counters (
    branch_id   uuid NOT NULL REFERENCES branches ON DELETE CASCADE,
    due_date    date NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (branch_id, due_date)
);

-- Not a column of profiles: a capture holds its draft's lock, and a checkout locks the profile first.
CREATE TABLE paid_order_counters (
    profile_id  uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    order_count integer NOT NULL
);

CREATE TABLE payments (
    id                 uuid PRIMARY KEY,
    order_id           uuid NOT NULL REFERENCES orders,
    -- A copy of the order's branch, so that the settlement needs no join with orders.
    branch_id          uuid NOT NULL,
    payment_method     text NOT NULL CHECK (payment_method IN ('paypal', 'card')),
    status             text NOT NULL CHECK (status IN ('created', 'pending', 'completed', 'failed')),
    failure_code       text,
    paypal_order_id    text NOT NULL UNIQUE,
    paypal_capture_id  text,
    idempotency_key    uuid NOT NULL,
    amount_cents       integer NOT NULL CHECK (amount_cents > 0),
    captured_cents     integer NOT NULL DEFAULT 0,
    refunded_cents     integer NOT NULL DEFAULT 0 CHECK (refunded_cents BETWEEN 0 AND captured_cents),
    provider_fee_cents integer NOT NULL DEFAULT 0,
    -- True if this capture made its order paid. Any other capture is refunded and is no sale.
    is_applied         boolean NOT NULL DEFAULT false,
    reduced_vat_cents  integer NOT NULL DEFAULT 0,
    standard_vat_cents integer NOT NULL DEFAULT 0,
    service_fee_cents  integer NOT NULL DEFAULT 0,
    created_at         timestamptz NOT NULL,
    completed_at       timestamptz,
    recheck_at         timestamptz,
    CONSTRAINT payments_completed_check
        CHECK ((status = 'completed') = (completed_at IS NOT NULL AND paypal_capture_id IS NOT NULL)),
    CONSTRAINT payments_split_check CHECK (
        reduced_vat_cents + standard_vat_cents + service_fee_cents
            = CASE WHEN is_applied THEN captured_cents ELSE 0 END
    )
);
-- One capture at a time can pay an order. A capture that is not applied stays out of this index,
-- because money that PayPal has moved must always be recordable.
CREATE UNIQUE INDEX payments_active_key ON payments (order_id) WHERE status = 'pending' OR is_applied;
CREATE UNIQUE INDEX payments_paypal_capture_id_key ON payments (paypal_capture_id)
    WHERE paypal_capture_id IS NOT NULL;
CREATE INDEX payments_order_id_idx ON payments (order_id);
CREATE INDEX payments_completed_at_idx ON payments (completed_at) WHERE completed_at IS NOT NULL;
CREATE INDEX payments_pending_idx ON payments (created_at) WHERE status = 'pending';
CREATE INDEX payments_recheck_at_idx ON payments (recheck_at) WHERE recheck_at IS NOT NULL;
CREATE INDEX payments_refund_owed_idx ON payments (created_at)
    WHERE NOT is_applied AND refunded_cents < captured_cents;

CREATE TABLE refunds (
    id                 uuid PRIMARY KEY,
    order_id           uuid NOT NULL REFERENCES orders,
    payment_id         uuid NOT NULL REFERENCES payments,
    branch_id          uuid NOT NULL,
    status             text NOT NULL CHECK (status IN ('pending', 'completed', 'failed')),
    actor              text NOT NULL CHECK (actor IN ('customer', 'staff', 'operator', 'system')),
    cause              text NOT NULL,
    reason             text,
    order_line_id      uuid,
    qty                integer NOT NULL DEFAULT 0,
    paypal_refund_id   text UNIQUE,
    idempotency_key    uuid NOT NULL,
    amount_cents       integer NOT NULL CHECK (amount_cents >= 0),
    -- The part of its fee that PayPal returned.
    provider_fee_cents integer NOT NULL DEFAULT 0,
    reduced_vat_cents  integer NOT NULL DEFAULT 0,
    standard_vat_cents integer NOT NULL DEFAULT 0,
    service_fee_cents  integer NOT NULL DEFAULT 0,
    created_at         timestamptz NOT NULL,
    completed_at       timestamptz,
    CONSTRAINT refunds_completed_check CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CONSTRAINT refunds_line_check CHECK ((order_line_id IS NOT NULL) = (qty > 0)),
    -- The split is zero for a capture that was not applied.
    CONSTRAINT refunds_split_check
        CHECK (reduced_vat_cents + standard_vat_cents + service_fee_cents IN (0, amount_cents))
);
CREATE UNIQUE INDEX refunds_pending_key ON refunds (order_id) WHERE status = 'pending';
CREATE INDEX refunds_order_id_idx ON refunds (order_id);
CREATE INDEX refunds_completed_at_idx ON refunds (completed_at) WHERE completed_at IS NOT NULL;
CREATE INDEX refunds_failed_idx ON refunds (created_at) WHERE status = 'failed';

-- +goose Down
DROP TABLE refunds, payments, paid_order_counters, order_number_counters, order_events, order_lines, orders;
DROP FUNCTION increment_lines_version;
