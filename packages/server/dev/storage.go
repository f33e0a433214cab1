package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"covey.app/server/internal/config"
	"covey.app/server/internal/database"
)

// prepareStorage creates and migrates the database. With shouldReset it starts from empty storage.
func prepareStorage(ctx context.Context, storage config.Storage, shouldReset bool) error {
	// go-redis would log each failed dial beside the error that is returned here.
	logging.Disable()
	redisClient, err := database.OpenRedis(ctx, storage.RedisURL)
	if err != nil {
		return fmt.Errorf("start Redis or set REDIS_URL: %w", err)
	}
	defer redisClient.Close()
	if shouldReset {
		if err := deleteRedisKeys(ctx, redisClient, storage.RedisPrefix); err != nil {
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
		// pgx reports one line per address that it tried.
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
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

func deleteRedisKeys(ctx context.Context, client *redis.Client, prefix string) error {
	for _, pattern := range []string{prefix + ":*", "asynq:{" + prefix + "}:*"} {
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
