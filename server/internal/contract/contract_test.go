package contract_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/contract"
)

func TestInstantIsWrittenInUTCWithThreeFractionDigits(t *testing.T) {
	for input, expected := range map[string]string{
		"2027-06-12T19:30:00-07:00":   "2027-06-13T02:30:00.000Z",
		"2027-06-12T19:30:00.007Z":    "2027-06-12T19:30:00.007Z",
		"2027-06-12T19:30:00.12Z":     "2027-06-12T19:30:00.120Z",
		"0001-01-01T00:00:00.987654Z": "0001-01-01T00:00:00.987Z",
	} {
		parsed, err := time.Parse(time.RFC3339, input)
		require.NoError(t, err)

		text, err := contract.Instant(parsed).MarshalText()

		require.NoError(t, err)
		assert.Equal(t, expected, string(text))
	}
}
