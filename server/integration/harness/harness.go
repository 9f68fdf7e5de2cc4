// Package harness runs the real server for one test: its own database, the dev fakes and a clock that
// moves only when told to. Harnesses share nothing, so tests can run in parallel.
package harness

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"os"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakemail"
	"billwren/dev/fakepush"
	"billwren/dev/fakestorage"
	"billwren/internal/app"
	"billwren/internal/calendar"
	"billwren/internal/config"
	"billwren/internal/database/databasetest"
)

const (
	waitTimeout  = 60 * time.Second
	waitInterval = 20 * time.Millisecond
)

// StartTime is where the clock starts: Wednesday 13 January 2027, 10:00 in Sydney.
var StartTime = time.Date(2027, time.January, 13, 10, 0, 0, 0, calendar.Sydney)

// Options changes a harness's defaults.
type Options struct {
	// Environment adds or replaces settings.
	Environment map[string]string
	// RunsWorker starts the real worker and listeners, on Redis. Without it, background work happens
	// only in RunDueWork and DrainOutbox, which makes a test deterministic.
	RunsWorker bool
}

// Harness is a running server with its fakes.
type Harness struct {
	App     *app.App
	URL     string
	Clock   *clockwork.FakeClock
	Mail    *fakemail.Server
	Push    *fakepush.Server
	Storage *fakestorage.Server
	Logs    *LogBuffer
	// Environment holds the settings that the server runs with.
	Environment map[string]string

	t          testing.TB
	stopServer func()
}

// Start runs a server with the default options until the test ends.
func Start(t testing.TB) *Harness {
	t.Helper()
	return StartWithOptions(t, Options{})
}

// StartWithOptions runs a server until the test ends.
func StartWithOptions(t testing.TB, options Options) *Harness {
	t.Helper()
	h := NewFakes(t)
	maps.Copy(h.Environment, options.Environment)
	h.startServer(options.RunsWorker)
	return h
}

// NewFakes returns a harness with a database, the fakes and their Environment, but no server.
func NewFakes(t testing.TB) *Harness {
	t.Helper()
	mailServer, err := fakemail.Start(nil)
	require.NoError(t, err)
	h := &Harness{
		Clock: clockwork.NewFakeClockAt(StartTime), Mail: mailServer, Push: fakepush.Start(), Storage: fakestorage.StartInMemory(),
		Logs: &LogBuffer{}, t: t,
	}
	h.Environment = map[string]string{
		"DATABASE_URL":             databasetest.Create(t),
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databasetest.MaxConnections),
		"REDIS_URL":                cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
		"QUEUE_NAMESPACE":          "billwren-test-" + rand.Text(),
		"HTTP_ADDRESS":             "127.0.0.1:0",
		"SESSION_SECRET":           rand.Text() + rand.Text(),
		"SESSION_LIFETIME":         "87600h",
		"INBOUND_EMAIL_DOMAIN":     "invoices.billwren.test",
		"VIRTUAL_BSB":              "802985",
	}
	maps.Copy(h.Environment, h.Mail.GetEnvironment())
	maps.Copy(h.Environment, h.Push.GetEnvironment())
	maps.Copy(h.Environment, h.Storage.GetEnvironment())
	t.Cleanup(func() {
		h.Mail.Close()
		h.Push.Close()
		h.Storage.Close()
		if t.Failed() {
			t.Log("server log:\n" + h.Logs.String())
		}
	})
	return h
}

// StartReplica runs a second server on the same database, queues, fakes and clock.
func (h *Harness) StartReplica(runsWorker bool) *Harness {
	h.t.Helper()
	replica := *h
	replica.startServer(runsWorker)
	return &replica
}

func (h *Harness) startServer(runsWorker bool) {
	h.t.Helper()
	settings, err := config.Load(h.Environment)
	require.NoError(h.t, err)
	logger := slog.New(slog.NewTextHandler(h.Logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	application, err := app.New(h.t.Context(), settings, app.Options{Clock: h.Clock, Logger: logger})
	require.NoError(h.t, err)
	h.t.Cleanup(func() { assert.NoError(h.t, application.Close()) })
	listener, err := application.Listen()
	require.NoError(h.t, err)
	h.App, h.URL = application, "http://"+listener.Addr().String()

	serve := application.ServeAPI
	if runsWorker {
		require.NoError(h.t, application.Worker.CheckRedis())
		h.t.Cleanup(h.DeleteRedisKeys)
		serve = application.Serve
	}
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- serve(ctx, listener) }()
	h.stopServer = sync.OnceFunc(func() {
		cancel()
		assert.NoError(h.t, <-serveResult)
	})
	h.t.Cleanup(h.stopServer)
}

// StopServer shuts the server down as SIGTERM does, and waits until it has stopped.
func (h *Harness) StopServer() {
	h.stopServer()
}

// RunDueWork runs every periodic task and job that is due, and fails the test if one fails. A test that
// expects a failure calls h.App.RunDueWork.
func (h *Harness) RunDueWork() {
	h.t.Helper()
	require.NoError(h.t, h.App.RunDueWork(h.t.Context()))
}

// DrainOutbox is RunDueWork without the periodic tasks.
func (h *Harness) DrainOutbox() {
	h.t.Helper()
	require.NoError(h.t, h.App.Worker.DrainOutbox(h.t.Context()))
}

// SetTime moves the clock to instant. It runs no work.
func (h *Harness) SetTime(instant time.Time) {
	h.Clock.Advance(instant.Sub(h.Clock.Now()))
}

// WaitUntil polls until condition holds, for work that the real worker does.
func (h *Harness) WaitUntil(description string, condition func() bool) {
	h.t.Helper()
	require.Eventually(h.t, condition, waitTimeout, waitInterval, description)
}
