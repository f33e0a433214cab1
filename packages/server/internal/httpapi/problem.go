package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v3"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/database"
)

var (
	errInternal = apperror.New(fiber.StatusInternalServerError, "internal_error", "Something went wrong on our side. Try again.")
	errNotReady = apperror.Unavailable("not_ready", "Covey isn’t available right now. Try again in a moment.")
)

var errorByStatus = map[int]*apperror.Error{
	fiber.StatusNotFound:              apperror.NotFound("not_found", "That doesn’t exist."),
	fiber.StatusMethodNotAllowed:      apperror.New(fiber.StatusMethodNotAllowed, "method_not_allowed", "That action isn’t supported."),
	fiber.StatusRequestEntityTooLarge: apperror.New(fiber.StatusRequestEntityTooLarge, "request_too_large", "That’s too large to send."),
}

// newErrorHandler returns the one function that turns an error into an application/problem+json reply.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		appError := convertError(err)
		if appError == errInternal || database.IsTransient(err) {
			// The URL is left out, because a query can hold a token or a position.
			logger.Error("request failed", "operation", getOperationID(c), "error", err)
		}
		problem := api.Problem{Status: appError.Status, Code: appError.Code, Title: appError.Message}
		if len(appError.FieldErrors) > 0 {
			problem.FieldErrors = &appError.FieldErrors
		}
		if appError.RetryAfter > 0 {
			problem.RetryAfterSeconds = new(int(math.Ceil(appError.RetryAfter.Seconds())))
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*problem.RetryAfterSeconds))
		}
		if appError.Status == fiber.StatusUnauthorized {
			c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
		}
		return c.Status(appError.Status).JSON(problem, "application/problem+json")
	}
}

func convertError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsTransient(err) {
		return errNotReady
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	if !ok || fiberError.Code == fiber.StatusInternalServerError {
		return errInternal
	}
	if appError, ok := errorByStatus[fiberError.Code]; ok {
		return appError
	}
	return apperror.New(fiberError.Code, apperror.CodeInvalidRequest, invalidRequestMessage)
}
