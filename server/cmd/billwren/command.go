package main

import (
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/config"
	"billwren/internal/database"
)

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

// runWithBusiness adapts a command whose first argument is a business's ID, and passes on the others.
func runWithBusiness(run func(*cobra.Command, *app.App, account.Business, []string) error) func(*cobra.Command, []string) error {
	return runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
		businessID, err := uuid.Parse(arguments[0])
		if err != nil {
			return fmt.Errorf("BUSINESS_ID %q is not a UUID: see `billwren businesses list`", arguments[0])
		}
		business, err := account.GetBusiness(application.DB.WithContext(command.Context()), businessID)
		if err != nil {
			return fmt.Errorf("BUSINESS_ID %s: %w", businessID, err)
		}
		return run(command, application, business, arguments[1:])
	})
}

// markFlagsRequired panics when a name is not one of command's flags.
func markFlagsRequired(command *cobra.Command, names ...string) {
	for _, name := range names {
		if err := command.MarkFlagRequired(name); err != nil {
			panic(err)
		}
	}
}

// refuseUnknownSubcommands makes a mistyped subcommand an error. Below the root, cobra would print the
// help and exit with status 0, which a script takes for success.
func refuseUnknownSubcommands(root *cobra.Command) {
	for _, group := range root.Commands() {
		if group.HasSubCommands() {
			group.Args = cobra.NoArgs
			group.RunE = func(command *cobra.Command, _ []string) error { return command.Help() }
		}
	}
}
