package store

import (
	"context"
	"database/sql"
	"errors"

	"sipdex/server/internal/domain"
)

const (
	// One division of two integers, so equal means are equal floats.
	meanAndCount   = "coalesce(sum(score_tenths)::float8 / (10 * count(*)), 0) AS mean, count(*)"
	flavorAverages = "flavors, LATERAL (SELECT " + meanAndCount + " FROM community_ratings WHERE flavor_id = flavors.id) ratings"
)

// PutRating creates or replaces a device's score for a flavor.
func (s *Store) PutRating(ctx context.Context, device domain.DeviceKeyHash, flavorID string, score float64) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO community_ratings (flavor_id, device_key_hash, score) VALUES (?, ?, ?)
		ON CONFLICT (device_key_hash, flavor_id) DO UPDATE SET score = excluded.score, updated_at = now()`,
		flavorID, device[:], score).Error
	if hasSQLState(err, foreignKeyViolation) {
		return domain.NewUnknownFlavorError(flavorID)
	}
	return wrapError("put rating", err)
}

// DeleteRating removes a device's score for a flavor, if there is one.
func (s *Store) DeleteRating(ctx context.Context, device domain.DeviceKeyHash, flavorID string) error {
	err := s.db.WithContext(ctx).Exec(
		"DELETE FROM community_ratings WHERE device_key_hash = ? AND flavor_id = ?", device[:], flavorID).Error
	return wrapError("delete rating", err)
}

// DeleteDevice removes every row that refers to a device. Accepted barcodes stay on their flavors.
func (s *Store) DeleteDevice(ctx context.Context, device domain.DeviceKeyHash) error {
	err := s.db.WithContext(ctx).Exec(`
		WITH ratings AS (DELETE FROM community_ratings WHERE device_key_hash = ?)
		DELETE FROM barcode_submissions WHERE device_key_hash = ?`, device[:], device[:]).Error
	return wrapError("delete device", err)
}

// GetAverage returns the average over all ratings of a flavor.
func (s *Store) GetAverage(ctx context.Context, flavorID string) (domain.Average, error) {
	var average domain.Average
	err := s.db.WithContext(ctx).Raw("SELECT mean, count FROM "+flavorAverages+" WHERE id = ?", flavorID).
		Row().Scan(&average.Mean, &average.Count)
	if errors.Is(err, sql.ErrNoRows) {
		return average, domain.NewUnknownFlavorError(flavorID)
	}
	return average, wrapError("read average", err)
}

// GetAverages returns the averages by flavor id. It leaves out ids that are not in the catalog.
func (s *Store) GetAverages(ctx context.Context, flavorIDs []string) (map[string]domain.Average, error) {
	var rows []struct {
		ID string
		domain.Average
	}
	err := s.db.WithContext(ctx).Raw("SELECT id, mean, count FROM "+flavorAverages+" WHERE id = ANY(?)",
		newArrayParameter(flavorIDs)).Scan(&rows).Error
	averages := make(map[string]domain.Average, len(rows))
	for _, row := range rows {
		averages[row.ID] = row.Average
	}
	return averages, wrapError("read averages", err)
}

// RankFlavors returns all active flavors with a public average, best first. It reads every rating.
func (s *Store) RankFlavors(ctx context.Context) ([]domain.RankedFlavor, error) {
	var ranking []domain.RankedFlavor
	err := s.db.WithContext(ctx).Raw(`
		SELECT flavor_id, brand_id, category, mean, count
		FROM (
			SELECT flavor_id, `+meanAndCount+` FROM community_ratings
			GROUP BY flavor_id HAVING count(*) >= ?
		) ratings
		JOIN flavors ON id = flavor_id AND active
		ORDER BY mean DESC, count DESC, flavor_id`, domain.MinRatingCount).Scan(&ranking).Error
	return ranking, wrapError("rank flavors", err)
}
