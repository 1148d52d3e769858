// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/operating.md describes them.
type Config struct {
	DatabaseURL string     `env:"DATABASE_URL,notEmpty"`
	RedisURL    string     `env:"REDIS_URL"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HTTPAddr             string        `env:"HTTP_ADDR" envDefault:":8080"`
	ChartRefreshInterval time.Duration `env:"CHART_REFRESH_INTERVAL" envDefault:"1m"`
	API                  API

	MediaDir string `env:"MEDIA_DIR" envDefault:"var/media"`
	S3       S3     `envPrefix:"S3_"`
	SMTP     SMTP   `envPrefix:"SMTP_"`
}

// API holds the settings of the HTTP handlers.
type API struct {
	PublicURL      string   `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	RateLimitPerMinute     int `env:"RATE_LIMIT_PER_MINUTE" envDefault:"3000"`
	TierListLimitPerMinute int `env:"TIER_LIST_LIMIT_PER_MINUTE" envDefault:"30"`

	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// S3 addresses the media bucket. MediaDir is used if Bucket is empty.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// SMTP configures the curators' digest, which is off if Host is empty.
type SMTP struct {
	Host     string   `env:"HOST"`
	Port     int      `env:"PORT" envDefault:"587"`
	Security string   `env:"SECURITY" envDefault:"starttls"`
	Username string   `env:"USERNAME"`
	Password string   `env:"PASSWORD"`
	From     string   `env:"FROM"`
	To       []string `env:"TO"`
}

// The values of SMTP.Security.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// Parse reads and validates the settings in environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if config.ChartRefreshInterval <= 0 {
		return Config{}, errors.New("CHART_REFRESH_INTERVAL must be positive")
	}
	config.API.PublicURL = strings.TrimSuffix(config.API.PublicURL, "/")
	return config, errors.Join(config.API.validate(), config.S3.validate(), config.SMTP.validate())
}

func (a API) validate() error {
	if a.RateLimitPerMinute < 1 || a.TierListLimitPerMinute < 1 {
		return errors.New("RATE_LIMIT_PER_MINUTE and TIER_LIST_LIMIT_PER_MINUTE must be at least 1")
	}
	parsed, err := url.Parse(a.PublicURL)
	if err != nil || (a.PublicURL != "http://"+parsed.Host && a.PublicURL != "https://"+parsed.Host) {
		return fmt.Errorf("PUBLIC_URL %q must be an origin such as https://sipdex.example", a.PublicURL)
	}
	return nil
}

func (s S3) validate() error {
	if s != (S3{}) && (s.Bucket == "" || s.Region == "" || s.AccessKeyID == "" || s.SecretAccessKey == "") {
		return errors.New("S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	}
	return nil
}

func (s SMTP) validate() error {
	if s.Host != "" && (s.From == "" || len(s.To) == 0) {
		return errors.New("SMTP_HOST requires SMTP_FROM and SMTP_TO")
	}
	if s.Security != SecurityStartTLS && s.Security != SecurityTLS && s.Security != SecurityNone {
		return fmt.Errorf("SMTP_SECURITY %q must be starttls, tls or none", s.Security)
	}
	return nil
}
