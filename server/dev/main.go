// Command dev runs the server with stand-ins for mail, storage, push, the card processor and the bank.
// Run it in the server directory. docs/development.md describes it.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"billwren/dev/control"
	"billwren/dev/devclock"
	"billwren/dev/fakebank"
	"billwren/dev/fakeprocessor"
	"billwren/internal/app"
	"billwren/internal/config"
	"billwren/internal/database"
	"billwren/internal/worker/workertest"
)

const (
	payoutInterval    = 3 * time.Second
	confirmationDelay = 2 * time.Second
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use free ports and an empty database that is dropped on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *isTemporary)
	stop()
	if err != nil {
		for line := range strings.SplitSeq(strings.TrimSpace(err.Error()), "\n") {
			fmt.Fprintln(os.Stderr, "billwren:", line)
		}
		os.Exit(1)
	}
}

func runServer(ctx context.Context, isTemporary bool) (err error) {
	environment, err := loadEnvironment(isTemporary)
	if err != nil {
		return err
	}
	databaseName, err := createDatabaseIfMissing(ctx, environment["DATABASE_URL"])
	if err != nil {
		return err
	}
	if isTemporary {
		defer func() { err = errors.Join(err, dropDatabase(environment["DATABASE_URL"], databaseName)) }()
	}
	environment["QUEUE_NAMESPACE"] = databaseName

	fakes, err := startFakes(databaseName, isTemporary)
	if err != nil {
		return err
	}
	defer fakes.close()
	fakes.addSettings(environment)
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}

	clock := devclock.New()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	application, err := app.New(ctx, settings, app.Options{Clock: clock, Logger: logger, CORSOrigins: []string{"*"}})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	if err := application.CheckDependencies(); err != nil {
		return err
	}
	if isTemporary {
		defer func() { err = errors.Join(err, workertest.DeleteQueues(settings.Queue)) }()
	}
	if _, err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}
	if err := clock.LoadOffset(application.DB); err != nil {
		return err
	}

	controller := &control.Controller{
		App: application, Clock: clock, Bank: fakebank.New(application.Payments),
		Mail: fakes.mail, Push: fakes.push, Processor: fakes.processor,
	}
	if !isTemporary {
		if err := seedIfEmpty(ctx, controller); err != nil {
			return err
		}
	}
	return serveUntilStopped(ctx, controller, environment["CONTROL_ADDRESS"], isTemporary)
}

func serveUntilStopped(ctx context.Context, controller *control.Controller, controlAddress string, isTemporary bool) error {
	apiListener, err := controller.App.Listen()
	if err != nil {
		return err
	}
	controlListener, err := net.Listen("tcp", controlAddress)
	if err != nil {
		return fmt.Errorf("cannot listen (%w): stop the other program or change CONTROL_ADDRESS", err)
	}
	controller.Processor.SetWebhookURL(buildWebhookURL(apiListener))
	controller.Processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryDelayed, Delay: confirmationDelay})
	controller.App.Worker.RegisterPeriodicTask("answer payouts", payoutInterval, controller.Bank.ProcessPayouts)

	printAddresses(apiListener, controlListener)
	if !isTemporary {
		if err := printLogins(controller.App.Config); err != nil {
			return err
		}
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return controller.App.Serve(ctx, apiListener) })
	group.Go(func() error { return controller.Serve(ctx, controlListener) })
	return group.Wait()
}

func buildLoopbackURL(listener net.Listener) string {
	return fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
}

func buildWebhookURL(apiListener net.Listener) string {
	return buildLoopbackURL(apiListener) + "/webhooks/card-processor"
}
