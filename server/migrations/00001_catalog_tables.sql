-- Curators edit these tables in SQL. A constraint's name states its rule, because
-- PostgreSQL prints the name in the error.

-- +goose Up
CREATE DOMAIN catalog_id AS text COLLATE "C"
    CONSTRAINT use_lower_case_ascii_words_joined_by_hyphens CHECK (VALUE ~ '^[a-z0-9]+(-[a-z0-9]+)*$')
    CONSTRAINT use_at_most_120_characters CHECK (length(VALUE) <= 120);

CREATE DOMAIN display_name AS text
    CONSTRAINT use_1_to_80_characters CHECK (VALUE ~ '\S' AND length(VALUE) <= 80);

CREATE DOMAIN media_url AS text
    CONSTRAINT set_it_with_sipdex_import_image CHECK (VALUE ~ '^/media/photos/[0-9a-f]{16}\.webp$');

CREATE FUNCTION has_text(document jsonb, key text) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN coalesce(jsonb_typeof(document -> key) = 'string' AND document ->> key ~ '\S', false);

CREATE DOMAIN localized_text AS jsonb
    CONSTRAINT give_exactly_the_keys_en_de_es_nl_ca CHECK (
        has_text(VALUE, 'en') AND has_text(VALUE, 'de') AND has_text(VALUE, 'es')
        AND has_text(VALUE, 'nl') AND has_text(VALUE, 'ca')
        AND VALUE - '{en,de,es,nl,ca}'::text[] = '{}'
    );

CREATE TABLE brands (
    id         catalog_id PRIMARY KEY,
    name       display_name NOT NULL,
    logo_url   media_url,
    active     boolean NOT NULL DEFAULT true,
    updated_at timestamptz NOT NULL
);

CREATE TABLE tags (
    id         catalog_id PRIMARY KEY,
    label      localized_text NOT NULL,
    color      text NOT NULL CONSTRAINT write_color_as_hash_and_6_hex_digits CHECK (color ~ '^#[0-9A-Fa-f]{6}$'),
    icon       catalog_id,
    active     boolean NOT NULL DEFAULT true,
    updated_at timestamptz NOT NULL
);

CREATE TABLE flavors (
    id         catalog_id PRIMARY KEY,
    brand_id   catalog_id NOT NULL CONSTRAINT insert_the_brand_first REFERENCES brands,
    name       display_name NOT NULL,
    category   text NOT NULL CONSTRAINT use_energy_hydration_icedtea_vitamin_milkshake_syrup_or_booster
        CHECK (category IN ('energy', 'hydration', 'icedtea', 'vitamin', 'milkshake', 'syrup', 'booster')),
    limited    boolean NOT NULL DEFAULT false,
    tags       text[] NOT NULL DEFAULT '{}',
    image_url  media_url,
    barcodes   text[] NOT NULL DEFAULT '{}',
    active     boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now()
        CONSTRAINT use_a_date_in_the_years_1900_to_2999 CHECK (created_at >= '1900-01-01Z' AND created_at < '3000-01-01Z'),
    updated_at timestamptz NOT NULL
);
CREATE INDEX flavors_updated_at ON flavors (updated_at);
CREATE INDEX flavors_barcodes ON flavors USING gin (barcodes) WITH (fastupdate = off);

CREATE TABLE sampler_boxes (
    id         catalog_id PRIMARY KEY,
    brand_id   catalog_id NOT NULL CONSTRAINT insert_the_brand_first REFERENCES brands,
    name       display_name NOT NULL,
    flavor_ids text[] NOT NULL CONSTRAINT list_at_least_one_flavor CHECK (cardinality(flavor_ids) > 0),
    active     boolean NOT NULL DEFAULT true,
    updated_at timestamptz NOT NULL
);

CREATE TABLE cards (
    id          catalog_id PRIMARY KEY,
    flavor_id   catalog_id CONSTRAINT insert_the_flavor_first REFERENCES flavors,
    rarity      text NOT NULL CONSTRAINT use_common_rare_epic_or_legendary
        CHECK (rarity IN ('common', 'rare', 'epic', 'legendary')),
    title       localized_text NOT NULL,
    lore        localized_text NOT NULL,
    unlock_rule jsonb NOT NULL,
    active      boolean NOT NULL DEFAULT true,
    updated_at  timestamptz NOT NULL,
    CONSTRAINT unlock_rule_takes_only_type_count_and_brandid
        CHECK (unlock_rule - '{type,count,brandId}'::text[] = '{}'),
    CONSTRAINT unlock_rule_type_must_be_tried_rated_or_brandcomplete
        CHECK (coalesce(unlock_rule ->> 'type', '') IN ('tried', 'rated', 'brandComplete')),
    CONSTRAINT unlock_rule_count_must_be_an_integer_from_1_to_999999
        CHECK ((unlock_rule -> 'count')::text ~ '^[1-9][0-9]{0,5}$'),
    CONSTRAINT brandcomplete_rule_needs_a_brandid
        CHECK (unlock_rule ->> 'type' <> 'brandComplete' OR unlock_rule ? 'brandId')
);
