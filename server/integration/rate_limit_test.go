package integration

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
)

func startWithOneCodePerIP(t *testing.T, trustedProxies string) *harness.Harness {
	t.Helper()
	return harness.StartWithOptions(t, harness.Options{
		Environment: map[string]string{"SIGN_IN_LIMIT_PER_IP": "1", "TRUSTED_PROXIES": trustedProxies},
	})
}

func requestCodeThroughProxy(h *harness.Harness, forwardedFor string) int {
	return h.NewClient().WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/code", map[string]any{"email": "sam@example.test"}).Status
}

func TestAddressLimitHoldsAcrossReplicasAndLetterCase(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for range 5 {
		requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)
	}
	h.Clock.Advance(3 * time.Minute)

	response := requestSignInCode(h.StartReplica(false), "SAM@example.test")

	refusal := response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "Too many sign-in attempts. Try again in 12 minutes.", refusal.Message)
	assert.Equal(t, "720", response.Header.Get("Retry-After"))
}

func TestAddressIsLimitedToTwentyCodesADay(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for range 4 {
		for range 5 {
			requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)
		}
		h.Clock.Advance(15 * time.Minute)
	}

	refusal := requestSignInCode(h, "sam@example.test").RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, "Too many sign-in attempts. Try again in 23 hours.", refusal.Message)
}

func TestIPLimitCoversEveryAddress(t *testing.T) {
	t.Parallel()
	h := startWithOneCodePerIP(t, "")
	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)

	requestSignInCode(h, "kim@example.test").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestVerificationIsLimitedPerIP(t *testing.T) {
	t.Parallel()
	h := startWithOneCodePerIP(t, "")
	for index := range 5 {
		verifySignInCode(h, fmt.Sprintf("user%d@example.test", index), "123456").RequireStatus(http.StatusUnprocessableEntity)
	}

	verifySignInCode(h, "sam@example.test", "123456").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	h := startWithOneCodePerIP(t, "")

	actual := []int{requestCodeThroughProxy(h, "192.0.2.1"), requestCodeThroughProxy(h, "192.0.2.2")}

	assert.Equal(t, []int{http.StatusAccepted, http.StatusTooManyRequests}, actual)
}

func TestClientsBehindATrustedProxyAreLimitedByTheAddressThatItAppended(t *testing.T) {
	t.Parallel()
	h := startWithOneCodePerIP(t, "127.0.0.1")

	actual := []int{
		requestCodeThroughProxy(h, "192.0.2.1"),
		requestCodeThroughProxy(h, "192.0.2.2"),
		requestCodeThroughProxy(h, "192.0.2.3, 192.0.2.1"),
	}

	assert.Equal(t, []int{http.StatusAccepted, http.StatusAccepted, http.StatusTooManyRequests}, actual)
}

func TestIPv6ClientsShareTheLimitOfTheirNetwork(t *testing.T) {
	t.Parallel()
	h := startWithOneCodePerIP(t, "127.0.0.1")

	actual := []int{requestCodeThroughProxy(h, "2001:db8::1"), requestCodeThroughProxy(h, "2001:db8::2")}

	assert.Equal(t, []int{http.StatusAccepted, http.StatusTooManyRequests}, actual)
}
