package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/config"
)

func createMinimalEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/covey",
		"PUBLIC_URL":   "https://covey.test",
		"TOKEN_SECRET": strings.Repeat("s", config.MinSecretLength),
		"SMTP_HOST":    "localhost",
		"MAIL_FROM":    "no-reply@covey.test",
	}
}

func TestDefaultsTrustNoProxyAndRequireTLSForMail(t *testing.T) {
	settings, err := config.Load(createMinimalEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Equal(t, "starttls", settings.SMTP.Security)
}

func TestMissingRequiredVariableIsNamed(t *testing.T) {
	for name := range createMinimalEnvironment() {
		environment := createMinimalEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":               "short",
		"PUBLIC_URL":                 "covey.test",
		"TRUSTED_PROXIES":            "10.0.0.0/8,proxy",
		"REDIS_PREFIX":               "covey*",
		"BCRYPT_COST":                "3",
		"AUTH_RATE_LIMIT_PER_MINUTE": "0",
		"DATABASE_MAX_CONNECTIONS":   "0",
	} {
		environment := createMinimalEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
