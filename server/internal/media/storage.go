// Package media stores image files in a directory or an S3 bucket, and renders missing ones on
// first request.
package media

import (
	"context"
	"errors"
	"fmt"
	"regexp"
)

// ErrNotFound is returned by Storage.Get for a key that has no object.
var ErrNotFound = errors.New("media object not found")

// ErrInvalidKey is returned for a key that is not a relative path such as "artwork/4f2a.webp".
var ErrInvalidKey = errors.New("invalid media key")

// Storage holds objects by key. Implementations are safe for concurrent use.
type Storage interface {
	// Get returns the object's content, or ErrNotFound.
	Get(ctx context.Context, key string) ([]byte, error)
	// Put creates or replaces the object atomically.
	Put(ctx context.Context, key string, content []byte) error
	// Delete removes the object. A missing object is no error.
	Delete(ctx context.Context, key string) error
}

const maxKeyLength = 200

var keyPattern = regexp.MustCompile(`^[\w-]+(/[\w-]+)*\.[a-z]+$`)

func validateKey(key string) error {
	if len(key) > maxKeyLength || !keyPattern.MatchString(key) {
		return fmt.Errorf("%w: %q", ErrInvalidKey, key)
	}
	return nil
}
