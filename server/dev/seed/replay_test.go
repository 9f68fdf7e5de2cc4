package seed_test

import (
	"errors"
	"flag"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/control"
	"billwren/dev/devclock"
	"billwren/dev/fakebank"
	"billwren/dev/seed"
	"billwren/integration/harness"
	"billwren/internal/app"
	"billwren/internal/calendar"
	"billwren/internal/reconciliation"
)

// The defaults are a Sunday, and the first business days after Easter and after Christmas.
var replayDates = flag.String("dates", "2027-01-10,2027-03-30,2027-12-29", "dates on which to replay the seed, separated by commas")

// startController serves an API whose running clock starts at now, as the dev entry does.
func startController(t *testing.T, now time.Time) *control.Controller {
	h, processor := harness.StartWithProcessor(t)
	clock := devclock.New()
	clock.SetTime(now)
	application, err := app.New(t.Context(), h.App.Config, app.Options{Clock: clock, Logger: h.App.Logger})
	require.NoError(t, err)
	listener, err := application.Listen()
	require.NoError(t, err)
	processor.SetWebhookURL("http://" + listener.Addr().String() + "/webhooks/card-processor")
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.ServeAPI(t.Context(), listener) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-serveResult, application.Close())) })
	return &control.Controller{App: application, Clock: clock, Bank: fakebank.New(application.Payments), Processor: processor}
}

func TestSeedGivesAVerifiedLedgerWithPaymentsInEveryState(t *testing.T) {
	data, err := seed.ReadFile("../../../dev/seed.json")
	require.NoError(t, err)
	for date := range strings.SplitSeq(*replayDates, ",") {
		t.Run(date, func(t *testing.T) {
			t.Parallel()
			today, err := calendar.ParseDate(date)
			require.NoError(t, err)
			controller := startController(t, today.StartOfHour(10))
			application := controller.App

			require.NoError(t, seed.Replay(t.Context(), controller, data))
			require.NoError(t, controller.RunDueWork(t.Context()))

			report, err := reconciliation.VerifyLedger(t.Context(), application.DB, application.Clock.Now(), application.BusinessCalendar)
			require.NoError(t, err)
			assert.Empty(t, report.ListFailures())
			var states []string
			require.NoError(t, application.DB.Raw(`SELECT DISTINCT state FROM payments`).Scan(&states).Error)
			assert.ElementsMatch(t, []string{"draft", "scheduled", "processing", "paid", "failed", "cancelled"}, states)
		})
	}
}
