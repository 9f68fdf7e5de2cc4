package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/money"
	"billwren/internal/payment"
)

func newBusinessesCommand() *cobra.Command {
	command := &cobra.Command{Use: "businesses", Short: "Create, inspect and close businesses"}
	command.AddCommand(newCreateBusinessCommand(), newListBusinessesCommand(), newShowBusinessCommand(), newSetLimitCommand(), newWithdrawCommand())
	return command
}

func newCreateBusinessCommand() *cobra.Command {
	var request app.NewBusiness
	command := &cobra.Command{
		Use:   "create",
		Short: "Create a business with an empty wallet and its first owner",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			business, _, err := application.CreateBusiness(command.Context(), request)
			if err != nil {
				return err
			}
			return printBusiness(command, business)
		}),
	}
	command.Flags().StringVar(&request.Name, "name", "", "name of the business")
	command.Flags().StringVar(&request.ABN, "abn", "", "ABN of the business")
	command.Flags().StringVar(&request.OwnerEmail, "owner", "", "email address of the owner")
	markFlagsRequired(command, "name", "abn", "owner")
	return command
}

func newListBusinessesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List every business with its balance and instalment limit",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			businesses, err := application.Accounts.ListAllBusinesses(command.Context())
			if err != nil {
				return err
			}
			rows := [][]string{{"ID", "NAME", "ABN", "BALANCE", "INSTALMENT LIMIT"}}
			for _, business := range businesses {
				rows = append(rows, []string{
					business.ID.String(), business.Name, business.ABN,
					money.FormatCents(business.BalanceCents), money.FormatCents(business.InstalmentLimitCents),
				})
			}
			return printRows(command, rows)
		}),
	}
}

func newShowBusinessCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "show BUSINESS_ID",
		Short: "Show a business's transfer details and inbound address",
		Args:  cobra.ExactArgs(1),
		RunE: runWithBusiness(func(command *cobra.Command, _ *app.App, business account.Business, _ []string) error {
			return printBusiness(command, business)
		}),
	}
}

func newSetLimitCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "set-limit BUSINESS_ID DOLLARS",
		Short:   "Set the most that a business may owe on open instalment plans",
		Example: "  billwren businesses set-limit BUSINESS_ID 75,000.00",
		Args:    cobra.ExactArgs(2),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, arguments []string) error {
			limitCents, err := money.ParseCents(arguments[0])
			if err != nil {
				return fmt.Errorf("DOLLARS %q: %w", arguments[0], err)
			}
			if err := application.Accounts.SetInstalmentLimit(command.Context(), business.ID, limitCents); err != nil {
				return err
			}
			business.InstalmentLimitCents = limitCents
			return printBusiness(command, business)
		}),
	}
}

func newWithdrawCommand() *cobra.Command {
	var bankAccount payment.BankAccount
	command := &cobra.Command{
		Use:   "withdraw BUSINESS_ID",
		Short: "Pay a closing business's whole balance back to it, in the next ABA file",
		Args:  cobra.ExactArgs(1),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, _ []string) error {
			payout, err := application.Payments.WithdrawBalance(command.Context(), business.ID, bankAccount)
			if err != nil {
				return err
			}
			return printPayouts(command, []payment.Payout{payout})
		}),
	}
	command.Flags().StringVar(&bankAccount.Name, "account-name", "", "name of the business's bank account")
	command.Flags().StringVar(&bankAccount.BSB, "bsb", "", "BSB of that account")
	command.Flags().StringVar(&bankAccount.Number, "account", "", "number of that account")
	markFlagsRequired(command, "account-name", "bsb", "account")
	return command
}

func printBusiness(command *cobra.Command, business account.Business) error {
	return printRows(command, [][]string{
		{"ID", business.ID.String()},
		{"Name", business.Name},
		{"ABN", business.ABN},
		{"Inbound email", business.InboundEmail},
		{"Virtual BSB", business.VirtualBSB},
		{"Virtual account", business.VirtualAccount},
		{"Transfer reference", business.TransferReference},
		{"Instalment limit", money.FormatCents(business.InstalmentLimitCents)},
	})
}
