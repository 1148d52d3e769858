-- +goose Up
CREATE TABLE tier_lists (
    slug              text COLLATE "C" PRIMARY KEY,
    name              text NOT NULL,
    rows              jsonb NOT NULL,
    custom_flavors    jsonb NOT NULL,
    delete_token_hash bytea NOT NULL,
    created_at        timestamptz NOT NULL DEFAULT now()
);
