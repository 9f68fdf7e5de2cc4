package main

import (
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"
)

const columnGap = 2

// printRows writes rows to standard output in aligned columns.
func printRows(command *cobra.Command, rows [][]string) error {
	writer := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, columnGap, ' ', 0)
	for _, row := range rows {
		if _, err := fmt.Fprintln(writer, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return writer.Flush()
}

// markFlagsRequired panics when a name is not one of command's flags.
func markFlagsRequired(command *cobra.Command, names ...string) {
	for _, name := range names {
		if err := command.MarkFlagRequired(name); err != nil {
			panic(err)
		}
	}
}
