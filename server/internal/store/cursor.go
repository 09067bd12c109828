package store

import (
	"fmt"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

const cursorFormat = "%d.%d.%s"

var errCursorUnknown = apperror.New(api.ErrorCodeCursorUnknown, "since is not in the history of this database; pull from the start")

// cursor is a device's position, with the account's latest commit at the time of its pull. A
// database that contains that commit also contains every change that the device has received.
type cursor struct {
	changeNumber int64
	commitNumber int64
	commitToken  uuid.UUID
}

// parseCursor returns the zero cursor for an empty text.
func parseCursor(text string) (cursor, error) {
	var parsed cursor
	if text == "" {
		return parsed, nil
	}
	var token string
	_, err := fmt.Sscanf(text, cursorFormat, &parsed.changeNumber, &parsed.commitNumber, &token)
	if err != nil || parsed.changeNumber < 1 || parsed.changeNumber > parsed.commitNumber {
		return parsed, errCursorUnknown
	}
	if parsed.commitToken, err = uuid.Parse(token); err != nil {
		return parsed, errCursorUnknown
	}
	return parsed, nil
}

func (c cursor) String() string {
	return fmt.Sprintf(cursorFormat, c.changeNumber, c.commitNumber, c.commitToken)
}
