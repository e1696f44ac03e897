package httpapi

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"
	"time"

	"github.com/zeebo/xxh3"
)

// computeETag returns a weak validator, since the same body is sent with and without compression.
func computeETag(body []byte) string {
	return `W/"` + strconv.FormatUint(xxh3.Hash(body), 36) + `"`
}

// serveJSON writes body, or 304 when If-None-Match matches etag.
// A caller with a precompressed body sets Content-Encoding first.
func serveJSON(w http.ResponseWriter, r *http.Request, etag string, body []byte) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "private, no-cache")
	w.Header().Set("ETag", etag)
	http.ServeContent(w, r, "", time.Time{}, bytes.NewReader(body))
}

// conditionalResponse sends content with an ETag, in place of a generated 200 or 304 response.
type conditionalResponse struct {
	request *http.Request
	content any
}

func (response conditionalResponse) VisitListResultsResponse(w http.ResponseWriter) error {
	return response.write(w)
}

func (response conditionalResponse) VisitListFollowsResponse(w http.ResponseWriter) error {
	return response.write(w)
}

func (response conditionalResponse) write(w http.ResponseWriter) error {
	body, err := json.Marshal(response.content)
	if err != nil {
		return err
	}
	serveJSON(w, response.request, computeETag(body), body)
	return nil
}
