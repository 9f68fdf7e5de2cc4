package main

import (
	"errors"
	"fmt"
	"os"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"billwren/internal/app"
	"billwren/internal/database"
	"billwren/internal/worker"
)

const migrationConnectionCount = 2

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, the inbound mail listener and background work until SIGTERM",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			if err := application.CheckDependencies(); err != nil {
				return err
			}
			listener, err := application.Listen()
			if err != nil {
				return err
			}
			worker.SetRedisLogger(application.Logger)
			application.Logger.Info("server started", "address", listener.Addr().String())
			if err := application.Serve(command.Context(), listener); err != nil {
				return err
			}
			application.Logger.Info("server stopped")
			return nil
		}),
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations; needs only DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) (err error) {
			databaseURL := os.Getenv("DATABASE_URL")
			if databaseURL == "" {
				return errors.New("DATABASE_URL is not set")
			}
			db, err := database.Open(command.Context(), databaseURL, migrationConnectionCount, clockwork.NewRealClock())
			if err != nil {
				return err
			}
			defer func() { err = errors.Join(err, database.Close(db)) }()
			appliedCount, err := database.Migrate(command.Context(), db)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is up to date. Migrations applied: %d\n", appliedCount)
			return err
		},
	}
}
