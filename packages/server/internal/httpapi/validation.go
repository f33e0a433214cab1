package httpapi

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"

	"covey.app/server/internal/apperror"
)

// MaxFullyReportedBodyBytes is the size beyond which validation stops at a body's first error.
// Collecting one error per item of a long list would allocate gigabytes.
const MaxFullyReportedBodyBytes = 16 << 10

const (
	minYear            = 1970
	maxYear            = 9999
	maxFieldErrorCount = 20
	bodyField          = "body"

	invalidRequestMessage   = "Some of that isn’t valid. Check it and try again."
	invalidValueMessage     = "This value isn’t valid."
	invalidCharacterMessage = "This has a character that can’t be used."
)

// fieldErrors holds one sentence per invalid field, by the field's dotted path.
type fieldErrors map[string]string

// newValidationMiddleware checks parameters and bodies against api/openapi.yaml.
func newValidationMiddleware(operations routers.Router) fiber.Handler {
	return func(c fiber.Ctx) error {
		// A compressed body could expand past the size limits.
		if c.Get(fiber.HeaderContentEncoding) != "" {
			return fiber.ErrUnsupportedMediaType
		}
		body, err := validateRequest(c, operations)
		if err != nil {
			return err
		}
		fields := fieldErrors{}
		for name, value := range c.RequestCtx().QueryArgs().All() {
			fields.addUnstorableText(string(name), string(value))
		}
		// A binary body, such as an image, is validated as one string.
		if !isString(body) {
			fields.addUnstorableText("", body)
		}
		if len(fields) > 0 {
			return fields.toError()
		}
		// The generated handlers bind this value instead of decoding the body again.
		c.Locals(validatedBodyLocalsKey, body)
		return c.Next()
	}
}

// validateRequest returns the decoded body, or nil when the request has none.
func validateRequest(c fiber.Ctx, operations routers.Router) (any, error) {
	input, err := findOperation(c, operations)
	if err != nil {
		return nil, err
	}
	input.Options = &openapi3filter.Options{
		MultiError:         len(c.Request().Body()) <= MaxFullyReportedBodyBytes,
		KeepValidatedValue: true,
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{
			openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime)),
		},
	}
	if err := openapi3filter.ValidateRequest(c.Context(), input); err != nil {
		fields := fieldErrors{}
		fields.addValidationError("", err)
		return nil, fields.toError()
	}
	if body, hasBody := input.Request.Body.(interface{ ValidatedValue() any }); hasBody {
		return body.ValidatedValue(), nil
	}
	return nil, nil
}

// validateDateTime refuses an instant that a reply could not encode: JSON times have four-digit years in UTC.
func validateDateTime(text string) error {
	instant, err := time.Parse(time.RFC3339, text)
	if year := instant.UTC().Year(); err == nil && (year < minYear || year > maxYear) {
		return fmt.Errorf("year %d is not from %d to %d", year, minYear, maxYear)
	}
	return err
}

func isString(value any) bool {
	_, ok := value.(string)
	return ok
}

func (f fieldErrors) toError() error {
	result := apperror.Invalid(apperror.CodeInvalidRequest, invalidRequestMessage)
	result.FieldErrors = f
	return result
}

func (f fieldErrors) addMessage(path, message string) {
	if len(f) < maxFieldErrorCount {
		f[cmp.Or(path, bodyField)] = message
	}
}

func (f fieldErrors) addValidationError(path string, err error) {
	switch failure := err.(type) { //nolint:errorlint // Walks the error tree one level at a time.
	case openapi3.MultiError:
		for _, child := range failure {
			f.addValidationError(path, child)
		}
	case *openapi3filter.RequestError:
		if failure.Parameter != nil {
			path = failure.Parameter.Name
		}
		f.addValidationError(path, failure.Err)
	case *openapi3.SchemaError:
		f.addMessage(joinPath(path, strings.Join(failure.JSONPointer(), ".")), describeSchemaError(failure))
	default:
		f.addMessage(path, invalidValueMessage)
	}
}

// addUnstorableText finds the strings that PostgreSQL refuses: invalid UTF-8 and U+0000.
func (f fieldErrors) addUnstorableText(path string, value any) {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			f.addMessage(path, invalidCharacterMessage)
		}
	case []any:
		for index, item := range typed {
			f.addUnstorableText(joinPath(path, strconv.Itoa(index)), item)
		}
	case map[string]any:
		for name, item := range typed {
			f.addUnstorableText(joinPath(path, name), item)
		}
	}
}

func joinPath(parent, child string) string { return strings.Trim(parent+"."+child, ".") }

func describeSchemaError(failure *openapi3.SchemaError) string {
	schema := failure.Schema
	switch {
	case failure.SchemaField == "required", failure.SchemaField == "minLength" && schema.MinLength == 1:
		return "This is required."
	case failure.SchemaField == "minLength":
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case failure.SchemaField == "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case failure.SchemaField == "minimum":
		return fmt.Sprintf("Must be at least %v.", *schema.Min)
	case failure.SchemaField == "maximum":
		return fmt.Sprintf("Must be at most %v.", *schema.Max)
	case failure.SchemaField == "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case failure.SchemaField == "maxItems":
		return fmt.Sprintf("Choose at most %d.", *schema.MaxItems)
	case failure.SchemaField == "enum":
		return fmt.Sprintf("Must be one of %v.", schema.Enum)
	default:
		return invalidValueMessage
	}
}
