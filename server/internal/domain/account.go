package domain

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
)

// User is an account.
type User struct {
	ID           uuid.UUID
	Email        string
	DisplayName  string
	PasswordHash string
	Language     Language
	VerifiedAt   *time.Time
	CreatedAt    time.Time
}

// CodePurpose is what a mailed code proves the address for. It also names the mail's template.
type CodePurpose string

// The purposes of a mailed code.
const (
	PurposeVerification  CodePurpose = "verification"
	PurposePasswordReset CodePurpose = "password_reset"
)

// Limits of a mailed code.
const (
	MailCodeLifetime        = 15 * time.Minute
	MaxMailCodeFailureCount = 5
)

// MailCode is a one-time code with the hash under which it is stored.
type MailCode struct {
	Purpose CodePurpose
	Digits  string
	Hash    []byte
}

// NormalizeEmail returns the lower-case form of a bare e-mail address.
func NormalizeEmail(email string) (string, error) {
	email = strings.ToLower(email)
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", RejectField("email", FieldInvalid, "email %q is not an e-mail address", email)
	}
	return email, nil
}

// NormalizeCode removes the spaces from a typed code and makes it upper case.
func NormalizeCode(code string) string {
	return strings.ToUpper(strings.Join(strings.Fields(code), ""))
}
