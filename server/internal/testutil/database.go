// Package testutil runs the API on a real PostgreSQL database for tests.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"runtime/debug"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"

	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

// A database is named brackish_test_<runID>_<number>. Its run holds an advisory lock on runID,
// which PostgreSQL releases when the process ends, so an obtainable lock marks an unused database.
const selectUnusedDatabasesSQL = `
	SELECT datname FROM pg_database, substring(datname FROM '^brackish_test_([a-z2-7]{26})_\d+$') AS run_id
	WHERE pg_try_advisory_lock(hashtextextended(run_id, 0))`

// The heap is small, so the default of 100 would start a collection every few requests.
const garbageCollectionPercent = 400

var (
	runID         = strings.ToLower(rand.Text())
	databaseCount atomic.Int64
)

// RunWithDatabase is the TestMain of a package that calls NewServer. It drops the databases of
// this run, and those that a killed run has left.
func RunWithDatabase(m *testing.M) {
	debug.SetGCPercent(garbageCollectionPercent)
	ctx := context.Background()
	connection, err := connectAsAdmin(ctx)
	if err != nil {
		log.Fatalf("tests need PostgreSQL at DATABASE_URL: %v", err)
	}
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended($1, 0))", runID); err != nil {
		log.Fatalf("lock runID %s: %v", runID, err)
	}
	exitCode := m.Run()
	closeIdleInstances()
	// This connection obtains its own lock again, so its databases count as unused.
	if err := dropUnusedDatabases(ctx, connection); err != nil {
		log.Fatalf("drop test databases: %v", err)
	}
	os.Exit(exitCode)
}

// ExecuteAsAdmin runs statement on a connection outside every test's database.
func ExecuteAsAdmin(statement string) error {
	ctx := context.Background()
	connection, err := connectAsAdmin(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func dropUnusedDatabases(ctx context.Context, connection *pgx.Conn) error {
	rows, _ := connection.Query(ctx, selectUnusedDatabasesSQL) // CollectRows returns the error.
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	for _, name := range names {
		_, dropErr := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
		err = errors.Join(err, dropErr)
	}
	return err
}

// createDatabase returns the URL of a new, migrated database.
func createDatabase() (string, error) {
	name := fmt.Sprintf("brackish_test_%s_%d", runID, databaseCount.Add(1))
	for _, statement := range []string{"CREATE DATABASE " + name, "ALTER DATABASE " + name + " SET synchronous_commit = off"} {
		if err := ExecuteAsAdmin(statement); err != nil {
			return "", err
		}
	}
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return "", err
	}
	database, err := store.Open(databaseURL, domain.SystemClock{})
	if err != nil {
		return "", err
	}
	return databaseURL, errors.Join(database.Migrate(context.Background()), database.Close())
}

func connectAsAdmin(ctx context.Context) (*pgx.Conn, error) {
	adminURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	return pgx.Connect(ctx, adminURL)
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
