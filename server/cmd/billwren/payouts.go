package main

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"billwren/internal/app"
	"billwren/internal/calendar"
	"billwren/internal/money"
	"billwren/internal/payment"
)

// ABA files hold bank details, so only the operator may read them.
const (
	abaDirectoryMode = 0o700
	abaFileMode      = 0o600
)

var allPayoutStatuses = []payment.PayoutStatus{payment.PayoutPending, payment.PayoutSent, payment.PayoutSettled, payment.PayoutRejected}

func newPayoutsCommand() *cobra.Command {
	command := &cobra.Command{Use: "payouts", Short: "Pay suppliers through ABA files, and record the bank's answers"}
	command.AddCommand(newListPayoutsCommand(), newExportPayoutsCommand(), newSettlePayoutsCommand(), newRejectPayoutsCommand())
	return command
}

func newListPayoutsCommand() *cobra.Command {
	var statuses []string
	var batch, reference string
	command := &cobra.Command{
		Use:   "list",
		Short: "List payouts; without a flag, those that are pending or await the bank's answer",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			filter, err := parsePayoutFilter(statuses, batch, reference)
			if err != nil {
				return err
			}
			payouts, err := application.Payments.ListPayouts(command.Context(), filter)
			if err != nil {
				return err
			}
			return printPayouts(command, payouts)
		}),
	}
	command.Flags().StringSliceVar(&statuses, "status", nil, "pending, sent, settled or rejected")
	command.Flags().StringVar(&batch, "batch", "", "ID of a batch")
	command.Flags().StringVar(&reference, "reference", "", "start of the reference on the bank statement")
	return command
}

func newExportPayoutsCommand() *cobra.Command {
	var outputDirectory, batch string
	command := &cobra.Command{
		Use:   "export",
		Short: "Write the pending payouts as ABA files, each payout in exactly one batch",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			if err := os.MkdirAll(outputDirectory, abaDirectoryMode); err != nil {
				return fmt.Errorf("--output-directory: %w", err)
			}
			// Batches that were committed before an error still need their files.
			batches, err := getBatchesToExport(command, application, batch)
			if err == nil && len(batches) == 0 {
				return printRows(command, [][]string{{"No payout is pending."}})
			}
			return errors.Join(err, writeBatchFiles(command, outputDirectory, batches))
		}),
	}
	command.Flags().StringVar(&outputDirectory, "output-directory", ".", "directory for the files")
	command.Flags().StringVar(&batch, "batch", "", "ID of an unanswered batch to write again, unchanged")
	return command
}

func newSettlePayoutsCommand() *cobra.Command {
	var batch string
	command := &cobra.Command{
		Use:   "settle {--batch BATCH_ID | PAYOUT_ID...}",
		Short: "Record that the bank accepted payouts",
		RunE: runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
			payoutIDs, err := selectPayoutIDs(command, application, batch, arguments)
			if err != nil {
				return err
			}
			settledCount, err := application.Payments.SettlePayouts(command.Context(), payoutIDs)
			return errors.Join(err, printRows(command, [][]string{{"Payouts settled:", strconv.Itoa(settledCount)}}))
		}),
	}
	command.Flags().StringVar(&batch, "batch", "", "ID of a batch, to settle each of its unanswered payouts")
	return command
}

func newRejectPayoutsCommand() *cobra.Command {
	var batch, reason string
	command := &cobra.Command{
		Use:   "reject --reason TEXT {--batch BATCH_ID | PAYOUT_ID...}",
		Short: "Record that the bank refused or returned payouts, and refund their wallets",
		RunE: runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
			payoutIDs, err := selectPayoutIDs(command, application, batch, arguments)
			if err != nil {
				return err
			}
			for index, payoutID := range payoutIDs {
				if err := application.Payments.RejectPayout(command.Context(), payoutID, reason); err != nil {
					return fmt.Errorf("stopped after %d of %d payouts: %w", index, len(payoutIDs), err)
				}
			}
			return printRows(command, [][]string{{"Payouts rejected:", strconv.Itoa(len(payoutIDs))}})
		}),
	}
	command.Flags().StringVar(&batch, "batch", "", "ID of a batch, to reject each of its unanswered payouts")
	command.Flags().StringVar(&reason, "reason", "", `the bank's reason, which the customer sees, such as "Account closed"`)
	markFlagsRequired(command, "reason")
	return command
}

