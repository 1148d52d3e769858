-- The sync cursor. With now() as updated_at, a client would skip the rows of a transaction
-- that commits late. Every catalog write instead advances a one-row clock, whose row lock is
-- held until commit, so updated_at increases in commit order.

-- +goose Up
CREATE TABLE catalog_clock (
    singleton   boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    changed_at  timestamptz NOT NULL,
    -- A client whose cursor is older receives the whole catalog.
    reloaded_at timestamptz NOT NULL
);
INSERT INTO catalog_clock (changed_at, reloaded_at) VALUES (now(), now());

-- +goose StatementBegin
CREATE FUNCTION advance_catalog_clock() RETURNS timestamptz LANGUAGE sql AS $$
    UPDATE catalog_clock
    SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 microsecond')
    RETURNING changed_at;
$$;

CREATE FUNCTION force_catalog_reload() RETURNS void LANGUAGE sql AS $$
    SELECT advance_catalog_clock();
    UPDATE catalog_clock SET reloaded_at = changed_at;
$$;

CREATE FUNCTION begin_catalog_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM advance_catalog_clock();
    RETURN NULL;
END $$;

CREATE FUNCTION stamp_catalog_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND NEW.id <> OLD.id THEN
        RAISE EXCEPTION 'cannot change id "%" in %: apps refer to it', OLD.id, TG_TABLE_NAME
            USING HINT = 'Insert a row with the new id, and set active = false on this one.';
    END IF;
    NEW.updated_at := (SELECT changed_at FROM catalog_clock);
    RETURN NEW;
END $$;

CREATE FUNCTION refuse_catalog_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'cannot delete from %: apps would keep their cached rows', TG_TABLE_NAME
        USING HINT = format('Use UPDATE %I SET active = false WHERE id = ... instead.', TG_TABLE_NAME);
END $$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY '{brands,tags,flavors,sampler_boxes,cards}'::text[] LOOP
        EXECUTE format('CREATE TRIGGER begin_write BEFORE INSERT OR UPDATE ON %I
            FOR EACH STATEMENT EXECUTE FUNCTION begin_catalog_write()', table_name);
        EXECUTE format('CREATE TRIGGER stamp_row BEFORE INSERT OR UPDATE ON %I
            FOR EACH ROW EXECUTE FUNCTION stamp_catalog_row()', table_name);
        EXECUTE format('CREATE TRIGGER refuse_delete BEFORE DELETE OR TRUNCATE ON %I
            FOR EACH STATEMENT EXECUTE FUNCTION refuse_catalog_delete()', table_name);
    END LOOP;
END $$;

-- A flavor's artwork URL depends on its brand's name and on its tags' colors and icons,
-- so a change to those sends the flavor again.
CREATE FUNCTION touch_flavors_of_brand() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE flavors SET updated_at = updated_at WHERE brand_id = NEW.id;
    RETURN NULL;
END $$;

CREATE FUNCTION touch_flavors_of_tag() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE flavors SET updated_at = updated_at WHERE NEW.id = ANY (tags);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER touch_flavors AFTER UPDATE ON brands FOR EACH ROW
    WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION touch_flavors_of_brand();
CREATE TRIGGER touch_flavors AFTER UPDATE ON tags FOR EACH ROW
    WHEN ((NEW.color, NEW.icon) IS DISTINCT FROM (OLD.color, OLD.icon)) EXECUTE FUNCTION touch_flavors_of_tag();
