package store

import (
	"context"

	"sipdex/server/internal/domain"
)

// SubmitBarcode stores a device's proposal. A different flavor makes a reviewed submission
// pending again; a repeated proposal changes nothing.
func (s *Store) SubmitBarcode(ctx context.Context, device domain.DeviceKeyHash, code, flavorID string) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO barcode_submissions AS existing (code, device_key_hash, flavor_id) VALUES (?, ?, ?)
		ON CONFLICT (device_key_hash, code) DO UPDATE
		SET flavor_id = excluded.flavor_id, status = 'pending', created_at = now()
		WHERE existing.flavor_id <> excluded.flavor_id`, code, device[:], flavorID).Error
	if hasSQLState(err, foreignKeyViolation) {
		return domain.NewUnknownFlavorError(flavorID)
	}
	return wrapError("submit barcode", err)
}

// WithdrawBarcode removes a device's pending submission, if there is one.
func (s *Store) WithdrawBarcode(ctx context.Context, device domain.DeviceKeyHash, code string) error {
	err := s.db.WithContext(ctx).Exec(
		"DELETE FROM barcode_submissions WHERE device_key_hash = ? AND code = ? AND status = 'pending'",
		device[:], code).Error
	return wrapError("withdraw barcode", err)
}

// ListPendingBarcodes returns the proposals that await review, most votes first.
func (s *Store) ListPendingBarcodes(ctx context.Context) ([]domain.PendingBarcode, error) {
	var barcodes []domain.PendingBarcode
	err := s.db.WithContext(ctx).Order("vote_count DESC, code, flavor_id").Find(&barcodes).Error
	return barcodes, wrapError("list pending barcodes", err)
}
