// Command billwren is the production server and the operator's commands. docs/operations.md describes them.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		for _, line := range describeError(err) {
			fmt.Fprintln(os.Stderr, "billwren:", line)
		}
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:           "billwren",
		Short:         "Billwren's server and operator commands",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newBusinessesCommand(),
		newMembersCommand(),
		newInvoicesCommand(),
		newLedgerCommand(),
		newPayoutsCommand(),
		newTransfersCommand(),
	)
	refuseUnknownSubcommands(command)
	return command
}
