package standin

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/provider"
)

var errInvalidRequest = errors.New("invalid request")

var errorsByStatus = map[provider.Status]error{
	provider.StatusOK:          nil,
	provider.StatusRefused:     provider.ErrRefused,
	provider.StatusUnavailable: provider.ErrUnavailable,
}

// Refreshers make the server read the stand-in again, so that a control request has taken effect when it returns.
type Refreshers struct {
	Athlete        func(ctx context.Context, athleteID string) error
	StoredAthletes func(ctx context.Context) error
	Cancellations  func(ctx context.Context) error
}

type controller struct {
	provider   *Provider
	refreshers Refreshers
}

// NewControlRouter returns the routes with which end-to-end tests and screenshots change the stand-in.
func NewControlRouter(p *Provider, refreshers Refreshers) chi.Router {
	c := controller{provider: p, refreshers: refreshers}
	router := chi.NewRouter()
	router.Post("/athletes/{id}/results", adaptHandler(c.publishResult))
	router.Put("/athletes/{id}/provider-status", adaptHandler(c.setAthleteStatus))
	router.Put("/provider-status", adaptHandler(c.setGlobalStatus))
	return router
}

func (c controller) publishResult(r *http.Request) (any, error) {
	var body struct {
		TimeSeconds uint16 `json:"timeSeconds"`
		EventSlug   string `json:"eventSlug"`
	}
	athleteID, err := domain.ParseAthleteID(chi.URLParam(r, "id"))
	if err := errors.Join(err, decodeBody(r, &body)); err != nil {
		return nil, fmt.Errorf("%w: %w", errInvalidRequest, err)
	}
	result, err := c.provider.PublishResult(athleteID, body.EventSlug, int(body.TimeSeconds))
	if err != nil {
		return nil, err
	}
	response := map[string]any{
		"eventSlug":      result.EventSlug,
		"eventShortName": result.EventShortName,
		"runDate":        result.RunDate.Format(time.DateOnly),
		"timeSeconds":    result.TimeSeconds,
	}
	return response, ignoreInjectedError(c.refreshers.Athlete(r.Context(), athleteID))
}

func (c controller) setAthleteStatus(r *http.Request) (any, error) {
	athleteID, idErr := domain.ParseAthleteID(chi.URLParam(r, "id"))
	body, err := decodeStatus(r)
	if err := errors.Join(idErr, err); err != nil {
		return nil, fmt.Errorf("%w: %w", errInvalidRequest, err)
	}
	c.provider.SetAthleteError(athleteID, errorsByStatus[body.Status])
	return body, ignoreInjectedError(c.refreshers.Athlete(r.Context(), athleteID))
}

func (c controller) setGlobalStatus(r *http.Request) (any, error) {
	body, err := decodeStatus(r)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errInvalidRequest, err)
	}
	c.provider.SetGlobalError(errorsByStatus[body.Status])
	return body, errors.Join(
		ignoreInjectedError(c.refreshers.Cancellations(r.Context())),
		ignoreInjectedError(c.refreshers.StoredAthletes(r.Context())),
	)
}

type statusBody struct {
	Status provider.Status `json:"status"`
}

func decodeStatus(r *http.Request) (statusBody, error) {
	var body statusBody
	if err := decodeBody(r, &body); err != nil {
		return body, err
	}
	if _, isKnown := errorsByStatus[body.Status]; !isKnown {
		return body, fmt.Errorf("status must be ok, refused or unavailable, got %q", body.Status)
	}
	return body, nil
}

// decodeBody treats an empty body as an empty object.
func decodeBody(r *http.Request, target any) error {
	if err := json.NewDecoder(r.Body).Decode(target); !errors.Is(err, io.EOF) {
		return err
	}
	return nil
}

// ignoreInjectedError drops the failure that a control request asked for.
func ignoreInjectedError(err error) error {
	if errors.Is(err, provider.ErrRefused) || errors.Is(err, provider.ErrUnavailable) {
		return nil
	}
	return err
}

func adaptHandler(handle func(*http.Request) (response any, err error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		response, err := handle(r)
		switch {
		case errors.Is(err, errInvalidRequest):
			http.Error(w, err.Error(), http.StatusUnprocessableEntity)
		case errors.Is(err, provider.ErrNotFound):
			http.Error(w, err.Error(), http.StatusNotFound)
		case err != nil:
			http.Error(w, err.Error(), http.StatusInternalServerError)
		default:
			w.Header().Set("Content-Type", "application/json")
			_ = json.NewEncoder(w).Encode(response) // A failed write means that the client has gone.
		}
	}
}
