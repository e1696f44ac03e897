package provider

import "errors"

// Status is the outcome of the latest request to a provider, as the API reports it.
type Status string

// The values of Status.
const (
	StatusOK          Status = "ok"
	StatusRefused     Status = "refused"
	StatusUnavailable Status = "unavailable"
)

// GetStatus maps the error of a Provider call to a Status.
func GetStatus(err error) Status {
	switch {
	case err == nil:
		return StatusOK
	case errors.Is(err, ErrRefused):
		return StatusRefused
	default:
		return StatusUnavailable
	}
}
