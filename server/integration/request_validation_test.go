package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/database"
	"billwren/internal/httpapi/openapi"
)

func TestInvalidFieldsAreNamedInTheUsersWords(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	testCases := []struct {
		name, method, path string
		body               any
		expected           map[string]string
	}{
		{"missing and null", http.MethodPost, "/auth/verify", map[string]any{"email": nil},
			map[string]string{"email": "This is required.", "code": "This is required."}},
		{"amount below the minimum", http.MethodPost, "/topups", map[string]any{"amountCents": 999},
			map[string]string{"amountCents": "Enter at least A$10.00."}},
		{"amount above the maximum", http.MethodPost, "/topups", map[string]any{"amountCents": 5_000_001},
			map[string]string{"amountCents": "Enter no more than A$50,000.00."}},
		{"long text", http.MethodPost, "/invoice-checks", map[string]any{"supplierName": strings.Repeat("a", 201)},
			map[string]string{"supplierName": "Use 200 characters or fewer."}},
		{"impossible date", http.MethodGet, "/statement?from=2027-02-30&to=2027-03-01", nil,
			map[string]string{"from": "Enter a valid date."}},
		{"unknown option", http.MethodGet, "/daily-balances?range=8", nil,
			map[string]string{"range": "Choose one of the options."}},
		{"corrupt cursor", http.MethodGet, "/notifications?cursor=abc", nil,
			map[string]string{"cursor": "This list is out of date. Refresh it and try again."}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := owner.WithTest(t).SendJSON(testCase.method, testCase.path, testCase.body)

			assert.Equal(t, &testCase.expected, response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields)
		})
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	testCases := map[string]struct{ contentType, body string }{
		"truncated JSON":        {"application/json", `{"pushToken":`},
		"no body":               {"application/json", ``},
		"form encoding":         {"application/x-www-form-urlencoded", `pushToken=a&platform=ios`},
		"key in another case":   {"application/json", `{"pushToken":"a","platform":"ios","PLATFORM":"other"}`},
		"NUL character in text": {"application/json", `{"pushToken":"a\u0000","platform":"ios"}`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := owner.WithTest(t).SendBytes(http.MethodPatch, "/me/push-token", testCase.contentType, []byte(testCase.body))

			response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
		})
	}
}

func TestTextThatResemblesAnEscapeIsAccepted(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	owner.Patch("/me/push-token", map[string]any{"pushToken": `C:\u0000`, "platform": "ios"}).RequireStatus(http.StatusNoContent)
}

func TestUnstorableSearchTextIsRefused(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	for _, search := range []string{"%00", "%FF"} {
		owner.Get("/payments?search="+search).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestLargeJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	requestSignInCode(h, strings.Repeat("a", 1<<20)).RequireError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestMalformedPathIDIsNotFound(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	owner.Get("/payments/42").RequireError(http.StatusNotFound, "not_found")
}

func TestMissingBusinessHeaderIsNamed(t *testing.T) {
	t.Parallel()
	client := harness.Start(t).CreateBusiness(0).WithHeader("X-Business-Id", "")

	refusal := client.Get("/notifications").RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Contains(t, *refusal.Fields, "X-Business-Id")
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.NewClient().Get("/health").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(h.App.DB))

	h.NewClient().Get("/health").RequireError(http.StatusServiceUnavailable, "unavailable")
	h.NewClient().SendJSON(http.MethodHead, "/health", nil).RequireStatus(http.StatusServiceUnavailable)
}

func TestInternalErrorIsLoggedUnderItsRequestIDAndNotShown(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	require.NoError(t, h.App.DB.Exec("DROP TABLE notifications").Error)

	response := owner.Get("/notifications")

	assert.Equal(t, openapi.Error{Code: "internal_error", Message: "Something went wrong on our side. Try again in a moment."},
		response.RequireError(http.StatusInternalServerError, "internal_error"))
	assert.Regexp(t, "request_id="+response.Header.Get("X-Request-Id")+" .*does not exist", h.Logs.String())
}
