-- +goose Up

-- The index is on profiles instead of orders, so the operator's search costs a checkout nothing.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX profiles_search_idx ON profiles
    USING gin (lower((display_name || ' ' || coalesce(email, '')) COLLATE "de-x-icu") gin_trgm_ops);

-- +goose Down
DROP INDEX profiles_search_idx;
