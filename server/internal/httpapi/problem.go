package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"

	"github.com/jackc/pgerrcode"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

var statusesByCode = map[domain.Code]int{
	domain.CodeInvalidRequest:       http.StatusUnprocessableEntity,
	domain.CodeUnauthorized:         http.StatusUnauthorized,
	domain.CodeForbidden:            http.StatusForbidden,
	domain.CodeNotFound:             http.StatusNotFound,
	domain.CodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	domain.CodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	domain.CodeRateLimited:          http.StatusTooManyRequests,
	domain.CodeInternalError:        http.StatusInternalServerError,
	domain.CodeServiceUnavailable:   http.StatusServiceUnavailable,
	domain.CodeAthleteNotFound:      http.StatusNotFound,
	domain.CodeProviderRefused:      http.StatusServiceUnavailable,
	domain.CodeProviderUnavailable:  http.StatusServiceUnavailable,
	domain.CodeAlreadyFollowing:     http.StatusConflict,
	domain.CodeSelfFollow:           http.StatusUnprocessableEntity,
	domain.CodeFollowLimitReached:   http.StatusUnprocessableEntity,
	domain.CodeInvalidCode:          http.StatusUnprocessableEntity,
	domain.CodeMailNotConfigured:    http.StatusServiceUnavailable,
	domain.CodeMailUnavailable:      http.StatusServiceUnavailable,
	domain.CodeImportWrongPage:      http.StatusUnprocessableEntity,
	domain.CodeImportWrongAthlete:   http.StatusUnprocessableEntity,
	domain.CodeImportIncomplete:     http.StatusUnprocessableEntity,
	domain.CodeImportAmbiguousDates: http.StatusUnprocessableEntity,
	domain.CodeStorageUnavailable:   http.StatusInsufficientStorage,
}

// writeProblem is the one mapping from an error to a response.
func (s *Server) writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(err)
	status := statusesByCode[failure.Code]
	if status >= http.StatusInternalServerError && failure.Cause != nil && !errors.Is(err, context.Canceled) {
		level := slog.LevelWarn
		if failure.Code == domain.CodeInternalError {
			level = slog.LevelError
		}
		s.Logger.Log(r.Context(), level, "request failed", "route", getRoutePattern(r), "code", failure.Code, "error", failure.Cause)
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Problem{
		Status: status, Code: api.ProblemCode(failure.Code), Title: http.StatusText(status), Detail: &failure.Detail,
	})
}

func classifyError(err error) *domain.Error {
	if failure, ok := errors.AsType[*domain.Error](err); ok {
		return failure
	}
	switch sqlState := store.GetErrorCode(err); {
	case sqlState == pgerrcode.CharacterNotInRepertoire:
		return &domain.Error{Code: domain.CodeInvalidRequest, Detail: "text must be UTF-8 without NUL characters"}
	case sqlState == pgerrcode.DiskFull:
		return &domain.Error{Code: domain.CodeStorageUnavailable, Detail: "the database has no free space", Cause: err}
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return &domain.Error{Code: domain.CodeServiceUnavailable, Detail: "the request timed out", Cause: err}
	case store.IsTransientError(err):
		return &domain.Error{Code: domain.CodeServiceUnavailable, Detail: "the database is unavailable", Cause: err}
	default:
		return &domain.Error{Code: domain.CodeInternalError, Detail: "the server failed to handle the request", Cause: err}
	}
}
