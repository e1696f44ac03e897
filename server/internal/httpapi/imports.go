package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/imports"
)

// ImportResults implements POST /athletes/{id}/imports.
func (s *Server) ImportResults(ctx context.Context, request api.ImportResultsRequestObject) (api.ImportResultsResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	file, err := findFileField(request.Body)
	if err != nil {
		return nil, describeRequestError(err)
	}
	page := requestReader{http.MaxBytesReader(nil, file, imports.MaxPageByteCount)}
	resultCount, err := s.Imports.Import(ctx, getUserID(ctx), athleteID, page)
	if err != nil {
		return nil, err
	}
	return api.ImportResults200JSONResponse{ResultCount: resultCount}, nil
}

// requestReader reports a truncated or oversized body as the client's error.
type requestReader struct{ body io.Reader }

func (r requestReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.body.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = describeRequestError(err)
	}
	return byteCount, err
}

// findFileField relies on limitRequest to bound the fields that it skips.
func findFileField(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, errors.New(`the multipart body has no field named "file"`)
		}
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}
