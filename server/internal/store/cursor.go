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
	commitToken  string
}

// parseCursor returns the position before the first change for an empty text.
func parseCursor(text string) (cursor, error) {
	var parsed cursor
	if text == "" {
		return cursor{commitToken: uuid.Nil.String()}, nil
	}
	_, err := fmt.Sscanf(text, cursorFormat, &parsed.changeNumber, &parsed.commitNumber, &parsed.commitToken)
	token, tokenErr := uuid.Parse(parsed.commitToken)
	if err != nil || tokenErr != nil || parsed.changeNumber < 1 || parsed.changeNumber > parsed.commitNumber {
		return cursor{}, errCursorUnknown
	}
	parsed.commitToken = token.String()
	return parsed, nil
}

func (c cursor) String() string {
	return fmt.Sprintf(cursorFormat, c.changeNumber, c.commitNumber, c.commitToken)
}
