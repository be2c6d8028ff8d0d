package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/config"
)

func newEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/awning", "JWT_SECRET=0123456789abcdef0123456789abcdef", "REDIS_URL=redis://localhost",
		"SMTP_HOST=localhost", "SMTP_FROM=Awning <sign-in@awning.test>",
		"S3_ENDPOINT=http://localhost:9000", "S3_BUCKET=photos", "S3_ACCESS_KEY_ID=id", "S3_SECRET_ACCESS_KEY=secret",
	}, overrides...)
}

func TestLoadAPIHasSafeDefaults(t *testing.T) {
	settings, err := config.LoadAPI(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.TrustedProxyCIDRs)
}

func TestLoadAPINamesEveryMissingVariable(t *testing.T) {
	_, err := config.LoadAPI([]string{"HOME=/"})

	for _, name := range []string{
		"DATABASE_URL", "JWT_SECRET", "SMTP_HOST", "SMTP_FROM", "S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadAPINamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET": "short", "SMTP_PORT": "smtp", "SMTP_TLS": "yes", "SMTP_FROM": "Awning", "S3_ENDPOINT": "localhost:9000",
		"TRUSTED_PROXY_CIDRS": "10.0.0.0/8,10.0.0.1", "SIGN_IN_REQUESTS_PER_IP": "0",
	} {
		_, err := config.LoadAPI(newEnvironment(name + "=" + value))

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadAPIKeepsPasswordOutOfError(t *testing.T) {
	_, err := config.LoadAPI(newEnvironment("DATABASE_URL=postgres://ana:password@localhost:port/awning"))

	assert.EqualError(t, err, "DATABASE_URL must be set to a PostgreSQL URL")
}

func TestLoadAPIDoesNotNeedRedis(t *testing.T) {
	_, err := config.LoadAPI(newEnvironment("REDIS_URL="))

	assert.NoError(t, err)
}

func TestLoadWorkerNeedsRedisButNoSecretOrSMTP(t *testing.T) {
	_, err := config.LoadWorker(newEnvironment("REDIS_URL=", "JWT_SECRET=", "SMTP_HOST="))

	assert.EqualError(t, err, "REDIS_URL must be set to a redis:// or rediss:// URL")
}
