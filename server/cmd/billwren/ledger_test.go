package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/database"
)

func TestLedgerVerifySucceedsOnAConsistentLedger(t *testing.T) {
	configureProcess(t)
	recordTransferByCommand(t, createBusinessByCommand(t), "5000")

	output := requireCommandOutput(t, "ledger", "verify")

	assert.Equal(t, "0", findOutputValue(t, output, "balances"))
}

func TestLedgerVerifyFailsAndDescribesAWrongBalance(t *testing.T) {
	h := configureProcess(t)
	recordTransferByCommand(t, createBusinessByCommand(t), "5000")
	connection, err := database.Connect(t.Context(), h.Environment["DATABASE_URL"])
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), `UPDATE wallets SET balance_cents = 500001`)
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))

	output, err := executeCommand(t, "ledger", "verify")

	assert.Regexp(t, `^1 of \d+ ledger checks failed$`, err)
	assert.Contains(t, output, "has balance_cents=500001, but its settled entries sum to 500000")
}
