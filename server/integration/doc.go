// Package integration tests the server through its HTTP API, on real PostgreSQL and Redis.
package integration
