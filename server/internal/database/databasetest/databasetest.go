// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/migrations"
)

// MaxConnections is the pool size of a test. It is small because parallel tests share one server.
const MaxConnections = 6

// templateLockID is the advisory lock that serialises template creation across test processes.
const templateLockID = 0x62696c6c

var ensureTemplateOnce = sync.OnceValues(ensureTemplate)

// Open returns a connection to a new migrated database, which is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t), MaxConnections, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// Create returns the URL of a new migrated database, which is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	templateName, err := ensureTemplateOnce()
	require.NoError(t, err)
	return cloneDatabase(t, templateName)
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "billwren_test_" + strings.ToLower(rand.Text())
	require.NoError(t, execMaintenanceStatement("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, execMaintenanceStatement("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// ensureTemplate returns the name of a migrated database to clone. The name holds a hash of the
// migrations, so the template is reused until one changes.
func ensureTemplate() (name string, err error) {
	ctx := context.Background()
	migrationHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name = "billwren_template_" + migrationHash
	connection, err := database.ConnectToMaintenanceDatabase(ctx, getServerURL())
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
}

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := "billwren_test_" + strings.ToLower(rand.Text())
	if err := execMaintenanceStatement("CREATE DATABASE " + temporaryName); err != nil {
		return err
	}
	if err := migrateDatabase(ctx, temporaryName); err != nil {
		return errors.Join(err, execMaintenanceStatement("DROP DATABASE "+temporaryName+" WITH (FORCE)"))
	}
	return execMaintenanceStatement("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func migrateDatabase(ctx context.Context, name string) error {
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, MaxConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	_, err = database.Migrate(ctx, db)
	return errors.Join(err, database.Close(db))
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}

func execMaintenanceStatement(statement string) error {
	_, err := database.ExecMaintenanceStatement(context.Background(), getServerURL(), statement)
	return err
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}
