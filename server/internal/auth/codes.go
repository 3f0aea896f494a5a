package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"math/big"
)

const (
	digits = "0123456789"
	// inviteAlphabet omits the look-alike characters 0, O, 1, I and L.
	inviteAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

// GenerateMailCode returns six random digits.
func GenerateMailCode() string {
	return generateRandomText(digits, 6)
}

// GenerateInviteCode returns eight random upper-case characters.
func GenerateInviteCode() string {
	return generateRandomText(inviteAlphabet, 8)
}

func generateRandomText(alphabet string, length int) string {
	text := make([]byte, length)
	for position := range text {
		index, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet)))) // rand.Reader never fails.
		text[position] = alphabet[index.Int64()]
	}
	return string(text)
}

// HashMailCode returns a keyed hash, since an unkeyed hash of six digits is reversed at once.
func (t *Tokens) HashMailCode(email, code string) []byte {
	mac := hmac.New(sha256.New, t.secret)
	mac.Write([]byte("mail code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}
