package harness

import (
	"github.com/stretchr/testify/require"

	"billwren/internal/reconciliation"
)

// ListLedgerFailures runs the checks of `billwren ledger verify` at the harness's time, and returns those that fail.
func (h *Harness) ListLedgerFailures() []reconciliation.Result {
	h.t.Helper()
	report, err := reconciliation.VerifyLedger(h.t.Context(), h.App.DB, h.Clock.Now(), h.App.BusinessCalendar)
	require.NoError(h.t, err)
	return report.ListFailures()
}
