// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretByteCount = 32

// Config holds every setting of the server.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddr       string   `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	SMTP           SMTP     `envPrefix:"SMTP_"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	TLS      string `env:"TLS" envDefault:"starttls"`
}

// Parse builds a Config from "NAME=value" pairs. Its error names the missing or invalid variable.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	// The library reports a parse error under the struct field's name. Port is the only number.
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		return Config{}, fmt.Errorf("SMTP_PORT is not a number: %w", parseErr.Err)
	}
	if err != nil {
		return Config{}, err
	}
	for _, list := range [][]string{config.TrustedProxies, config.CORSOrigins} {
		for index, entry := range list {
			list[index] = strings.TrimSpace(entry)
		}
	}
	if len(config.JWTSecret) < minSecretByteCount {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minSecretByteCount)
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, config.SMTP.TLS) {
		return Config{}, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", config.SMTP.TLS)
	}
	if _, err := mail.ParseAddress(config.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("SMTP_FROM %q is not an e-mail address: %w", config.SMTP.From, err)
	}
	return config, nil
}
