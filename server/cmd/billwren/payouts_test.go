package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/calendar"
)

// configurePendingPayouts returns the owner of a business that has paid A$100 to each of Café Zoë and Wattle Dairy.
func configurePendingPayouts(t *testing.T) *harness.Client {
	t.Helper()
	owner := configureProcess(t).StartReplica(false).CreateBusiness(200_00)
	for name, value := range map[string]string{
		"ABA_BANK_CODE": "cba", "ABA_USER_NAME": "Billwren", "ABA_USER_ID": "301500", "ABA_BSB": "062-000", "ABA_ACCOUNT_NUMBER": "1111 2222",
	} {
		t.Setenv(name, value)
	}
	for _, supplierName := range []string{"Café Zoë", "Wattle Dairy"} {
		fields := harness.BuildInvoiceFields(100_00)
		fields.SupplierName, fields.InvoiceNumber = supplierName, "INV-"+supplierName[:1]
		owner.PayInvoice(fields, 0, string(calendar.ConvertToDate(harness.StartTime)))
	}
	return owner
}

// exportOnlyBatch runs the export into a new directory, and returns the batch ID and content of its only file.
func exportOnlyBatch(t *testing.T, extraArguments ...string) (batchID, content string) {
	t.Helper()
	outputDirectory := t.TempDir()
	requireCommandOutput(t, append([]string{"payouts", "export", "--output-directory", outputDirectory}, extraArguments...)...)
	entries, err := os.ReadDir(outputDirectory)
	require.NoError(t, err)
	require.Len(t, entries, 1)
	file, err := os.ReadFile(filepath.Join(outputDirectory, entries[0].Name()))
	require.NoError(t, err)
	return strings.TrimSuffix(entries[0].Name(), ".aba"), string(file)
}

func findPayoutID(t *testing.T, reference string) string {
	t.Helper()
	lines := strings.Split(strings.TrimSpace(requireCommandOutput(t, "payouts", "list", "--reference", reference)), "\n")
	require.Len(t, lines, 2)
	return strings.Fields(lines[1])[0]
}

func TestExportWritesEachPendingPayoutOnce(t *testing.T) {
	configurePendingPayouts(t)

	_, content := exportOnlyBatch(t)

	expected := "1062-000 00123456 500000010000Cafe Zoe                        INV-C             062-000 11112222Corner Cafe Pty 00000000"
	assert.Equal(t, expected, strings.Split(content, "\r\n")[1])
	assert.Equal(t, "No payout is pending.\n", requireCommandOutput(t, "payouts", "export", "--output-directory", t.TempDir()))
}

func TestUnansweredBatchIsWrittenAgainUnchangedWhateverTheSettings(t *testing.T) {
	configurePendingPayouts(t)
	batchID, expected := exportOnlyBatch(t)
	t.Setenv("ABA_BALANCING_RECORD", "true")

	_, actual := exportOnlyBatch(t, "--batch", batchID)

	assert.Equal(t, expected, actual)
}

func TestPartlyAnsweredBatchCannotBeWrittenAgain(t *testing.T) {
	configurePendingPayouts(t)
	batchID, _ := exportOnlyBatch(t)
	requireCommandOutput(t, "payouts", "settle", findPayoutID(t, "inv-c"))

	lines := requireErrorLines(t, "payouts", "export", "--batch", batchID, "--output-directory", t.TempDir())

	assert.Contains(t, lines[0], "answered for 1 of its 2 payouts")
}

func TestSettlingABatchLeavesItsRejectedPayoutRefunded(t *testing.T) {
	owner := configurePendingPayouts(t)
	batchID, _ := exportOnlyBatch(t)

	requireCommandOutput(t, "payouts", "reject", findPayoutID(t, "INV-W"), "--reason", "Account closed")
	requireCommandOutput(t, "payouts", "settle", "--batch", batchID)

	assert.Regexp(t, `settled .* Café Zoë .*\n.* rejected .* Wattle Dairy`, requireCommandOutput(t, "payouts", "list", "--batch", batchID))
	assert.EqualValues(t, 100_00, owner.GetWallet().BalanceCents)
}

func TestExportWithoutBankSettingsLeavesPayoutsPending(t *testing.T) {
	configurePendingPayouts(t)
	t.Setenv("ABA_USER_ID", "")

	lines := requireErrorLines(t, "payouts", "export", "--output-directory", t.TempDir())

	assert.Contains(t, lines[0], "ABA_USER_ID")
	assert.Equal(t, 2, strings.Count(requireCommandOutput(t, "payouts", "list"), " pending "))
}

func TestPayoutCommandMistakesNameTheirCause(t *testing.T) {
	configureProcess(t)
	const unknownID = "00000000-0000-7000-8000-000000000000"
	testCases := map[string][]string{
		"either --batch or payout IDs":            {"payouts", "settle"},
		`"INV-1" is not a UUID`:                   {"payouts", "settle", "INV-1"},
		"payout " + unknownID + " does not exist": {"payouts", "settle", unknownID},
		"batch " + unknownID + " does not exist":  {"payouts", "settle", "--batch", unknownID},
		"reason must not be blank":                {"payouts", "reject", unknownID, "--reason", " "},
		`--status "paid"`:                         {"payouts", "list", "--status", "paid"},
	}
	for expected, arguments := range testCases {
		assert.Contains(t, requireErrorLines(t, arguments...)[0], expected)
	}
}
