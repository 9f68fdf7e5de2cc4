package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/calendar"
	"billwren/internal/money"
	"billwren/internal/topup"
)

func newTransfersCommand() *cobra.Command {
	command := &cobra.Command{Use: "transfers", Short: "Record and assign incoming bank transfers"}
	command.AddCommand(newRecordTransferCommand(), newListTransfersCommand(), newAssignTransferCommand())
	return command
}

func newRecordTransferCommand() *cobra.Command {
	var notice topup.TransferNotice
	var amountText string
	command := &cobra.Command{
		Use:   "record",
		Short: "Record a transfer from the bank statement, and credit it if it matches a business",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) (err error) {
			if notice.AmountCents, err = money.ParseCents(amountText); err != nil {
				return fmt.Errorf("--amount %q: %w", amountText, err)
			}
			transfer, err := application.Topups.RecordTransfer(command.Context(), notice)
			if err != nil {
				return err
			}
			return printTransfers(command, transfer)
		}),
	}
	flags := command.Flags()
	flags.StringVar(&notice.TransactionID, "transaction-id", "", "the bank's ID of the transaction; a repeat is not credited again")
	flags.StringVar(&notice.VirtualAccount, "account", "", "the virtual account that received the money")
	flags.StringVar(&notice.Reference, "reference", "", "the text that the payer entered")
	flags.StringVar(&notice.PayerName, "payer", "", "the payer's name")
	flags.StringVar(&amountText, "amount", "", "dollars, such as 1024.10")
	markFlagsRequired(command, "transaction-id", "account", "amount")
	return command
}

func newListTransfersCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the transfers that matched no business",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			transfers, err := application.Topups.ListUnmatchedTransfers(command.Context())
			if err != nil {
				return err
			}
			return printTransfers(command, transfers...)
		}),
	}
}

func newAssignTransferCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "assign BUSINESS_ID TRANSACTION_ID",
		Short: "Credit an unmatched transfer to a business",
		Args:  cobra.ExactArgs(2),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, arguments []string) error {
			transfer, err := application.Topups.AssignTransfer(command.Context(), arguments[0], business.ID)
			if err != nil {
				return err
			}
			return printTransfers(command, transfer)
		}),
	}
}

func printTransfers(command *cobra.Command, transfers ...topup.Transfer) error {
	rows := [][]string{{"TRANSACTION", "RECEIVED", "AMOUNT", "ACCOUNT", "PAYER", "REFERENCE", "CREDITED TO"}}
	for _, transfer := range transfers {
		creditedTo := "unmatched"
		if transfer.BusinessID != nil {
			creditedTo = transfer.BusinessID.String()
		}
		rows = append(rows, []string{
			transfer.TransactionID, string(calendar.ConvertToDate(transfer.ReceivedAt)), money.FormatCents(transfer.AmountCents),
			transfer.VirtualAccount, transfer.PayerName, transfer.Reference, creditedTo,
		})
	}
	return printRows(command, rows)
}
