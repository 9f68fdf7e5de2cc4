package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"
)

// routePathKey holds the matched path template in the request's locals.
type routePathKey struct{}

// newRequestLogger writes one line a request. It logs the path template, and never the URL, a header,
// a body or a refusal's message, which can hold a code, a token, a supplier or a bank detail.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		err := c.Next()

		routePath, _ := c.Locals(routePathKey{}).(string)
		attributes := []slog.Attr{
			slog.String("request_id", requestid.FromContext(c)),
			slog.String("method", c.Method()),
			slog.String("route", routePath),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		level, status := slog.LevelInfo, c.Response().StatusCode()
		if err != nil {
			errorStatus, body := convertError(err)
			status = errorStatus
			attributes = append(attributes, slog.String("error_code", body.Code))
		}
		if err != nil && status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", err))
		} else if routePath == "/health" {
			level = slog.LevelDebug
		}
		logger.LogAttrs(c.Context(), level, "request", append(attributes, slog.Int("status", status))...)
		return err
	}
}

// newPanicRecovery turns a panic into an internal error that carries its stack to the request's log line.
func newPanicRecovery() fiber.Handler {
	return recover.New(recover.Config{PanicHandler: func(_ fiber.Ctx, value any) error {
		return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}})
}
