-- Rules on arrays and JSON, which foreign keys cannot express. The catalog clock serializes
-- catalog writes, so these checks cannot race with each other.

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION normalize_barcode(code text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    padded text := lpad(code, 13, '0');
BEGIN
    IF code IS NULL OR code !~ '^([0-9]{8}|[0-9]{12,13})$' THEN
        RAISE EXCEPTION 'barcode "%" is not 8, 12 or 13 digits', code
            USING HINT = 'Enter an EAN-8, UPC-A or EAN-13 without spaces. Expand a UPC-E to UPC-A first.';
    END IF;
    IF (SELECT sum(substr(padded, i, 1)::int * (3 - 2 * (i % 2))) FROM generate_series(1, 13) i) % 10 <> 0 THEN
        RAISE EXCEPTION 'barcode "%" has a wrong check digit', code
            USING HINT = 'Compare the digits with the package. Expand an 8-digit UPC-E to UPC-A first.';
    END IF;
    RETURN padded;
END $$;

CREATE FUNCTION check_distinct(column_name text, elements text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    IF array_ndims(elements) > 1 OR cardinality(elements) <> (SELECT count(DISTINCT e) FROM unnest(elements) e) THEN
        RAISE EXCEPTION '% % has a repeated, NULL or nested element', column_name, elements
            USING HINT = 'List each value once, in a flat array.';
    END IF;
END $$;

CREATE FUNCTION normalize_flavor_barcodes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.barcodes := ARRAY(SELECT normalize_barcode(code) FROM unnest(NEW.barcodes) code);
    RETURN NEW;
END $$;

CREATE FUNCTION check_flavor() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    unknown_tag text;
    duplicate record;
BEGIN
    PERFORM check_distinct('tags', NEW.tags), check_distinct('barcodes', NEW.barcodes);

    SELECT tag INTO unknown_tag FROM unnest(NEW.tags) tag WHERE NOT EXISTS (SELECT FROM tags WHERE id = tag);
    IF FOUND THEN
        RAISE EXCEPTION 'flavor "%" has the unknown tag "%"', NEW.id, unknown_tag
            USING HINT = 'Use an id from the tags table, or insert the tag first.';
    END IF;

    SELECT code, other.id INTO duplicate
    FROM unnest(NEW.barcodes) code JOIN flavors other ON other.barcodes @> ARRAY[code] AND other.id <> NEW.id;
    IF FOUND THEN
        RAISE EXCEPTION 'barcode "%" already belongs to flavor "%"', duplicate.code, duplicate.id
            USING HINT = format('Remove it first: UPDATE flavors SET barcodes = array_remove(barcodes, %L) WHERE id = %L;',
                duplicate.code, duplicate.id);
    END IF;
    RETURN NULL;
END $$;

CREATE FUNCTION check_sampler_box() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    unknown_id text;
BEGIN
    PERFORM check_distinct('flavor_ids', NEW.flavor_ids);

    SELECT flavor_id INTO unknown_id FROM unnest(NEW.flavor_ids) flavor_id
    WHERE NOT EXISTS (SELECT FROM flavors WHERE id = flavor_id);
    IF FOUND THEN
        RAISE EXCEPTION 'sampler box "%" has the unknown flavor "%"', NEW.id, unknown_id
            USING HINT = 'Use an id from the flavors table, or insert the flavor first.';
    END IF;
    RETURN NULL;
END $$;

CREATE FUNCTION check_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.unlock_rule ? 'brandId'
        AND NOT EXISTS (SELECT FROM brands WHERE to_jsonb(id) = NEW.unlock_rule -> 'brandId') THEN
        RAISE EXCEPTION 'card "%" has the unknown brandId %', NEW.id, NEW.unlock_rule -> 'brandId'
            USING HINT = 'Use an id from the brands table, or insert the brand first.';
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER normalize_barcodes BEFORE INSERT OR UPDATE OF barcodes ON flavors
    FOR EACH ROW EXECUTE FUNCTION normalize_flavor_barcodes();

-- AFTER triggers skip the rows that INSERT ... ON CONFLICT DO NOTHING leaves out.
CREATE TRIGGER check_row AFTER INSERT OR UPDATE OF tags, barcodes ON flavors
    FOR EACH ROW EXECUTE FUNCTION check_flavor();
CREATE TRIGGER check_row AFTER INSERT OR UPDATE OF flavor_ids ON sampler_boxes
    FOR EACH ROW EXECUTE FUNCTION check_sampler_box();
CREATE TRIGGER check_row AFTER INSERT OR UPDATE OF unlock_rule ON cards
    FOR EACH ROW EXECUTE FUNCTION check_card();
