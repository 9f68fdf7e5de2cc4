package main

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"
)

const (
	defaultsPath  = "../.env.example"
	overridesPath = "../.env"
	// devSessionSecret is constant so that a session survives a restart.
	devSessionSecret = "billwren-development-only-0123456789"
)

// loadEnvironment merges the defaults, the optional .env file and the process environment, in that order.
func loadEnvironment(isTemporary bool) (map[string]string, error) {
	environment, err := godotenv.Read(defaultsPath)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", defaultsPath, err)
	}
	environment["SESSION_SECRET"] = devSessionSecret
	overrides, err := godotenv.Read(overridesPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read %s: %w", overridesPath, err)
	}
	maps.Copy(environment, overrides)
	maps.Copy(environment, env.ToMap(os.Environ()))
	if !isTemporary {
		return environment, nil
	}

	databaseURL, err := url.Parse(environment["DATABASE_URL"])
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a valid URL")
	}
	databaseURL.Path = "/billwren_test_" + strings.ToLower(rand.Text())
	environment["DATABASE_URL"] = databaseURL.String()
	for _, name := range []string{"HTTP_ADDRESS", "CONTROL_ADDRESS", "INBOUND_SMTP_ADDRESS"} {
		environment[name] = "127.0.0.1:0"
	}
	return environment, nil
}
