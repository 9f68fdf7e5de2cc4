// Package fakestorage serves one S3 bucket on loopback with gofakes3.
package fakestorage

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

const bucketName = "billwren"

// Server is a running S3 server.
type Server struct {
	backend       gofakes3.Backend
	httpServer    *httptest.Server
	isUnavailable atomic.Bool
}

// StartInMemory serves a bucket that is lost on Close.
func StartInMemory() *Server {
	return startServer(s3mem.New())
}

// StartInDirectory serves a bucket that persists in directory, which is created if it is missing.
func StartInDirectory(directory string) (*Server, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open storage directory=%s: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("open storage directory=%s: %w", directory, err)
	}
	return startServer(backend), nil
}

func startServer(backend gofakes3.Backend) *Server {
	server := &Server{backend: backend}
	s3Handler := gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server()
	server.httpServer = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.isUnavailable.Load() {
			// The SDK retries a 503 for seconds, but not a 501.
			writer.WriteHeader(http.StatusNotImplemented)
			return
		}
		s3Handler.ServeHTTP(writer, request)
	}))
	return server
}

// GetEnvironment returns the settings that point the server's storage at this bucket.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"S3_ENDPOINT":          s.httpServer.URL,
		"S3_BUCKET":            bucketName,
		"S3_ACCESS_KEY_ID":     "fake",
		"S3_SECRET_ACCESS_KEY": "fake",
	}
}

// ListKeys returns the key of every object. The bucket exists from the first request.
func (s *Server) ListKeys() ([]string, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, fmt.Errorf("list bucket name=%s: %w", bucketName, err)
	}
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}

// SetAvailable simulates an outage: while false, every request fails.
func (s *Server) SetAvailable(isAvailable bool) {
	s.isUnavailable.Store(!isAvailable)
}

// Close stops the server.
func (s *Server) Close() {
	s.httpServer.Close()
}
