package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/config"
	"covey.app/server/internal/database"
)

// prepareStorage creates and migrates the database. With shouldReset it starts from empty storage.
func prepareStorage(ctx context.Context, storage config.Storage, shouldReset bool) error {
	if shouldReset {
		if err := deleteRedisKeys(ctx, storage); err != nil {
			return err
		}
	}
	if err := createDatabase(ctx, storage.DatabaseURL, shouldReset); err != nil {
		return err
	}
	db, err := database.Open(ctx, storage.DatabaseURL, storage.DatabaseMaxConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func createDatabase(ctx context.Context, databaseURL string, shouldDrop bool) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	admin, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL): %w", err)
	}
	defer admin.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldDrop {
		if _, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", identifier, err)
		}
	}
	var exists bool
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	if _, err := admin.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", identifier, err)
	}
	return nil
}

func deleteRedisKeys(ctx context.Context, storage config.Storage) error {
	client, err := database.OpenRedis(ctx, storage.RedisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	for _, pattern := range []string{storage.RedisPrefix + ":*", "asynq:{" + storage.RedisPrefix + "}:*"} {
		keys, err := client.Keys(ctx, pattern).Result()
		if err == nil && len(keys) > 0 {
			err = client.Del(ctx, keys...).Err()
		}
		if err != nil {
			return fmt.Errorf("delete Redis keys %q: %w", pattern, err)
		}
	}
	return nil
}
