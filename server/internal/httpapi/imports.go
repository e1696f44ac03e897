package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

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
	page, err := readFileField(request.Body)
	if err != nil {
		return nil, describeRequestError(err)
	}
	if len(page) > imports.MaxPageByteCount {
		return nil, domain.Errorf(domain.CodePayloadTooLarge, "file exceeds %d bytes", imports.MaxPageByteCount)
	}
	resultCount, err := s.Imports.Import(ctx, getUserID(ctx), athleteID, page)
	if err != nil {
		return nil, err
	}
	return api.ImportResults200JSONResponse{ResultCount: resultCount}, nil
}

// readFileField relies on limitRequest to bound the read.
func readFileField(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, errors.New(`the multipart body has no field named "file"`)
		}
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return io.ReadAll(part)
		}
	}
}
