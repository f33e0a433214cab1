// Package testenv gives each test its own PostgreSQL database and Redis prefix.
// TEST_DATABASE_URL and TEST_REDIS_URL name the servers.
package testenv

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

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/database"
	"covey.app/server/migrations"
)

const (
	// MaxConnections is the pool size of one test. With maxOpenDatabases it keeps
	// a test run under PostgreSQL's default limit of 100 connections.
	MaxConnections   = 4
	maxOpenDatabases = 4
	templateLockID   = 0x636f766579
)

var (
	databaseSemaphore = make(chan struct{}, maxOpenDatabases)
	getTemplateName   = sync.OnceValues(createTemplate)
)

// OpenDatabase returns an empty, migrated database that is dropped after the test.
// A parallel test calls t.Parallel first.
func OpenDatabase(t testing.TB, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateDatabase(t), MaxConnections, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateDatabase is OpenDatabase for a caller that needs the URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "tests need a PostgreSQL server at TEST_DATABASE_URL")

	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })
	name := "covey_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeAsAdmin("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, executeAsAdmin("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := formatDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// createTemplate migrates one template per version of the migrations, shared by all test processes.
func createTemplate() (string, error) {
	ctx := context.Background()
	checksum, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "covey_template_" + checksum
	admin, err := pgx.Connect(ctx, getAdminURL())
	if err != nil {
		return "", err
	}
	defer admin.Close(ctx)
	if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
		return "", err
	}
	var exists bool
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	// The rename publishes only a complete template, even if this process is interrupted.
	draftName := name + "_draft"
	if err := executeAsAdmin("DROP DATABASE IF EXISTS "+draftName, "CREATE DATABASE "+draftName); err != nil {
		return "", err
	}
	if err := migrateDatabase(ctx, draftName); err != nil {
		return "", err
	}
	return name, executeAsAdmin("ALTER DATABASE " + draftName + " RENAME TO " + name)
}

func migrateDatabase(ctx context.Context, name string) error {
	databaseURL, err := formatDatabaseURL(name)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, MaxConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(append([]byte(name), content...))
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}

func executeAsAdmin(statements ...string) error {
	ctx := context.Background()
	admin, err := pgx.Connect(ctx, getAdminURL())
	if err != nil {
		return err
	}
	defer admin.Close(ctx)
	for _, statement := range statements {
		if _, err := admin.Exec(ctx, statement); err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
	}
	return nil
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost/postgres")
}

func formatDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getAdminURL())
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
