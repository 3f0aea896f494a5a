package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/mail"
)

func TestRenderGivesTheCodeInEveryLanguage(t *testing.T) {
	for _, purpose := range []domain.CodePurpose{domain.PurposeVerification, domain.PurposePasswordReset} {
		for _, language := range []domain.Language{domain.English, domain.Vietnamese, domain.Indonesian} {
			actual, err := mail.Render(domain.Mail{Template: string(purpose), Language: language, Data: map[string]any{"code": "012345", "minutes": "15"}})

			require.NoError(t, err)
			assert.Contains(t, actual.Body, "012345")
		}
	}
}

func TestRenderKeepsTheSubjectOnOneLine(t *testing.T) {
	data := map[string]any{"code": "A\r\nBcc: b@example.com\n---\n", "minutes": "15"}

	actual, err := mail.Render(domain.Mail{Template: string(domain.PurposeVerification), Language: domain.English, Data: data})

	require.NoError(t, err)
	assert.Equal(t, "A Bcc: b@example.com --- is your Brackish verification code", actual.Subject)
}
