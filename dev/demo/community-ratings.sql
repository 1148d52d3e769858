-- Invented community ratings for development, so that averages and charts have content.
-- The test device keys are 00000000-0000-4000-8000-000000000001 to …000000000120.
-- Every value is derived from a hash, so running the file again changes nothing.
WITH rated_flavors AS (
    SELECT id,
           -- Squaring makes few flavors popular and leaves some below 3 ratings.
           round(120 * (get_byte(hash, 0) / 255.0) ^ 2)::int AS rating_count,
           4.5 + 4.5 * sqrt(get_byte(hash, 1) / 255.0) AS typical_score
    FROM flavors, sha256(convert_to(id, 'UTF8')) AS hash
    WHERE active
), device_ratings AS (
    SELECT id AS flavor_id,
           typical_score,
           '00000000-0000-4000-8000-' || lpad(device_index::text, 12, '0') AS device_key
    FROM rated_flavors, generate_series(1, rating_count) AS device_index
)
INSERT INTO community_ratings (device_key_hash, flavor_id, score)
SELECT sha256(convert_to(device_key, 'UTF8')),
       flavor_id,
       least(10, round(typical_score - 2.5 + 5 * get_byte(hash, 0) / 255.0))
FROM device_ratings, sha256(convert_to(device_key || flavor_id, 'UTF8')) AS hash
ON CONFLICT DO NOTHING;
