-- +goose Up

-- Averages are computed from these rows. An aggregate table maintained by a trigger would
-- deadlock when two devices opt out at the same time.
CREATE TABLE community_ratings (
    device_key_hash bytea NOT NULL,
    flavor_id       text COLLATE "C" NOT NULL REFERENCES flavors,
    score           numeric(3, 1) NOT NULL CHECK (score BETWEEN 0 AND 10),
    -- Integers sum more than twice as fast as numeric values, and their index entries are deduplicated.
    score_tenths    smallint NOT NULL GENERATED ALWAYS AS (score * 10) STORED,
    updated_at      timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (device_key_hash, flavor_id)
) WITH (
    -- Frequent vacuums keep the visibility map current, so that averages read only the index.
    autovacuum_vacuum_scale_factor = 0.01,
    autovacuum_vacuum_insert_scale_factor = 0.01
);
CREATE INDEX community_ratings_scores ON community_ratings (flavor_id, score_tenths);

CREATE TABLE barcode_submissions (
    device_key_hash bytea NOT NULL,
    code            text NOT NULL CONSTRAINT use_13_digits CHECK (code = normalize_barcode(code)),
    flavor_id       text COLLATE "C" NOT NULL REFERENCES flavors,
    status          text NOT NULL DEFAULT 'pending'
        CONSTRAINT use_pending_accepted_or_rejected CHECK (status IN ('pending', 'accepted', 'rejected')),
    created_at      timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (device_key_hash, code)
);
CREATE INDEX barcode_submissions_code ON barcode_submissions (code);

-- +goose StatementBegin
CREATE FUNCTION add_accepted_barcode() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE flavors SET barcodes = barcodes || NEW.code
    WHERE id = NEW.flavor_id AND NOT barcodes @> ARRAY[NEW.code];
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER add_barcode AFTER UPDATE OF status ON barcode_submissions FOR EACH ROW
    WHEN (NEW.status = 'accepted' AND OLD.status <> 'accepted') EXECUTE FUNCTION add_accepted_barcode();

CREATE VIEW pending_barcodes AS
SELECT submission.code,
       submission.flavor_id,
       count(*) AS vote_count,
       min(submission.created_at) AS first_submitted_at,
       (SELECT id FROM flavors WHERE barcodes @> ARRAY[submission.code]) AS current_flavor_id
FROM barcode_submissions submission
JOIN flavors flavor ON flavor.id = submission.flavor_id
WHERE submission.status = 'pending' AND NOT flavor.barcodes @> ARRAY[submission.code]
GROUP BY submission.code, submission.flavor_id;

CREATE TABLE event_counts (
    day   date NOT NULL,
    name  text NOT NULL,
    count bigint NOT NULL,
    PRIMARY KEY (day, name)
);
