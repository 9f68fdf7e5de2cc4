package topup

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCardProcessorTimesOutWhenNoResponseArrives(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		<-request.Context().Done()
	}))
	defer server.Close()

	_, err := NewCardProcessor(server.URL, "key", time.Millisecond).GetCharge(t.Context(), uuid.New())

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestCardProcessorDoesNotReadProxy404AsChargeNotFound(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	defer server.Close()

	_, err := NewCardProcessor(server.URL, "key", time.Minute).GetCharge(t.Context(), uuid.New())

	require.Error(t, err)
	assert.False(t, hasProcessorCode(err, CodeChargeNotFound))
}
