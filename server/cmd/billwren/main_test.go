package main

import (
	"bytes"
	"net"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/database/databasetest"
)

// configureProcess points the process's environment at a new database and the fakes.
func configureProcess(t *testing.T) *harness.Harness {
	t.Helper()
	h := harness.NewFakes(t)
	for name, value := range h.Environment {
		t.Setenv(name, value)
	}
	return h
}

func executeCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output bytes.Buffer
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func requireCommandOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := executeCommand(t, arguments...)
	require.NoError(t, err)
	return output
}

func requireErrorLines(t *testing.T, arguments ...string) []string {
	t.Helper()
	_, err := executeCommand(t, arguments...)
	require.Error(t, err)
	return describeError(err)
}

// findOutputValue returns the value beside label in a command's two-column output.
func findOutputValue(t *testing.T, output, label string) string {
	t.Helper()
	match := regexp.MustCompile(`(?m)^` + label + ` +(.+)$`).FindStringSubmatch(output)
	require.NotNil(t, match, "label=%q output=%s", label, output)
	return match[1]
}

func createBusinessByCommand(t *testing.T) string {
	t.Helper()
	return requireCommandOutput(t, "businesses", "create", "--name", "Corner Cafe", "--abn", "51 824 753 556", "--owner", "Sam@example.test")
}

// listenAndDisconnect stands in for a server that is down, on a port that the test owns.
func listenAndDisconnect(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return listener.Addr().String()
}

func TestServeGivesOneLineThatNamesTheProblemAndItsSetting(t *testing.T) {
	databaseURL, err := url.Parse(configureProcess(t).Environment["DATABASE_URL"])
	require.NoError(t, err)
	databaseURL.User = url.UserPassword("billwren_absent_user", "hunter2")
	testCases := []struct{ setting, value, expected string }{
		{"SESSION_SECRET", "hunter2", "is weak"},
		{"SMTP_HOST", "", "is not set"},
		{"DATABASE_URL", "postgres://sam:hunter2@" + listenAndDisconnect(t) + "/billwren", "cannot connect to PostgreSQL"},
		{"DATABASE_URL", "postgres://sam:hunter2@host:port/billwren", "not a valid PostgreSQL URL"},
		{"DATABASE_URL", databaseURL.String(), "PostgreSQL refused the login"},
		{"DATABASE_URL", databasetest.CreateEmpty(t), "billwren migrate"},
		{"REDIS_URL", "redis://:hunter2@" + listenAndDisconnect(t), "cannot use Redis"},
		{"HTTP_ADDRESS", listenAndDisconnect(t), "cannot listen"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			t.Setenv(testCase.setting, testCase.value)

			lines := requireErrorLines(t, "serve")

			require.Len(t, lines, 1)
			assert.Contains(t, lines[0], testCase.expected)
			assert.Contains(t, lines[0], testCase.setting)
			assert.NotContains(t, lines[0], "hunter2")
		})
	}
}

func TestServeNamesEachMissingProgram(t *testing.T) {
	configureProcess(t)
	t.Setenv("PATH", t.TempDir())

	lines := requireErrorLines(t, "serve")

	require.Len(t, lines, 2)
	assert.Regexp(t, "Tesseract.*PATH", strings.Join(lines, "\n"))
	assert.Regexp(t, "Poppler.*PATH", strings.Join(lines, "\n"))
}

func TestMigrateNeedsOnlyTheDatabaseAndCanBeRepeated(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateEmpty(t))

	first, second := requireCommandOutput(t, "migrate"), requireCommandOutput(t, "migrate")

	assert.Regexp(t, "applied: [1-9]", first)
	assert.Contains(t, second, "applied: 0")
}

func TestMistypedSubcommandIsAnError(t *testing.T) {
	actual := requireErrorLines(t, "payouts", "exprot")

	assert.Equal(t, []string{`unknown command "exprot" for "billwren payouts"`}, actual)
}
