package store

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"sipdex/server/internal/domain"
)

type tierListRecord struct {
	Slug            string `gorm:"primaryKey"`
	Name            string
	Rows            []domain.TierRow      `gorm:"serializer:json"`
	CustomFlavors   []domain.CustomFlavor `gorm:"serializer:json"`
	DeleteTokenHash []byte
	CreatedAt       time.Time
}

func (tierListRecord) TableName() string { return "tier_lists" }

// CreateTierList stores a list under list.Slug.
func (s *Store) CreateTierList(ctx context.Context, list domain.TierList, deleteToken string) error {
	err := s.db.WithContext(ctx).Create(&tierListRecord{
		Slug: list.Slug, Name: list.Name, Rows: list.Rows, CustomFlavors: list.CustomFlavors,
		DeleteTokenHash: domain.HashDeleteToken(deleteToken),
	}).Error
	return wrapError("create tier list", err)
}

// GetTierList returns a list, or a not_found error.
func (s *Store) GetTierList(ctx context.Context, slug string) (domain.TierList, error) {
	var record tierListRecord
	err := s.db.WithContext(ctx).Where("slug = ?", slug).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return domain.TierList{}, newUnknownTierListError(slug)
	}
	return domain.TierList{
		Slug: record.Slug, Name: record.Name, Rows: record.Rows, CustomFlavors: record.CustomFlavors,
		CreatedAt: record.CreatedAt,
	}, wrapError("read tier list", err)
}

// CheckTierListExists returns a not_found error if no list has the slug.
func (s *Store) CheckTierListExists(ctx context.Context, slug string) error {
	var exists bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM tier_lists WHERE slug = ?)", slug).Row().Scan(&exists)
	if err == nil && !exists {
		return newUnknownTierListError(slug)
	}
	return wrapError("check tier list", err)
}

// DeleteTierList removes a list. It returns a not_found or wrong_delete_token error otherwise.
func (s *Store) DeleteTierList(ctx context.Context, slug, deleteToken string) error {
	result := s.db.WithContext(ctx).
		Where("slug = ? AND delete_token_hash = ?", slug, domain.HashDeleteToken(deleteToken)).
		Delete(&tierListRecord{})
	if result.Error != nil || result.RowsAffected > 0 {
		return wrapError("delete tier list", result.Error)
	}
	if err := s.CheckTierListExists(ctx, slug); err != nil {
		return err
	}
	return domain.Errorf(domain.CodeWrongDeleteToken, "X-Delete-Token does not belong to tier list %q", slug)
}

func newUnknownTierListError(slug string) error {
	return domain.Errorf(domain.CodeNotFound, "tier list %q does not exist", slug)
}
