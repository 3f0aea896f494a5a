package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://127.0.0.1/brackish",
	"JWT_SECRET=" + strings.Repeat("s", 32),
	"SMTP_HOST=mail.example.com",
	"SMTP_FROM=Brackish <brackish@example.com>",
}

func TestParseDefaultsToSTARTTLSAndTrustsNobody(t *testing.T) {
	actual, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, "starttls", actual.SMTP.TLS)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.CORSOrigins)
}

func TestParseNamesMissingVariable(t *testing.T) {
	for index, variable := range requiredVariables {
		_, err := config.Parse(slices.Delete(slices.Clone(requiredVariables), index, index+1))

		assert.ErrorContains(t, err, strings.Split(variable, "=")[0])
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{"JWT_SECRET": "short", "SMTP_TLS": "yes", "SMTP_FROM": "Brackish", "SMTP_PORT": "smtp"} {
		_, err := config.Parse(append(slices.Clone(requiredVariables), name+"="+value))

		assert.ErrorContains(t, err, name)
	}
}

func TestParseTrimsListEntries(t *testing.T) {
	actual, err := config.Parse(append(slices.Clone(requiredVariables), "TRUSTED_PROXIES=10.0.0.1, 10.0.0.2"))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.1", "10.0.0.2"}, actual.TrustedProxies)
}
