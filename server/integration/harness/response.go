package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"billwren/internal/httpapi/openapi"
)

var loadRouterOnce = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.2000s", r.Body)
	return r
}

// RequireError stops the test unless the response is the expected refusal, and returns it.
func (r *Response) RequireError(expectedStatus int, expectedCode string) openapi.Error {
	r.t.Helper()
	refusal := Decode[openapi.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, refusal.Code, "body: %s", r.Body)
	return refusal
}

// Decode requires the expected status and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouterOnce()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		// The document describes no such operation, so only a refusal is right.
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	})
}
