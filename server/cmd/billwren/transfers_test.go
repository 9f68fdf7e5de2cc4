package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUnmatchedTransferIsListedUntilAssigned(t *testing.T) {
	configureProcess(t)
	businessID := findOutputValue(t, createBusinessByCommand(t), "ID")
	requireCommandOutput(t, "transfers", "record", "--transaction-id", "TX1", "--account", "123 456 789", "--amount", "A$1,024.10")
	require.Regexp(t, `TX1 .* A\$1,024\.10 +123456789 +unmatched`, requireCommandOutput(t, "transfers", "list"))

	assert.Contains(t, requireCommandOutput(t, "transfers", "assign", businessID, "TX1"), businessID)

	assert.NotContains(t, requireCommandOutput(t, "transfers", "list"), "TX1")
}

func TestRecordingTransferRefusesDecimalComma(t *testing.T) {
	configureProcess(t)

	lines := requireErrorLines(t, "transfers", "record", "--transaction-id", "TX1", "--account", "123456789", "--amount", "45,50")

	assert.Contains(t, lines[0], "not a thousands separator")
}
