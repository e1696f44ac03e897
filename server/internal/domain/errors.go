// Package domain holds the identifiers and errors that every service shares.
package domain

import (
	"errors"
	"fmt"
)

// Code is a value of ProblemCode in api/openapi.yaml.
type Code string

// The codes that a client can act on.
const (
	CodeInvalidRequest       Code = "invalid_request"
	CodeUnauthorized         Code = "unauthorized"
	CodeForbidden            Code = "forbidden"
	CodeNotFound             Code = "not_found"
	CodeMethodNotAllowed     Code = "method_not_allowed"
	CodePayloadTooLarge      Code = "payload_too_large"
	CodeRateLimited          Code = "rate_limited"
	CodeInternalError        Code = "internal_error"
	CodeServiceUnavailable   Code = "service_unavailable"
	CodeAthleteNotFound      Code = "athlete_not_found"
	CodeProviderRefused      Code = "provider_refused"
	CodeProviderUnavailable  Code = "provider_unavailable"
	CodeAlreadyFollowing     Code = "already_following"
	CodeSelfFollow           Code = "self_follow"
	CodeFollowLimitReached   Code = "follow_limit_reached"
	CodeInvalidCode          Code = "invalid_code"
	CodeMailNotConfigured    Code = "mail_not_configured"
	CodeMailUnavailable      Code = "mail_unavailable"
	CodeImportWrongPage      Code = "import_wrong_page"
	CodeImportWrongAthlete   Code = "import_wrong_athlete"
	CodeImportIncomplete     Code = "import_incomplete"
	CodeImportAmbiguousDates Code = "import_ambiguous_dates"
	CodeStorageUnavailable   Code = "storage_unavailable"
)

// ErrAccountDeleted reports a valid token whose account does not exist any more.
var ErrAccountDeleted = Errorf(CodeUnauthorized, "the account of the bearer token was deleted")

// Error is a failure that the API reports. Detail is sent to the client; Cause is only logged.
type Error struct {
	Code   Code
	Detail string
	Cause  error
}

// Errorf returns an Error with a formatted Detail.
func Errorf(code Code, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// WrapError returns an Error that has cause in its chain.
func WrapError(code Code, detail string, cause error) error {
	return &Error{Code: code, Detail: detail, Cause: cause}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Detail)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// GetCode returns the Code of the first Error in the chain of err, or "" when there is none.
func GetCode(err error) Code {
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Code
	}
	return ""
}
