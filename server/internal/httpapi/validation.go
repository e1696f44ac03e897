package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
)

// newValidator enforces the schemas of the contract, which the generated handlers do not.
func (s *Server) newValidator() (api.MiddlewareFunc, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load API contract: %w", err)
	}
	return nethttpmiddleware.OapiRequestValidatorWithOptions(spec, &nethttpmiddleware.Options{
		// authenticate has run already, so that no body is read for a request without a token.
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		// The validator would hold several copies of the file. ImportResults checks its own input.
		Skipper: isUpload,
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ nethttpmiddleware.ErrorHandlerOpts) {
			s.writeRequestError(w, r, err)
		},
	}), nil
}

func (s *Server) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeProblem(w, r, describeRequestError(err))
}

// describeRequestError names the invalid part of a request. The validator's own text would print the whole schema.
func describeRequestError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.Errorf(domain.CodePayloadTooLarge, "the request body exceeds %d bytes", tooLarge.Limit)
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isRequestError || !isSchemaError {
		firstLine, _, _ := strings.Cut(err.Error(), "\n")
		return domain.Errorf(domain.CodeInvalidRequest, "%s", firstLine)
	}
	field := strings.Join(append([]string{"body"}, schemaError.JSONPointer()...), ".")
	if requestError.Parameter != nil {
		field = "parameter " + requestError.Parameter.Name
	}
	return domain.Errorf(domain.CodeInvalidRequest, "%s: %s", field, schemaError.Reason)
}
