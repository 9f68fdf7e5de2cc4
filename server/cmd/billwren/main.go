// Command billwren is the production server and the operator's commands. docs/operations.md describes them.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"billwren/internal/app"
	"billwren/internal/config"
	"billwren/internal/database"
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
	return command
}

// runWithApp adapts a command that needs the configured services and a migrated database.
func runWithApp(run func(command *cobra.Command, application *app.App, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) (err error) {
		settings, err := config.Load(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
		application, err := app.New(command.Context(), settings, app.Options{Clock: clockwork.NewRealClock(), Logger: logger})
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, application.Close()) }()
		if err := database.CheckMigrated(command.Context(), application.DB); err != nil {
			return err
		}
		return run(command, application, arguments)
	}
}
