package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/config"
)

func TestOnlyTheDatabaseURLIsRequired(t *testing.T) {
	actual, err := config.Parse(map[string]string{"DATABASE_URL": "postgres://localhost/sipdex"})

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddr)
	assert.Equal(t, "var/media", actual.MediaDir)
}

func TestInvalidSettingIsRefusedByName(t *testing.T) {
	for _, setting := range [][2]string{
		{"DATABASE_URL", ""},
		{"PUBLIC_URL", "sipdex.example"},
		{"PUBLIC_URL", "https://sipdex.example/api"},
		{"RATE_LIMIT_PER_MINUTE", "0"},
		{"RATE_LIMIT_PER_MINUTE", "many"},
		{"CHART_REFRESH_INTERVAL", "0s"},
		{"CHART_REFRESH_INTERVAL", "5"},
		{"S3_BUCKET", "media"},
		{"SMTP_HOST", "mail.example"},
		{"SMTP_SECURITY", "maybe"},
	} {
		environment := map[string]string{"DATABASE_URL": "postgres://localhost/sipdex"}
		environment[setting[0]] = setting[1]

		_, err := config.Parse(environment)

		assert.Regexp(t, "(?i)"+strings.ReplaceAll(setting[0], "_", "_?"), err)
	}
}
