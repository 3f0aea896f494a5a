package auth

import (
	"crypto/rand"
	"sync"

	"golang.org/x/crypto/bcrypt"
)

// MaxPasswordByteCount is bcrypt's input limit.
const MaxPasswordByteCount = 72

// Passwords hashes and compares passwords with bcrypt.
type Passwords struct {
	cost         int
	getDummyHash func() ([]byte, error)
}

// NewPasswords returns a hasher with the given bcrypt cost.
func NewPasswords(cost int) *Passwords {
	return &Passwords{cost: cost, getDummyHash: sync.OnceValues(func() ([]byte, error) {
		return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	})}
}

// Hash returns a salted hash of password, which has at most MaxPasswordByteCount bytes.
func (p *Passwords) Hash(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), p.cost)
	return string(hash), err
}

// Matches reports whether password produced hash. An empty hash stands for an unknown account: it
// matches nothing and takes as long as a real one, so the duration reveals no account.
func (p *Passwords) Matches(hash, password string) bool {
	if hash == "" {
		dummyHash, _ := p.getDummyHash()
		_ = bcrypt.CompareHashAndPassword(dummyHash, []byte(password))
		return false
	}
	// bcrypt's comparison ignores the bytes past its limit.
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= MaxPasswordByteCount
}
