package httpapi

import (
	"bytes"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/segmentio/encoding/json"
	"github.com/zeebo/xxh3"
)

var bodyBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// computeETag returns a weak validator, since the same body is sent with and without compression.
func computeETag(body []byte) string {
	return `W/"` + strconv.FormatUint(xxh3.Hash(body), 36) + `"`
}

// serveJSON writes body, or 304 when If-None-Match matches etag.
// A caller with a precompressed body sets Content-Encoding first. http.ServeContent would send the
// catalogue in 32 KB chunks, at several times the system calls.
func serveJSON(w http.ResponseWriter, r *http.Request, etag string, body []byte) {
	w.Header().Set("Cache-Control", "private, no-cache")
	w.Header().Set("ETag", etag)
	// The quotes delimit the tag within a list, and If-None-Match ignores the weak prefix.
	if strings.Contains(r.Header.Get("If-None-Match"), strings.TrimPrefix(etag, "W/")) {
		w.Header().Del("Content-Encoding")
		w.WriteHeader(http.StatusNotModified)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, _ = w.Write(body) // Fails only when the client has disconnected.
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

// write uses segmentio/encoding, which encodes a history in half the time of encoding/json.
func (response conditionalResponse) write(w http.ResponseWriter) error {
	body := bodyBuffers.Get().(*bytes.Buffer)
	defer bodyBuffers.Put(body)
	body.Reset()
	if err := json.NewEncoder(body).Encode(response.content); err != nil {
		return err
	}
	serveJSON(w, response.request, computeETag(body.Bytes()), body.Bytes())
	return nil
}
