package account

import "covey.app/server/internal/apperror"

var (
	// ErrSuspended refuses a suspended user's report, vote or flag.
	ErrSuspended = apperror.Forbidden("account_suspended", "Your account is suspended, so you can’t report or vote.")
	// ErrInvalidToken refuses a token that is missing, malformed, expired or revoked.
	ErrInvalidToken = apperror.Unauthenticated("invalid_token", "Please sign in again.")
	// ErrUserNotFound reports an unknown user id or e-mail address.
	ErrUserNotFound = apperror.NotFound("user_not_found", "That account doesn’t exist.")

	errInvalidCredentials = apperror.Unauthenticated("invalid_credentials", "That e-mail and password don’t match.")
	errInvalidMagicLink   = apperror.Unauthenticated("invalid_magic_link", "This link has expired or was already used.")
	errWrongPassword      = apperror.Invalid("wrong_password", "That isn’t your current password.").WithField("currentPassword")
	errEmailTaken         = apperror.Conflict("email_taken", "This e-mail already has an account. Sign in instead.").WithField("email")
	errInvalidEmail       = apperror.InvalidField("email", "Enter an e-mail address like name@example.com.")
	errPasswordTooLong    = apperror.InvalidField("password", "Choose a shorter password.")
	errMailUnavailable    = apperror.Unavailable("mail_unavailable", "We couldn’t send the e-mail. Try again in a moment.")
	errBlankPlaceLabel    = apperror.InvalidField("label", "Give this place a name.")
	errPlaceNotFound      = apperror.NotFound("place_not_found", "That place isn’t saved any more.")
	errTooManyPlaces      = apperror.Unprocessable("place_limit_reached", "You can save up to 20 places. Remove one first.")
)
