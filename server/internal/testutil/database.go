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
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

// One statement empties every table, so foreign keys are checked only after all rows are gone.
const deleteAllRows = `
	DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', tablename || '_rows', tablename), ', ') || ' SELECT 1'
		FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'goose_db_version');
	END $$`

const listColumns = `
	SELECT string_agg(relname || '.' || attname, ' ' ORDER BY relname, attname)
	FROM pg_class c JOIN pg_attribute ON attrelid = c.oid WHERE relnamespace = current_schema()::regnamespace`

// databases are reused by later tests, since DROP DATABASE waits for a checkpoint.
var databases struct {
	mutex        sync.Mutex
	createdNames []string
	idleNames    []string
}

// RunWithDatabase is the TestMain of a package that calls NewServer. It drops the tests' databases.
func RunWithDatabase(m *testing.M) {
	if err := ExecuteAsAdmin("SELECT 1"); err != nil {
		log.Fatalf("tests need PostgreSQL at DATABASE_URL: %v", err)
	}
	exitCode := m.Run()
	for _, name := range databases.createdNames {
		if err := ExecuteAsAdmin("DROP DATABASE IF EXISTS " + name + " WITH (FORCE)"); err != nil {
			log.Printf("drop database %s: %v", name, err)
			exitCode = 1
		}
	}
	os.Exit(exitCode)
}

// ExecuteAsAdmin runs statement on a connection outside every test's database.
func ExecuteAsAdmin(statement string) error {
	ctx := context.Background()
	adminURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// acquireDatabase returns the URL of an empty, migrated database that only this test uses.
func acquireDatabase(t testing.TB) string {
	t.Helper()
	name, isNew := takeDatabaseName()
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	if isNew {
		require.NoError(t, createDatabase(name, databaseURL))
	}
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	var migratedColumns string
	require.NoError(t, connection.QueryRow(ctx, listColumns).Scan(&migratedColumns))
	t.Cleanup(func() { require.NoError(t, releaseDatabase(name, databaseURL, migratedColumns)) })
	return databaseURL
}

// releaseDatabase empties a database and offers it to later tests, unless its tables were altered.
func releaseDatabase(name, databaseURL, migratedColumns string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	var columns string
	if err := connection.QueryRow(ctx, listColumns).Scan(&columns); err != nil || columns != migratedColumns {
		return err
	}
	if _, err := connection.Exec(ctx, deleteAllRows); err != nil {
		return err
	}
	databases.mutex.Lock()
	defer databases.mutex.Unlock()
	databases.idleNames = append(databases.idleNames, name)
	return nil
}

func takeDatabaseName() (name string, isNew bool) {
	databases.mutex.Lock()
	defer databases.mutex.Unlock()
	if len(databases.idleNames) > 0 {
		name, databases.idleNames = databases.idleNames[0], databases.idleNames[1:]
		return name, false
	}
	name = "brackish_test_" + strings.ToLower(rand.Text())
	databases.createdNames = append(databases.createdNames, name)
	return name, true
}

func createDatabase(name, databaseURL string) error {
	if err := ExecuteAsAdmin("CREATE DATABASE " + name); err != nil {
		return err
	}
	if err := ExecuteAsAdmin("ALTER DATABASE " + name + " SET synchronous_commit = off"); err != nil {
		return err
	}
	database, err := store.Open(databaseURL, domain.SystemClock{})
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(context.Background()), database.Close())
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
