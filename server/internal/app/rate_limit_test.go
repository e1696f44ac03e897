package app_test

import (
	"fmt"
	"net/http"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
)

func postLinkVia(server *apptest.Server, forwardedFor string) apptest.Response {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return postLink(client, jsonObject{"athleteId": "A100"})
}

// The limiter's window follows the real clock. A burst that spans two windows gains at most one request.
func exhaustRateLimit(send func(index int) apptest.Response) (last apptest.Response) {
	for index := 0; index < 4 && last.Status != http.StatusTooManyRequests; index++ {
		last = send(index)
	}
	return last
}

func TestLinkRateLimitIgnoresXForwardedForByDefault(t *testing.T) {
	server := apptest.Start(t, map[string]string{"LINK_RATE_LIMIT_PER_MINUTE": "2"})

	response := exhaustRateLimit(func(index int) apptest.Response { return postLinkVia(server, fmt.Sprintf("203.0.113.%d", index)) })

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	assertEqual(t, "60", response.Header.Get("Retry-After"))
}

func TestLinkRateLimitIsPerClientBehindATrustedProxy(t *testing.T) {
	server := apptest.Start(t, map[string]string{"LINK_RATE_LIMIT_PER_MINUTE": "2", "TRUSTED_PROXY_CIDRS": "127.0.0.0/8"})

	// Only the last entry is the proxy's own.
	exhaustRateLimit(func(index int) apptest.Response {
		return postLinkVia(server, fmt.Sprintf("198.51.100.%d, 203.0.113.1", index))
	}).RequireStatus(http.StatusTooManyRequests)

	postLinkVia(server, "203.0.113.2").RequireStatus(http.StatusOK)
}

func TestUploadsAreRateLimitedButReadsAreNot(t *testing.T) {
	client := apptest.Start(t, map[string]string{"LINK_RATE_LIMIT_PER_MINUTE": "2"}).Link("A300")

	exhaustRateLimit(func(int) apptest.Response { return uploadPage(client, "A300", newerPage) }).RequireStatus(http.StatusTooManyRequests)
	exhaustRateLimit(func(int) apptest.Response { return client.Get("/profile") }).RequireStatus(http.StatusOK)
}
