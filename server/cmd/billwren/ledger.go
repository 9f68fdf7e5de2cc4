package main

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"billwren/internal/app"
	"billwren/internal/reconciliation"
)

func newLedgerCommand() *cobra.Command {
	command := &cobra.Command{Use: "ledger", Short: "Check the ledger"}
	command.AddCommand(&cobra.Command{
		Use:   "verify",
		Short: "Check that balances, entries, payments and payouts agree, and that no work has stalled",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			report, err := reconciliation.VerifyLedger(command.Context(), application.DB, application.Clock.Now(), application.BusinessCalendar)
			if err != nil {
				return err
			}
			if err := printReport(command, report); err != nil {
				return err
			}
			if failureCount := len(report.ListFailures()); failureCount > 0 {
				return fmt.Errorf("%d of %d ledger checks failed", failureCount, len(report))
			}
			return nil
		}),
	})
	return command
}

func printReport(command *cobra.Command, report reconciliation.Report) error {
	rows := [][]string{{"CHECK", "FINDINGS"}}
	var findings strings.Builder
	for _, result := range report {
		rows = append(rows, []string{result.CheckName, strconv.Itoa(result.FindingCount)})
		if result.FindingCount > 0 {
			fmt.Fprintf(&findings, "\n%s:\n  %s\n", result.CheckName, strings.Join(result.Findings, "\n  "))
		}
		if omittedCount := result.FindingCount - len(result.Findings); omittedCount > 0 {
			fmt.Fprintf(&findings, "  and %d more\n", omittedCount)
		}
	}
	if err := printRows(command, rows); err != nil {
		return err
	}
	_, err := fmt.Fprint(command.OutOrStdout(), findings.String())
	return err
}
