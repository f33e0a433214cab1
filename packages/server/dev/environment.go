package main

import (
	"cmp"
	"net/url"
	"os"
	"slices"
	"strconv"

	"github.com/caarlos0/env/v11"
)

// options are the variables that only the dev server reads.
type options struct {
	SimulationEnabled bool   `env:"SIMULATION_ENABLED" envDefault:"true"`
	RoadNetworkFile   string `env:"ROAD_NETWORK_FILE"`
	// ResetData drops the database and deletes the Redis keys at start.
	ResetData bool `env:"RESET_DATA"`
}

func loadOptions(environment map[string]string) (options, error) {
	return env.ParseAsWithOptions[options](env.Options{Environment: environment})
}

// createEnvironment returns the process environment with loopback defaults. E-mail always goes to the sink.
func createEnvironment(smtpPort int) map[string]string {
	environment := env.ToMap(os.Environ())
	port := cmp.Or(environment["PORT"], "8080")
	defaults := map[string]string{
		"DATABASE_URL":               "postgres://localhost/covey_dev",
		"REDIS_PREFIX":               "covey-dev",
		"HOST":                       "127.0.0.1",
		"PORT":                       port,
		"PUBLIC_URL":                 "http://localhost:" + port,
		"TOKEN_SECRET":               "development-token-secret-not-for-production",
		"BCRYPT_COST":                "4",
		"AUTH_RATE_LIMIT_PER_MINUTE": "600",
		"MAIL_FROM":                  "Covey <no-reply@covey.test>",
	}
	for name, value := range defaults {
		environment[name] = cmp.Or(environment[name], value)
	}
	environment["SMTP_HOST"] = "127.0.0.1"
	environment["SMTP_PORT"] = strconv.Itoa(smtpPort)
	environment["SMTP_SECURITY"] = "none"
	environment["SMTP_USERNAME"] = ""
	return environment
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, parsed.Hostname())
}
