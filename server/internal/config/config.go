// Package config reads and checks the environment variables of the API and the worker.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"
)

const minJWTSecretBytes = 32

// The values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

// API is the configuration of cmd/api.
type API struct {
	DatabaseURL            string   `env:"DATABASE_URL"`
	HTTPAddr               string   `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret              string   `env:"JWT_SECRET"`
	CORSOrigins            []string `env:"CORS_ORIGINS"`
	TrustedProxyCIDRs      []string `env:"TRUSTED_PROXY_CIDRS"`
	CodeRequestsPerAddress int      `env:"CODE_REQUESTS_PER_ADDRESS" envDefault:"5"`
	SignInRequestsPerIP    int      `env:"SIGN_IN_REQUESTS_PER_IP" envDefault:"60"`
	SMTP                   SMTP
	S3                     S3
}

// Worker is the configuration of cmd/worker.
type Worker struct {
	DatabaseURL string `env:"DATABASE_URL"`
	RedisURL    string `env:"REDIS_URL"`
	QueueName   string `env:"JOB_QUEUE" envDefault:"awning"`
	S3          S3
}

// SMTP names the server that delivers sign-in codes.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	From     string `env:"SMTP_FROM"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
}

// S3 names the bucket that holds photos.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// LoadAPI reads KEY=value pairs. Its error names every missing or invalid variable.
func LoadAPI(environment []string) (API, error) {
	api, err := parseEnvironment[API](environment)
	return api, errors.Join(
		err,
		checkDatabaseURL(api.DatabaseURL),
		checkVariable("JWT_SECRET", len(api.JWTSecret) >= minJWTSecretBytes, "at least 32 bytes"),
		checkVariable("TRUSTED_PROXY_CIDRS", !slices.ContainsFunc(api.TrustedProxyCIDRs, isInvalidCIDR), "comma-separated CIDRs"),
		checkVariable("CODE_REQUESTS_PER_ADDRESS", api.CodeRequestsPerAddress > 0, "a positive integer"),
		checkVariable("SIGN_IN_REQUESTS_PER_IP", api.SignInRequestsPerIP > 0, "a positive integer"),
		checkSMTP(api.SMTP),
		checkS3(api.S3),
	)
}

// LoadWorker reads KEY=value pairs. Its error names every missing or invalid variable.
func LoadWorker(environment []string) (Worker, error) {
	worker, err := parseEnvironment[Worker](environment)
	_, redisErr := asynq.ParseRedisURI(worker.RedisURL)
	return worker, errors.Join(
		err,
		checkDatabaseURL(worker.DatabaseURL),
		checkVariable("REDIS_URL", redisErr == nil, "a redis:// or rediss:// URL"),
		checkS3(worker.S3),
	)
}

func parseEnvironment[T any](environment []string) (T, error) {
	var parsed T
	err := env.ParseWithOptions(&parsed, env.Options{Environment: env.ToMap(environment)})
	return parsed, err
}

func checkDatabaseURL(databaseURL string) error {
	_, err := pgxpool.ParseConfig(databaseURL)
	return checkVariable("DATABASE_URL", databaseURL != "" && err == nil, "a PostgreSQL URL")
}

func checkSMTP(smtp SMTP) error {
	_, fromErr := mail.ParseAddress(smtp.From)
	tlsModes := []string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}
	return errors.Join(
		checkVariable("SMTP_HOST", smtp.Host != "", "a host name"),
		checkVariable("SMTP_PORT", smtp.Port >= 1 && smtp.Port <= 65535, "a port from 1 to 65535"),
		checkVariable("SMTP_FROM", fromErr == nil, "an e-mail address"),
		checkVariable("SMTP_TLS", slices.Contains(tlsModes, smtp.TLS), "one of "+strings.Join(tlsModes, ", ")),
	)
}

func checkS3(s3 S3) error {
	endpoint, err := url.Parse(s3.Endpoint)
	isHTTPURL := err == nil && endpoint.Host != "" && (endpoint.Scheme == "http" || endpoint.Scheme == "https")
	return errors.Join(
		checkVariable("S3_ENDPOINT", isHTTPURL, "an http:// or https:// URL"),
		checkVariable("S3_BUCKET", s3.Bucket != "", "a bucket name"),
		checkVariable("S3_ACCESS_KEY_ID", s3.AccessKeyID != "", "an access key id"),
		checkVariable("S3_SECRET_ACCESS_KEY", s3.SecretAccessKey != "", "a secret access key"),
	)
}

// checkVariable leaves the value out of its error, because several variables hold secrets.
func checkVariable(name string, isValid bool, requirement string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s must be set to %s", name, requirement)
}

func isInvalidCIDR(cidr string) bool {
	_, err := netip.ParsePrefix(cidr)
	return err != nil
}
