// Package fakemail is an SMTP listener on loopback that keeps messages instead of delivering them.
package fakemail

import (
	"fmt"
	"io"
	"net"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

var signInLinkPattern = regexp.MustCompile(`billwren://sign-in\?\S*code=([0-9]{6})`)

// Message is a received email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// FindSignInCode returns the message's sign-in code, or "" when it is another kind of message.
func (m Message) FindSignInCode() string {
	if match := signInLinkPattern.FindStringSubmatch(m.Text); match != nil {
		return match[1]
	}
	return ""
}

// Server is a running listener.
type Server struct {
	smtpServer     *smtp.Server
	listener       net.Listener
	onMessage      func(Message)
	isUnavailable  atomic.Bool
	isRelayRefused atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free port. onMessage, which may be nil, is called for each message.
func Start(onMessage func(Message)) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for fake mail: %w", err)
	}
	server := &Server{listener: listener, onMessage: onMessage}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	// Serve returns when Close closes the listener.
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server, nil
}

// GetEnvironment returns the settings that point the server's mail at this listener.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST": "127.0.0.1",
		"SMTP_PORT": strconv.Itoa(s.listener.Addr().(*net.TCPAddr).Port),
		"SMTP_TLS":  "none",
		"MAIL_FROM": "Billwren <no-reply@billwren.test>",
	}
}

// ListMessages returns the messages sent to an address in any letter case, newest first. It is never nil.
func (s *Server) ListMessages(address string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(s.messages) {
		if strings.EqualFold(message.To, address) {
			matches = append(matches, message)
		}
	}
	return matches
}

// SetAvailable simulates an outage: while false, every message gets a temporary failure.
func (s *Server) SetAvailable(isAvailable bool) {
	s.isUnavailable.Store(!isAvailable)
}

// SetRelayAllowed simulates missing credentials: while false, every recipient gets a permanent failure.
func (s *Server) SetRelayAllowed(isAllowed bool) {
	s.isRelayRefused.Store(!isAllowed)
}

// Close stops the listener.
func (s *Server) Close() {
	_ = s.smtpServer.Close()
	_ = s.listener.Close()
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.isUnavailable.Load() {
		return &smtp.SMTPError{Code: 451, Message: "Simulated outage"}
	}
	return nil
}

// Rcpt refuses the reserved .invalid domain permanently, as a real server refuses an unknown one.
func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if s.server.isRelayRefused.Load() {
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "<" + address + ">: Relay access denied"}
	}
	if strings.HasSuffix(address, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "No such domain"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	if err != nil {
		return err
	}
	for _, recipient := range s.recipients {
		message := Message{To: recipient, Subject: envelope.GetHeader("Subject"), Text: envelope.Text, HTML: envelope.HTML}
		s.server.mutex.Lock()
		s.server.messages = append(s.server.messages, message)
		s.server.mutex.Unlock()
		if s.server.onMessage != nil {
			s.server.onMessage(message)
		}
	}
	return nil
}

func (s *session) Reset() {
	s.recipients = nil
}

func (s *session) Logout() error {
	return nil
}
