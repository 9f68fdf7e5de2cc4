package fault

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/devclock"
	"billwren/integration/harness"
	"billwren/internal/app"
	"billwren/internal/config"
)

const (
	// serverName is the argument that makes the test binary a server, and its connections' application_name.
	serverName = "billwren-fault-server"
	// listenerDescriptor is the first of exec.Cmd.ExtraFiles.
	listenerDescriptor = 3
	// taskInterval replaces the minute between debit runs and between polls, so that kills interrupt them.
	taskInterval = 100 * time.Millisecond
)

func TestMain(m *testing.M) {
	if len(os.Args) == 2 && os.Args[1] == serverName {
		fmt.Fprintln(os.Stderr, "server process stopped:", runServer())
		os.Exit(1)
	}
	os.Exit(m.Run())
}

// runServer is `billwren serve` with a clock that each line of standard input sets, since leases last minutes and
// plans months. It stops at the end of that input, so it cannot outlive the test.
func runServer() error {
	clock := devclock.New()
	input := bufio.NewReader(os.Stdin)
	readClockOffset := func() error {
		var offset time.Duration
		_, err := fmt.Fscanln(input, &offset)
		if err == nil {
			clock.SetOffset(offset)
		}
		return err
	}
	if err := readClockOffset(); err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	go func() {
		for readClockOffset() == nil {
		}
		cancel()
	}()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	application, err := app.New(ctx, settings, app.Options{Clock: clock, Logger: logger})
	if err != nil {
		return err
	}
	application.Worker.RegisterPeriodicTask("poll stale charges often", taskInterval, application.Topups.PollStaleCharges)
	application.Worker.RegisterPeriodicTask("run due debits often", taskInterval, func(ctx context.Context) error {
		_, err := application.Payments.RunDueDebits(ctx)
		return err
	})
	listener, err := net.FileListener(os.NewFile(listenerDescriptor, "listener"))
	if err != nil {
		return err
	}
	return application.Serve(ctx, listener)
}

// serverProcess is one replica. The test owns its listening socket, so its port stays reserved between processes,
// and a connection made meanwhile waits for the next one.
type serverProcess struct {
	t            *testing.T
	h            *harness.Harness
	url          string
	listenerFile *os.File
	// temporaryDirectory holds the temporary files, which a killed process cannot delete.
	temporaryDirectory string
	command            *exec.Cmd
	input              io.Writer
}

func newServerProcess(t *testing.T, h *harness.Harness) *serverProcess {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	listenerFile, err := listener.File()
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	p := &serverProcess{t: t, h: h, url: "http://" + listener.Addr().String(), listenerFile: listenerFile, temporaryDirectory: t.TempDir()}
	t.Cleanup(func() {
		if p.command != nil {
			p.killProcess()
		}
		assert.NoError(t, listenerFile.Close())
	})
	return p
}

// startProcess returns once the new process answers.
func (p *serverProcess) startProcess(clockOffset time.Duration) {
	executable, err := os.Executable()
	require.NoError(p.t, err)
	command := exec.Command(executable, serverName)
	command.Stderr, command.ExtraFiles, command.Env = p.h.Logs, []*os.File{p.listenerFile}, p.buildEnvironment()
	p.input, err = command.StdinPipe()
	require.NoError(p.t, err)
	require.NoError(p.t, command.Start())
	p.command = command
	p.setClockOffset(clockOffset)

	response, err := httpClient.Get(p.url + "/health")
	require.NoError(p.t, err)
	require.NoError(p.t, response.Body.Close())
}

func (p *serverProcess) buildEnvironment() []string {
	environment := os.Environ()
	for name, value := range p.h.Environment {
		environment = append(environment, name+"="+value)
	}
	databaseURL, err := url.Parse(p.h.Environment["DATABASE_URL"])
	require.NoError(p.t, err)
	query := databaseURL.Query()
	query.Set("application_name", serverName)
	databaseURL.RawQuery = query.Encode()
	return append(environment, "DATABASE_URL="+databaseURL.String(), "TMPDIR="+p.temporaryDirectory)
}

func (p *serverProcess) setClockOffset(offset time.Duration) {
	_, err := fmt.Fprintln(p.input, offset.Nanoseconds())
	require.NoError(p.t, err)
}

// killProcess sends SIGKILL, and requires that the process was still running.
func (p *serverProcess) killProcess() {
	assert.NoError(p.t, p.command.Process.Kill())
	assert.EqualError(p.t, p.command.Wait(), "signal: killed")
	p.command = nil
}
