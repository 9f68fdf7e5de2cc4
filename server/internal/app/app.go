// Package app wires the services together for the production binary, the dev entry and the tests.
package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jonboulle/clockwork"

	"billwren/internal/config"
	"billwren/internal/database"
	"billwren/internal/httpapi"
	"billwren/internal/mail"
	"billwren/internal/storage"
	"billwren/internal/worker"
)

// Options holds what an entry point supplies beside the configuration.
type Options struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	// CORSOrigins may call the API from a browser. "*" allows any.
	CORSOrigins []string
}

// App holds every service.
type App struct {
	httpapi.Services
	Config  config.Config
	Storage *storage.Store
	Mail    *mail.Sender
	Worker  *worker.Worker

	corsOrigins []string
}

// New connects to PostgreSQL and builds the services. It neither migrates nor starts anything.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, options.Clock)
	if err != nil {
		return nil, err
	}
	application := &App{
		Services:    httpapi.Services{DB: db, Clock: options.Clock, Logger: options.Logger},
		Config:      settings,
		Storage:     storage.NewStore(settings.Storage),
		Mail:        mail.NewSender(settings.Mail, options.Logger),
		Worker:      worker.New(db, options.Clock, options.Logger, settings.Queue),
		corsOrigins: options.CORSOrigins,
	}
	if err := application.wireServices(); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	return database.Close(a.DB)
}

// RunDueWork runs every periodic task once and drains the outbox, in the calling goroutine.
func (a *App) RunDueWork(ctx context.Context) error {
	return a.Worker.RunDueWork(ctx)
}
