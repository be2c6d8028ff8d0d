// Package contract holds the types and the handler interface that `npm run generate` derives from
// openapi.yaml, and the two time formats of the API.
package contract

import (
	"bytes"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const cursorLayout = "2006-01-02T15:04:05.000000Z"

// Instant is a record timestamp. Phones compare timestamps as text, so it is always written in
// UTC with exactly three fraction digits.
type Instant time.Time

// Time converts the instant to a time.Time.
func (instant Instant) Time() time.Time {
	return time.Time(instant)
}

// AppendText implements encoding.TextAppender. It adds the milliseconds itself, because the time
// package formats RFC3339 several times faster than any other layout.
func (instant Instant) AppendText(text []byte) ([]byte, error) {
	utc := instant.Time().UTC()
	text = bytes.TrimSuffix(utc.AppendFormat(text, time.RFC3339), []byte("Z"))
	milliseconds := utc.Nanosecond() / int(time.Millisecond)
	return append(text, '.', formatDigit(milliseconds/100), formatDigit(milliseconds/10), formatDigit(milliseconds), 'Z'), nil
}

func formatDigit(number int) byte {
	return '0' + byte(number%10)
}

// MarshalText implements encoding.TextMarshaler.
func (instant Instant) MarshalText() ([]byte, error) {
	return instant.AppendText(nil)
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (instant *Instant) UnmarshalText(text []byte) error {
	var parsed time.Time
	if err := parsed.UnmarshalText(text); err != nil {
		return err
	}
	parsed = parsed.UTC()
	if year := parsed.Year(); year < 1 || year > 9999 {
		return fmt.Errorf("year %d is outside 1 to 9999", year)
	}
	*instant = Instant(parsed.Truncate(time.Millisecond))
	return nil
}

// TimestamptzValue implements pgtype.TimestamptzValuer.
func (instant Instant) TimestamptzValue() (pgtype.Timestamptz, error) {
	return pgtype.Timestamptz{Time: instant.Time(), Valid: true}, nil
}

// ScanTimestamptz implements pgtype.TimestamptzScanner.
func (instant *Instant) ScanTimestamptz(value pgtype.Timestamptz) error {
	*instant = Instant(value.Time)
	return nil
}

// FormatCursor returns the pull cursor for a synced_at value.
func FormatCursor(syncedAt time.Time) Cursor {
	return syncedAt.UTC().Format(cursorLayout)
}

// ParseCursor is the inverse of FormatCursor.
func ParseCursor(cursor Cursor) (time.Time, error) {
	return time.Parse(time.RFC3339, cursor)
}
