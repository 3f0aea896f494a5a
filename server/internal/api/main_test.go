package api_test

import (
	"testing"

	"brackish/server/internal/testutil"
)

func TestMain(m *testing.M) {
	testutil.RunWithDatabase(m)
}
