package media_test

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/media"
)

const testKey = "artwork/4f2a.webp"

func createDirectoryStorage(t *testing.T) media.Storage {
	t.Helper()
	storage, err := media.NewDirectoryStorage(t.TempDir() + "/media")
	require.NoError(t, err)
	return storage
}

func startS3Server(t *testing.T) string {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return server.URL
}

func connectToBucket(endpoint, bucket string) media.Storage {
	return media.NewS3Storage(media.S3Config{
		Endpoint: endpoint, Region: "eu-central-1", Bucket: bucket, AccessKeyID: "key", SecretAccessKey: "secret",
	})
}

func createS3Storage(t *testing.T) media.Storage {
	t.Helper()
	return connectToBucket(startS3Server(t), "media")
}

// Every contract test runs on each of these.
var storageFactories = map[string]func(*testing.T) media.Storage{"directory": createDirectoryStorage, "s3": createS3Storage}

func TestStorageReturnsWhatWasPut(t *testing.T) {
	for name, createStorage := range storageFactories {
		t.Run(name, func(t *testing.T) {
			storage := createStorage(t)
			expected := []byte{0, 1, 0xFF, '\r', '\n'}
			require.NoError(t, storage.Put(t.Context(), testKey, expected))

			actual, err := storage.Get(t.Context(), testKey)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestStorageReplacesAnObject(t *testing.T) {
	for name, createStorage := range storageFactories {
		t.Run(name, func(t *testing.T) {
			storage := createStorage(t)
			require.NoError(t, storage.Put(t.Context(), testKey, []byte("the first version")))
			require.NoError(t, storage.Put(t.Context(), testKey, []byte("second")))

			actual, err := storage.Get(t.Context(), testKey)

			require.NoError(t, err)
			assert.Equal(t, "second", string(actual))
		})
	}
}

func TestStorageReportsADeletedObjectAsNotFound(t *testing.T) {
	for name, createStorage := range storageFactories {
		t.Run(name, func(t *testing.T) {
			storage := createStorage(t)
			require.NoError(t, storage.Put(t.Context(), testKey, []byte("content")))
			require.NoError(t, storage.Delete(t.Context(), testKey))

			_, err := storage.Get(t.Context(), testKey)

			assert.ErrorIs(t, err, media.ErrNotFound)
		})
	}
}

func TestStorageDeletesAMissingObjectWithoutError(t *testing.T) {
	for name, createStorage := range storageFactories {
		t.Run(name, func(t *testing.T) {
			storage := createStorage(t)
			assert.NoError(t, storage.Delete(t.Context(), testKey))
		})
	}
}

func TestStorageRefusesInvalidKeys(t *testing.T) {
	for name, createStorage := range storageFactories {
		t.Run(name, func(t *testing.T) {
			storage := createStorage(t)
			for _, key := range []string{"", "artwork", "/a.webp", "../a.webp", "a/../b.webp", "a//b.webp", "a\x00.webp"} {
				_, err := storage.Get(t.Context(), key)
				require.ErrorIs(t, err, media.ErrInvalidKey, "Get(%q)", key)
				require.ErrorIs(t, storage.Put(t.Context(), key, nil), media.ErrInvalidKey, "Put(%q)", key)
				require.ErrorIs(t, storage.Delete(t.Context(), key), media.ErrInvalidKey, "Delete(%q)", key)
			}
		})
	}
}

func TestS3StorageDistinguishesAMissingBucketFromAMissingObject(t *testing.T) {
	_, err := connectToBucket(startS3Server(t), "misspelled").Get(t.Context(), testKey)

	require.ErrorContains(t, err, "NoSuchBucket")
	assert.NotErrorIs(t, err, media.ErrNotFound)
}
