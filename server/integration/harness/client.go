package harness

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/account"
)

// httpClient closes each connection, since an idle one that never sent a request delays a shutdown.
var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls the API as one user in one business. Every request gets a new Idempotency-Key unless one
// is set, and every response is validated against openapi.yaml. Goroutines may share a client.
type Client struct {
	Business account.Business
	Actor    account.Actor
	Email    string
	Token    string

	t       testing.TB
	baseURL string
	headers map[string]string
}

// NewClient returns a client with no session.
func (h *Harness) NewClient() *Client {
	return &Client{t: h.t, baseURL: h.URL, headers: map[string]string{}}
}

// WithHeader returns a copy that sends a header. An empty value removes it.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.headers = maps.Clone(c.headers)
	client.headers[name] = value
	return &client
}

// WithIdempotencyKey returns a copy that sends key with every request.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithServer returns a copy that calls another replica.
func (c *Client) WithServer(replica *Harness) *Client {
	client := *c
	client.baseURL = replica.URL
	return &client
}

// WithTest returns a copy that reports failures to a subtest.
func (c *Client) WithTest(t testing.TB) *Client {
	client := *c
	client.t = t
	return &client
}

// Get sends a GET.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST. A nil body sends none.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// Upload posts content as the multipart part "file", after the other fields.
func (c *Client) Upload(path, fileName string, content []byte, fields map[string]string) *Response {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.Close())
	return c.SendBytes(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// SendJSON sends body encoded as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.SendBytes(method, path, "application/json", encodedBody)
}

// SendBytes sends body unchanged. When the request fails, so does the test, and Status is 0.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	for name, value := range c.buildHeaders(contentType) {
		if value != "" {
			request.Header.Set(name, value)
		}
	}
	response := &Response{t: c.t}
	httpResponse, err := httpClient.Do(request)
	if !assert.NoError(c.t, err) {
		return response
	}
	response.Status, response.Header = httpResponse.StatusCode, httpResponse.Header
	response.Body, err = io.ReadAll(httpResponse.Body)
	assert.NoError(c.t, err)
	assert.NoError(c.t, httpResponse.Body.Close())
	assert.NoError(c.t, validateResponse(request, response), "%s %s does not match openapi.yaml", method, path)
	return response
}

func (c *Client) buildHeaders(contentType string) map[string]string {
	headers := map[string]string{"Content-Type": contentType, "Idempotency-Key": rand.Text()}
	if c.Token != "" {
		headers["Authorization"] = "Bearer " + c.Token
	}
	if c.Business.ID != uuid.Nil {
		headers["X-Business-Id"] = c.Business.ID.String()
	}
	maps.Copy(headers, c.headers)
	return headers
}
