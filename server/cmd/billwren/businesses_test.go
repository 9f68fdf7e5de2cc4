package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSetLimitTakesDollars(t *testing.T) {
	configureProcess(t)
	businessID := findOutputValue(t, createBusinessByCommand(t), "ID")

	requireCommandOutput(t, "businesses", "set-limit", businessID, "$75,000")

	assert.Equal(t, "A$75,000.00", findOutputValue(t, requireCommandOutput(t, "businesses", "show", businessID), "Instalment limit"))
}

func TestMembersAreAddedAndRemoved(t *testing.T) {
	configureProcess(t)
	businessID := findOutputValue(t, createBusinessByCommand(t), "ID")

	requireCommandOutput(t, "members", "add", businessID, "kim@example.test", "--role", "owner")
	requireCommandOutput(t, "members", "remove", businessID, "SAM@example.test")

	assert.Equal(t, []string{"EMAIL", "ROLE", "kim@example.test", "owner"}, strings.Fields(requireCommandOutput(t, "members", "list", businessID)))
}

func TestWithdrawMovesTheBalanceToAPayout(t *testing.T) {
	configureProcess(t)
	business := createBusinessByCommand(t)
	recordTransferByCommand(t, business, "1,024.10")

	requireCommandOutput(t, "businesses", "withdraw", findOutputValue(t, business, "ID"),
		"--account-name", "Corner Cafe", "--bsb", "062-000", "--account", "01234567")

	assert.Regexp(t, `pending +- +A\$1,024\.10 +062000 +01234567`, requireCommandOutput(t, "payouts", "list"))
	assert.Regexp(t, `Corner Cafe +51824753556 +A\$0\.00`, requireCommandOutput(t, "businesses", "list"))
}

func TestOperatorMistakesNameTheirCause(t *testing.T) {
	configureProcess(t)
	businessID := findOutputValue(t, createBusinessByCommand(t), "ID")
	testCases := map[string][]string{
		"checksum":           {"businesses", "create", "--name", "Cafe", "--abn", "12345678901", "--owner", "kim@example.test"},
		"email:":             {"businesses", "create", "--name", "Cafe", "--abn", "51824753556", "--owner", "kim"},
		"is not a UUID":      {"businesses", "show", "cafe"},
		"business not found": {"businesses", "show", "00000000-0000-7000-8000-000000000000"},
		`DOLLARS "45,50"`:    {"businesses", "set-limit", businessID, "45,50"},
		"bsb:":               {"businesses", "withdraw", businessID, "--account-name", "Cafe", "--bsb", "06200", "--account", "01234567"},
		`role="admin"`:       {"members", "add", businessID, "kim@example.test", "--role", "admin"},
		"is not a member":    {"members", "remove", businessID, "kim@example.test"},
	}
	for expected, arguments := range testCases {
		assert.Contains(t, requireErrorLines(t, arguments...)[0], expected)
	}
}

func recordTransferByCommand(t *testing.T, businessOutput, dollars string) {
	t.Helper()
	requireCommandOutput(t, "transfers", "record", "--transaction-id", "TX1", "--amount", dollars,
		"--account", findOutputValue(t, businessOutput, "Virtual account"), "--reference", findOutputValue(t, businessOutput, "Transfer reference"))
}

func TestRoleIsAcceptedInAnyLetterCase(t *testing.T) {
	configureProcess(t)
	businessID := findOutputValue(t, createBusinessByCommand(t), "ID")

	members := requireCommandOutput(t, "members", "add", businessID, "kim@example.test", "--role", "Approver")

	assert.Equal(t, "approver", findOutputValue(t, members, "kim@example.test"))
}
