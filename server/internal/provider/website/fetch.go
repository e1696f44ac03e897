package website

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
)

const (
	userAgent = "SaturdayFive/1.0 (independent results tracker; automated client)"
	// The catalogue is about 1 MB, and a history of 1,000 results under 0.5 MB.
	maxBodySize = 5 << 20
	// With the wait for a rate limit slot, an interactive request ends within the app's 10-second timeout.
	interactiveTimeout = 5 * time.Second
	backgroundTimeout  = 15 * time.Second
	defaultPause       = 15 * time.Minute
	maxPause           = 7 * 24 * time.Hour
	// A parsed page occupies many times its size in memory, and a short request interval does not bound their number.
	maxConcurrentParseCount = 2
)

// The firewall answers 202 with a challenge and 405 with a CAPTCHA.
var refusalStatusCodes = []int{
	http.StatusAccepted, http.StatusUnauthorized, http.StatusForbidden, http.StatusMethodNotAllowed, http.StatusTooManyRequests,
}

type response struct {
	statusCode int
	header     http.Header
	body       []byte
	bodyErr    error // The status and header can show a refusal even when the body is unreadable.
}

// fetch makes one request for path at source, within the rate limit, and parses the body.
func fetch[T any](ctx context.Context, c *Client, source source, path string, parse func([]byte) (T, error)) (T, error) {
	var zero T
	if source.url == "" {
		return zero, fmt.Errorf("%w: source %s has no URL", provider.ErrNotConfigured, source.name)
	}
	if err := c.throttle.waitForSlot(ctx, source.name); err != nil {
		return zero, err
	}
	response, err := c.sendRequest(ctx, source, path)
	if err != nil {
		return zero, cmp.Or(ctx.Err(), err)
	}
	value, err := parseResponse(ctx, c, response, parse)
	if err == nil {
		return value, nil
	}
	if pause := getPause(response.header, err); pause > 0 {
		// The pause is recorded even when the caller has stopped waiting.
		pauseErr := c.throttle.pauseSource(context.WithoutCancel(ctx), source.name, pause, errors.Is(err, provider.ErrRefused))
		err = errors.Join(err, pauseErr)
	}
	return zero, cmp.Or(ctx.Err(), err)
}

func parseResponse[T any](ctx context.Context, c *Client, response response, parse func([]byte) (T, error)) (value T, err error) {
	if err = classifyStatus(response); errors.Is(err, provider.ErrRefused) {
		return value, err
	}
	if err := c.parseSlots.Acquire(ctx, 1); err != nil {
		return value, err
	}
	defer c.parseSlots.Release(1)
	if err == nil {
		if value, err = parse(response.body); err == nil {
			return value, nil
		}
	}
	return value, cmp.Or(parser.DetectErrorPage(response.body), err)
}

func (c *Client) sendRequest(ctx context.Context, source source, path string) (response, error) {
	timeout := interactiveTimeout
	if provider.HasBackgroundPriority(ctx) {
		timeout = backgroundTimeout
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, source.url+path, nil)
	if err != nil {
		return response{}, fmt.Errorf("%w: source %s has an invalid URL", provider.ErrNotConfigured, source.name)
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", source.accept)
	httpResponse, err := c.httpClient.Do(request)
	if urlErr, isURLError := errors.AsType[*url.Error](err); isURLError {
		// The URL is left out, because it holds an athlete number or an operator's credentials.
		return response{}, fmt.Errorf("%w: source %s: %s", provider.ErrUnavailable, source.name, urlErr.Err.Error())
	}
	defer httpResponse.Body.Close()
	body, err := readBody(httpResponse.Body)
	return response{statusCode: httpResponse.StatusCode, header: httpResponse.Header, body: body, bodyErr: err}, nil
}

func readBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxBodySize+1))
	switch {
	case len(body) > maxBodySize:
		return nil, fmt.Errorf("%w: the body exceeds %d bytes", provider.ErrUnrecognised, maxBodySize)
	case errors.Is(err, context.DeadlineExceeded):
		return nil, fmt.Errorf("%w: timeout while reading the body", provider.ErrUnavailable)
	case err != nil:
		return nil, fmt.Errorf("%w: the body is truncated: %s", provider.ErrUnrecognised, err.Error())
	}
	return body, nil
}

// classifyStatus returns nil for a complete response with status 200.
func classifyStatus(r response) error {
	var cause error
	switch {
	case r.header.Get("X-Amzn-Waf-Action") != "" || slices.Contains(refusalStatusCodes, r.statusCode):
		cause = provider.ErrRefused
	case r.statusCode == http.StatusOK:
		return r.bodyErr
	case r.statusCode == http.StatusNotFound:
		cause = provider.ErrNotFound
	case r.statusCode >= http.StatusInternalServerError:
		cause = provider.ErrUnavailable
	default:
		cause = provider.ErrUnrecognised
	}
	return fmt.Errorf("%w: status %d", cause, r.statusCode)
}

// getPause returns how long to pause a source after a response that failed with err.
func getPause(header http.Header, err error) time.Duration {
	isRefusal := errors.Is(err, provider.ErrRefused)
	if !isRefusal && !errors.Is(err, provider.ErrUnavailable) {
		return 0
	}
	retryAfter := header.Get("Retry-After")
	if seconds, err := strconv.ParseUint(retryAfter, 10, 32); err == nil && seconds > 0 {
		return min(time.Duration(seconds)*time.Second, maxPause)
	}
	if retryAt, err := http.ParseTime(retryAfter); err == nil && time.Until(retryAt) > 0 {
		return min(time.Until(retryAt), maxPause)
	}
	if isRefusal {
		return defaultPause
	}
	return 0
}
