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
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

// templateName is the migrated database that each test's database is copied from.
var templateName = generateDatabaseName()

// RunWithDatabase is the TestMain of a package that calls NewServer or CreateDatabase.
func RunWithDatabase(m *testing.M) {
	exitCode := 1
	err := createTemplate()
	if err == nil {
		exitCode = m.Run()
	}
	if err := errors.Join(err, dropDatabase(templateName)); err != nil {
		log.Fatalf("tests need PostgreSQL at DATABASE_URL: %v", err)
	}
	os.Exit(exitCode)
}

// CreateDatabase returns the URL of a new migrated database, which is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := generateDatabaseName()
	require.NoError(t, ExecuteAsAdmin("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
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
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func createTemplate() error {
	if err := ExecuteAsAdmin("CREATE DATABASE " + templateName); err != nil {
		return err
	}
	templateURL, err := buildDatabaseURL(templateName)
	if err != nil {
		return err
	}
	database, err := store.Open(templateURL, domain.SystemClock{})
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(context.Background()), database.Close())
}

func dropDatabase(name string) error {
	return ExecuteAsAdmin("DROP DATABASE IF EXISTS " + name + " WITH (FORCE)")
}

func generateDatabaseName() string {
	return "brackish_test_" + strings.ToLower(rand.Text())
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
