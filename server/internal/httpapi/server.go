// Package httpapi serves openapi.yaml with Fiber. Handlers convert between the API's types and the
// services', and hold no business rule.
package httpapi

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"billwren/internal/event"
	"billwren/internal/httpapi/openapi"
)

const (
	// bodyLimit is well above the largest upload: past it a client sees a broken connection, not a 413.
	bodyLimit = 32 << 20
	// transferTimeout lets a 10 MiB upload or a long statement cross a slow mobile connection.
	transferTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	readBufferSize  = 16 << 10
	shutdownTimeout = 20 * time.Second
)

// Options configures the HTTP layer.
type Options struct {
	// TrustedProxies are the addresses whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// CORSOrigins may call the API from a browser. The phone app needs none.
	CORSOrigins []string
}

type handlers struct {
	Services
	hub *event.Hub
}

// Serve answers requests on listener until ctx ends, and then waits for those in progress.
func Serve(ctx context.Context, listener net.Listener, services Services, hub *event.Hub, options Options) error {
	guard, err := newRequestGuard(services.Auth)
	if err != nil {
		return err
	}
	server := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    bodyLimit,
		ReadBufferSize:               readBufferSize,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler:                 writeError,
	})
	server.Use(requestid.New(), newRequestLogger(services.Logger), newPanicRecovery(), setResponseHeaders)
	if len(options.CORSOrigins) > 0 {
		server.Use(cors.New(cors.Config{
			AllowOrigins:  options.CORSOrigins,
			ExposeHeaders: []string{fiber.HeaderContentDisposition, fiber.HeaderRetryAfter},
		}))
	}
	server.Use(guard.checkRequest)
	openapi.RegisterHandlers(server, openapi.NewStrictHandler(&handlers{Services: services, hub: hub}, nil))

	err = server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true, GracefulContext: ctx, ShutdownTimeout: shutdownTimeout})
	if err != nil {
		return fmt.Errorf("serve HTTP on address=%s: %w", listener.Addr(), err)
	}
	return nil
}

// setResponseHeaders keeps financial data out of shared caches, and uploaded files from being sniffed as HTML.
func setResponseHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
