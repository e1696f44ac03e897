package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

// Client is one device. Every response that it receives is checked against the contract.
type Client struct {
	Session api.Session
	Header  http.Header // Sent with every request.

	server *Server
}

// Response has Status 0 when the request failed, which has then failed the test.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           *testing.T
	description string
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Send sends a string body as it is, and any other non-nil body as JSON. It is safe in any goroutine.
func (c *Client) Send(method, path string, body any) Response {
	c.server.t.Helper()
	text, isText := body.(string)
	if !isText && body != nil {
		encoded, err := json.Marshal(body)
		if err != nil {
			panic(err)
		}
		text = string(encoded)
	}
	return c.SendRaw(method, path, "application/json", strings.NewReader(text))
}

// Upload posts content as the multipart field fieldName.
func (c *Client) Upload(path, fieldName, content string) Response {
	c.server.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, _ := form.CreateFormFile(fieldName, "../results.html") // Writes to a bytes.Buffer cannot fail.
	_, _ = io.WriteString(part, content)
	_ = form.Close()
	return c.SendRaw(http.MethodPost, path, form.FormDataContentType(), &body)
}

// SendRaw sends body with contentType.
func (c *Client) SendRaw(method, path, contentType string, body io.Reader) Response {
	t := c.server.t
	t.Helper()
	result := Response{t: t, description: method + " " + path}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	if err != nil {
		t.Errorf("%s: %v", result.description, err)
		return result
	}
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", contentType)
	response, err := c.server.transport.RoundTrip(request)
	if err != nil {
		t.Errorf("%s: %v", result.description, err)
		return result
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	if result.Body, err = io.ReadAll(response.Body); err == nil {
		err = checkContract(request, result)
	}
	if err != nil {
		t.Errorf("%s: %v", result.description, err)
	}
	return result
}

// RequireStatus ends the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	if r.Status != expectedStatus {
		r.t.Fatalf("%s: expected status %d, got %d: %.300s", r.description, expectedStatus, r.Status, r.Body)
	}
}

// RequireProblem ends the test unless the response is that problem. It returns the problem's detail.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) string {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	if problem.Code != expectedCode || r.Header.Get("Content-Type") != "application/problem+json" {
		r.t.Fatalf("%s: expected problem %s, got %s: %s", r.description, expectedCode, r.Header.Get("Content-Type"), r.Body)
	}
	return *problem.Detail
}

// Decode ends the test unless r has expectedStatus and a JSON body.
func Decode[T any](r Response, expectedStatus int) (content T) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	syncfixture.RequireNoError(r.t, json.Unmarshal(r.Body, &content))
	return content
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func checkContract(request *http.Request, response Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil || response.Header.Get("Content-Encoding") != "" {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
