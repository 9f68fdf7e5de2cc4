package main

import (
	"encoding/json"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"billwren/internal/abn"
	"billwren/internal/extraction"
	"billwren/internal/plaintext"
)

func newInvoicesCommand() *cobra.Command {
	command := &cobra.Command{Use: "invoices", Short: "Work with invoice files"}
	command.AddCommand(newExtractCommand())
	return command
}

func newExtractCommand() *cobra.Command {
	var hints extraction.Hints
	command := &cobra.Command{
		Use:   "extract FILE",
		Short: "Print the fields of a PDF, JPEG or PNG invoice as JSON",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if hints.PayerABN != "" && !abn.IsValid(plaintext.RemoveSeparators(hints.PayerABN)) {
				return fmt.Errorf("--business-abn %q is not 11 digits that pass the ABN checksum", hints.PayerABN)
			}
			file, err := os.ReadFile(arguments[0])
			if err != nil {
				return err
			}
			result, err := extraction.Extract(command.Context(), file, hints)
			if err != nil {
				return fmt.Errorf("extract %s: %w", arguments[0], err)
			}
			encoder := json.NewEncoder(command.OutOrStdout())
			encoder.SetIndent("", "  ")
			encoder.SetEscapeHTML(false)
			return encoder.Encode(result)
		},
	}
	command.Flags().StringVar(&hints.PayerName, "business-name", "", "name of the paying business, which is never the supplier")
	command.Flags().StringVar(&hints.PayerABN, "business-abn", "", "ABN of the paying business, which is never the supplier's")
	return command
}
