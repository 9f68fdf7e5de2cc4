package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"billwren/internal/database"
)

// createDatabaseIfMissing returns the name of databaseURL's database.
func createDatabaseIfMissing(ctx context.Context, databaseURL string) (name string, err error) {
	connection, err := database.ConnectToMaintenanceDatabase(ctx, databaseURL)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", err
	}
	name = connectionConfig.Database
	if name == "" {
		return "", errors.New("DATABASE_URL must name a database, such as postgres:///billwren_dev")
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return "", fmt.Errorf("PostgreSQL did not create database %q (%w): give the user CREATEDB or change DATABASE_URL", name, err)
	}
	return name, nil
}

func dropDatabase(databaseURL, name string) error {
	_, err := database.ExecMaintenanceStatement(context.Background(), databaseURL, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}
