package store

import "context"

// CountEvent adds one to the event's counter for the current UTC day.
func (s *Store) CountEvent(ctx context.Context, name string) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO event_counts (day, name, count) VALUES ((now() AT TIME ZONE 'UTC')::date, ?, 1)
		ON CONFLICT (day, name) DO UPDATE SET count = event_counts.count + 1`, name).Error
	return wrapError("count event", err)
}
