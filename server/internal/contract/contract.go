// Package contract holds the types and the handler interface that `npm run generate` derives from
// openapi.yaml, and the two time formats of the API.
package contract

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const (
	instantLayout = "2006-01-02T15:04:05.000Z"
	cursorLayout  = "2006-01-02T15:04:05.000000Z"
)

// Instant is a record timestamp. Phones compare timestamps as text, so it is always written in
// UTC with exactly three fraction digits.
type Instant time.Time

// Time converts the instant to a time.Time.
func (instant Instant) Time() time.Time {
	return time.Time(instant)
}

// MarshalText implements encoding.TextMarshaler.
func (instant Instant) MarshalText() ([]byte, error) {
	return instant.Time().UTC().AppendFormat(make([]byte, 0, len(instantLayout)), instantLayout), nil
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
