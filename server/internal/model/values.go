package model

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	timestampLayout = "2006-01-02T15:04:05.000Z"
	minimumYear     = 1900
	maximumYear     = 9999
)

// CurrencyPattern matches the form of an ISO 4217 code.
var CurrencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)

var errYearOutOfRange = errors.New("year must be between 1900 and 9999")

// Timestamp is an instant with millisecond precision. It marshals as UTC with exactly three
// decimals, so that string order is time order.
type Timestamp struct{ time.Time }

// NewTimestamp truncates instant to milliseconds.
func NewTimestamp(instant time.Time) Timestamp {
	return Timestamp{instant.UTC().Truncate(time.Millisecond)}
}

// MarshalJSON implements json.Marshaler.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return []byte(`"` + t.String() + `"`), nil
}

func (t Timestamp) String() string { return t.UTC().Format(timestampLayout) }

// UnmarshalJSON accepts RFC 3339 with any offset and precision.
func (t *Timestamp) UnmarshalJSON(data []byte) error {
	if err := t.Time.UnmarshalJSON(data); err != nil {
		return err
	}
	*t = NewTimestamp(t.Time)
	return checkYear(t.Time)
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	instant, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into Timestamp", source)
	}
	*t = NewTimestamp(instant)
	return nil
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) { return t.Time, nil }

// Date is a calendar date as YYYY-MM-DD, with no time zone.
type Date string

// UnmarshalText accepts only a date that exists.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.DateOnly, string(text))
	if err != nil {
		return err
	}
	*d = Date(text)
	return checkYear(parsed)
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

// UUIDs is a PostgreSQL uuid[]. As a query argument it is one parameter: `id = ANY(?)`.
type UUIDs []uuid.UUID

// Scan implements sql.Scanner.
func (ids *UUIDs) Scan(source any) error {
	literal, isString := source.(string)
	if !isString {
		return fmt.Errorf("cannot scan %T into UUIDs", source)
	}
	*ids = UUIDs{}
	for element := range strings.FieldsSeq(strings.ReplaceAll(strings.Trim(literal, "{}"), ",", " ")) {
		id, err := uuid.Parse(element)
		if err != nil {
			return err
		}
		*ids = append(*ids, id)
	}
	return nil
}

// Value implements driver.Valuer.
func (ids UUIDs) Value() (driver.Value, error) { return ids.String(), nil }

// String returns the array literal.
func (ids UUIDs) String() string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}

func checkYear(instant time.Time) error {
	if instant.Year() < minimumYear || instant.Year() > maximumYear {
		return errYearOutOfRange
	}
	return nil
}
