package account

import (
	"time"

	"covey.app/server/internal/ratelimit"
)

const (
	// AccessTokenLifetime is how long an access token is accepted.
	AccessTokenLifetime = 15 * time.Minute
	// RefreshTokenLifetime is how long a device stays signed in without a refresh.
	RefreshTokenLifetime = 90 * 24 * time.Hour
	// MagicLinkLifetime is how long a magic link can be redeemed.
	MagicLinkLifetime = 15 * time.Minute
	// PasswordResetWindow is how long after a magic link its session can replace the password.
	PasswordResetWindow = 30 * time.Minute

	// InitialTrust is the trust of a new user.
	InitialTrust = 50
	// DefaultAlertDistanceMi is the alert distance of a new user.
	DefaultAlertDistanceMi = 2
	// MaxPlaceCount is the number of places that one user can save.
	MaxPlaceCount = 20

	// MaxPasswordAttempts is the number of wrong passwords per address in 15 minutes.
	MaxPasswordAttempts = 10
	// MaxMagicLinks is the number of e-mails per address in 15 minutes.
	MaxMagicLinks = 5

	maxEmailBytes    = 254
	maxPasswordBytes = 72 // bcrypt's limit
)

var (
	passwordAttemptRule = ratelimit.Rule{Name: "password", Limit: MaxPasswordAttempts, Window: 15 * time.Minute}
	magicLinkRule       = ratelimit.Rule{Name: "magic_link", Limit: MaxMagicLinks, Window: 15 * time.Minute}
)
