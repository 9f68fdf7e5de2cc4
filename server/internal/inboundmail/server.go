// Package inboundmail receives emailed invoices over SMTP. It routes by envelope recipient, follows no
// link and relays nothing.
package inboundmail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/emersion/go-smtp"
	"golang.org/x/net/netutil"
	"gorm.io/gorm"

	"billwren/internal/invoice"
)

// MaxMessageBytes is the size limit of an encoded message. A 10 MiB file takes 14.4 MB.
const MaxMessageBytes = 25 << 20

const (
	// maxConnectionCount bounds memory, since each connection can hold a whole message.
	maxConnectionCount = 20
	maxRecipientCount  = 10
	readTimeout        = 3 * time.Minute
	writeTimeout       = time.Minute
	shutdownTimeout    = 5 * time.Second
)

// Server accepts mail for the businesses' inbound addresses.
type Server struct {
	DB       *gorm.DB
	Invoices *invoice.Service
	Logger   *slog.Logger
	// Domain is the host name in the greeting.
	Domain string
	// HourlyFileLimit is the count of files in an hour from which a business's mail is deferred.
	HourlyFileLimit int
	// TLSConfig enables STARTTLS when it is not nil.
	TLSConfig *tls.Config
}

// Serve accepts connections on listener until ctx ends, and closes it. A message that is interrupted has
// not been acknowledged, so its sender delivers it again.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s}, nil
	}))
	smtpServer.Domain = s.Domain
	smtpServer.TLSConfig = s.TLSConfig
	smtpServer.MaxMessageBytes = MaxMessageBytes
	smtpServer.MaxRecipients = maxRecipientCount
	// An HTML body or a whole base64 file on one line exceeds the standard's limit, but senders do both.
	smtpServer.MaxLineLength = MaxMessageBytes
	smtpServer.ReadTimeout = readTimeout
	smtpServer.WriteTimeout = writeTimeout
	smtpServer.ErrorLog = slog.NewLogLogger(s.Logger.Handler(), slog.LevelWarn)

	limitedListener := netutil.LimitListener(listener, maxConnectionCount)
	stopWatching := context.AfterFunc(ctx, func() { _ = limitedListener.Close() })
	defer stopWatching()
	if err := smtpServer.Serve(limitedListener); ctx.Err() == nil {
		return fmt.Errorf("serve SMTP at address=%s: %w", listener.Addr(), err)
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if errors.Is(smtpServer.Shutdown(shutdownContext), context.DeadlineExceeded) {
		s.Logger.Warn("SMTP sessions were still open at shutdown", "timeout", shutdownTimeout)
	}
	return nil
}
