package main

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"billwren/internal/apperror"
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

// describeError returns the lines to print for err. A refusal of several fields gets one line for each.
func describeError(err error) []string {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok || len(refusal.Fields) == 0 {
		return strings.Split(err.Error(), "\n")
	}
	var lines []string
	for _, field := range slices.Sorted(maps.Keys(refusal.Fields)) {
		lines = append(lines, field+": "+refusal.Fields[field])
	}
	return lines
}
