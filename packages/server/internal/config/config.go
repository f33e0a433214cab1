// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"regexp"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

// MinSecretLength is the shortest accepted secret, in bytes.
const MinSecretLength = 32

var redisPrefixPattern = regexp.MustCompile(`^[A-Za-z0-9_-]+$`)

// Storage holds the settings that every command needs.
type Storage struct {
	DatabaseURL            string `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	RedisPrefix            string `env:"REDIS_PREFIX" envDefault:"covey"`
}

// Config holds the settings of a serving node. docs/configuration.md describes each.
type Config struct {
	Storage

	Host           string     `env:"HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	MetricsHost    string     `env:"METRICS_HOST" envDefault:"127.0.0.1"`
	MetricsPort    int        `env:"METRICS_PORT"`
	PublicURL      url.URL    `env:"PUBLIC_URL,required,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	JobsEnabled    bool       `env:"JOBS_ENABLED" envDefault:"true"`

	TokenSecret               string `env:"TOKEN_SECRET,required,notEmpty"`
	BcryptCost                int    `env:"BCRYPT_COST" envDefault:"10"`
	AuthRateLimitPerMinute    int    `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"30"`
	UserRateLimitPerMinute    int    `env:"USER_RATE_LIMIT_PER_MINUTE" envDefault:"1200"`
	AddressRateLimitPerMinute int    `env:"ADDRESS_RATE_LIMIT_PER_MINUTE" envDefault:"12000"`

	SMTP SMTP

	AZ511URL     string `env:"AZ511_URL"`
	AZ511Key     string `env:"AZ511_KEY"`
	SpeedFeedURL string `env:"SPEED_FEED_URL"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string        `env:"SMTP_HOST,required,notEmpty"`
	Port     int           `env:"SMTP_PORT" envDefault:"587"`
	Security string        `env:"SMTP_SECURITY" envDefault:"starttls"`
	Timeout  time.Duration `env:"SMTP_TIMEOUT" envDefault:"8s"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"MAIL_FROM,required,notEmpty"`
}

// LoadStorage reads and validates the storage settings in environment.
func LoadStorage(environment map[string]string) (Storage, error) {
	storage, err := env.ParseAsWithOptions[Storage](env.Options{Environment: environment})
	if err != nil {
		return Storage{}, err
	}
	return storage, storage.validate()
}

// Load reads and validates all settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(config.Storage.validate(), config.validate())
}

func (s Storage) validate() error {
	var problems []error
	if s.DatabaseMaxConnections < 2 {
		problems = append(problems, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, not %d", s.DatabaseMaxConnections))
	}
	if !redisPrefixPattern.MatchString(s.RedisPrefix) {
		problems = append(problems, fmt.Errorf("REDIS_PREFIX %q must match %s", s.RedisPrefix, redisPrefixPattern))
	}
	return errors.Join(problems...)
}

func (c Config) validate() error {
	var problems []error
	require := func(isValid bool, format string, arguments ...any) {
		if !isValid {
			problems = append(problems, fmt.Errorf(format, arguments...))
		}
	}
	require(len(c.TokenSecret) >= MinSecretLength, "TOKEN_SECRET must have at least %d bytes", MinSecretLength)
	require((c.PublicURL.Scheme == "https" || c.PublicURL.Scheme == "http") && c.PublicURL.Host != "",
		"PUBLIC_URL %q must be an absolute http or https URL", c.PublicURL.String())
	require(c.BcryptCost >= bcrypt.MinCost && c.BcryptCost <= bcrypt.MaxCost,
		"BCRYPT_COST must be from %d to %d, not %d", bcrypt.MinCost, bcrypt.MaxCost, c.BcryptCost)
	require(c.AuthRateLimitPerMinute > 0, "AUTH_RATE_LIMIT_PER_MINUTE must be positive, not %d", c.AuthRateLimitPerMinute)
	require(c.UserRateLimitPerMinute > 0, "USER_RATE_LIMIT_PER_MINUTE must be positive, not %d", c.UserRateLimitPerMinute)
	require(c.AddressRateLimitPerMinute > 0, "ADDRESS_RATE_LIMIT_PER_MINUTE must be positive, not %d", c.AddressRateLimitPerMinute)
	require(c.SMTP.Timeout > 0, "SMTP_TIMEOUT must be positive, not %s", c.SMTP.Timeout)
	for _, proxy := range c.TrustedProxies {
		_, addressError := netip.ParseAddr(proxy)
		_, prefixError := netip.ParsePrefix(proxy)
		require(addressError == nil || prefixError == nil, "TRUSTED_PROXIES entry %q is not an IP address or CIDR range", proxy)
	}
	return errors.Join(problems...)
}
