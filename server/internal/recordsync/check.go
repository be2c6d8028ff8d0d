package recordsync

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"awning/server/internal/contract"
)

// maxPaddingBytes bounds the white space around a text, which its length limit does not count.
const maxPaddingBytes = 256

func checkPresent(field string, isPresent bool) error {
	if !isPresent {
		return fmt.Errorf("%s is required", field)
	}
	return nil
}

func checkID(field string, id uuid.UUID) error {
	return checkPresent(field, id != uuid.Nil)
}

func checkTimestamp(field string, instant contract.Instant) error {
	return checkPresent(field, !instant.Time().IsZero())
}

// checkIdentityFields does not compare timestamps with each other or with the server's clock: a
// record from a phone with a wrong clock could then never be stored.
func checkIdentityFields(id uuid.UUID, createdAt, updatedAt contract.Instant) error {
	return cmp.Or(checkID("id", id), checkTimestamp("createdAt", createdAt), checkTimestamp("updatedAt", updatedAt))
}

func checkInteger(field string, value *int64, minimum, maximum int64) error {
	return cmp.Or(checkPresent(field, value != nil), checkOptionalInteger(field, value, minimum, maximum))
}

func checkOptionalInteger(field string, value *int64, minimum, maximum int64) error {
	if value != nil && (*value < minimum || *value > maximum) {
		return fmt.Errorf("%s must be from %d to %d", field, minimum, maximum)
	}
	return nil
}

func checkName(name string) error {
	const maxNameLength = 60
	return cmp.Or(checkPresent("name", trimText(name) != ""), checkOptionalText("name", &name, maxNameLength))
}

func checkOptionalText(field string, text *string, maxLength int) error {
	if text == nil {
		return nil
	}
	if strings.ContainsRune(*text, 0) {
		return fmt.Errorf("%s must not contain U+0000", field)
	}
	trimmed := trimText(*text)
	if utf8.RuneCountInString(trimmed) > maxLength || len(*text)-len(trimmed) > maxPaddingBytes {
		return fmt.Errorf("%s must have at most %d characters", field, maxLength)
	}
	return nil
}

// trimText matches JavaScript's String.prototype.trim, which removes U+FEFF but not U+0085.
func trimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}

func checkOptionalDate(field string, date *string) error {
	if date == nil {
		return nil
	}
	if parsed, err := time.Parse(time.DateOnly, *date); err != nil || parsed.Year() < 1 {
		return fmt.Errorf("%s must be a date in the form YYYY-MM-DD", field)
	}
	return nil
}

func checkRule(isSatisfied bool, message string) error {
	if !isSatisfied {
		return errors.New(message)
	}
	return nil
}
