package storage_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakestorage"
	"billwren/internal/config"
	"billwren/internal/storage"
)

func openStore(t *testing.T, directory string) *storage.Store {
	t.Helper()
	server, err := fakestorage.StartInDirectory(directory)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	settings, err := env.ParseAsWithOptions[config.Storage](env.Options{Environment: server.GetEnvironment()})
	require.NoError(t, err)
	return storage.NewStore(settings)
}

func TestStoredObjectIsReadBackUnchangedByAnotherServer(t *testing.T) {
	directory, expected := t.TempDir(), []byte("%PDF-1.7\x00\xff")
	require.NoError(t, openStore(t, directory).PutObject(t.Context(), "invoices/1/original", "application/pdf", expected))

	actual, err := openStore(t, directory).GetObject(t.Context(), "invoices/1/original")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadingAnAbsentObjectNamesItsKey(t *testing.T) {
	_, err := openStore(t, t.TempDir()).GetObject(t.Context(), "invoices/absent")

	assert.ErrorContains(t, err, "key=invoices/absent")
}