func parsePayoutFilter(statuses []string, batch, reference string) (payment.PayoutFilter, error) {
	filter := payment.PayoutFilter{Reference: reference}
	for _, status := range statuses {
		if !slices.Contains(allPayoutStatuses, payment.PayoutStatus(status)) {
			return filter, fmt.Errorf("--status %q is not one of %v", status, allPayoutStatuses)
		}
		filter.Statuses = append(filter.Statuses, payment.PayoutStatus(status))
	}
	if batch != "" {
		batchID, err := parsePayoutsID("--batch", batch)
		filter.BatchID = &batchID
		return filter, err
	}
	if len(statuses) == 0 && reference == "" {
		filter.Statuses = []payment.PayoutStatus{payment.PayoutPending, payment.PayoutSent}
	}
	return filter, nil
}

// selectPayoutIDs returns the unanswered payouts of batch, or else the IDs in arguments.
func selectPayoutIDs(command *cobra.Command, application *app.App, batch string, arguments []string) ([]uuid.UUID, error) {
	if (batch == "") == (len(arguments) == 0) {
		return nil, errors.New("give either --batch or payout IDs")
	}
	if batch != "" {
		batchID, err := parsePayoutsID("--batch", batch)
		if err != nil {
			return nil, err
		}
		return application.Payments.ListUnansweredPayoutIDs(command.Context(), batchID)
	}
	payoutIDs := make([]uuid.UUID, len(arguments))
	for index, argument := range arguments {
		var err error
		if payoutIDs[index], err = parsePayoutsID("PAYOUT_ID", argument); err != nil {
			return nil, err
		}
	}
	return payoutIDs, nil
}

func parsePayoutsID(name, text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, fmt.Errorf("%s %q is not a UUID: see `billwren payouts list`", name, text)
	}
	return id, nil
}

func getBatchesToExport(command *cobra.Command, application *app.App, batch string) ([]payment.PayoutBatch, error) {
	if batch == "" {
		originator, err := application.BuildOriginator()
		if err != nil {
			return nil, err
		}
		return application.Payments.CreatePayoutBatches(command.Context(), originator)
	}
	batchID, err := parsePayoutsID("--batch", batch)
	if err != nil {
		return nil, err
	}
	existing, err := application.Payments.GetUnansweredBatch(command.Context(), batchID)
	if err != nil {
		return nil, err
	}
	return []payment.PayoutBatch{existing}, nil
}

func writeBatchFiles(command *cobra.Command, outputDirectory string, batches []payment.PayoutBatch) error {
	if len(batches) == 0 {
		return nil
	}
	rows := [][]string{{"BATCH", "PAYOUTS", "TOTAL", "FILE"}}
	var errs []error
	for _, batch := range batches {
		path := filepath.Join(outputDirectory, batch.ID.String()+".aba")
		if err := os.WriteFile(path, batch.Content, abaFileMode); err != nil {
			errs = append(errs, fmt.Errorf("%w: write it with `billwren payouts export --batch %s`", err, batch.ID))
			continue
		}
		rows = append(rows, []string{batch.ID.String(), strconv.Itoa(batch.PayoutCount), money.FormatCents(batch.TotalCents), path})
	}
	return errors.Join(append(errs, printRows(command, rows))...)
}

func printPayouts(command *cobra.Command, payouts []payment.Payout) error {
	rows := [][]string{{"ID", "DATE", "STATUS", "BATCH", "AMOUNT", "BSB", "ACCOUNT", "NAME", "REFERENCE"}}
	for _, payout := range payouts {
		batch := "-"
		if payout.BatchID != nil {
			batch = payout.BatchID.String()
		}
		rows = append(rows, []string{
			payout.ID.String(), string(calendar.ConvertToDate(payout.CreatedAt)), string(payout.Status), batch,
			money.FormatCents(payout.AmountCents), payout.BSB, payout.AccountNumber, payout.AccountName, payout.Reference,
		})
	}
	return printRows(command, rows)
}
