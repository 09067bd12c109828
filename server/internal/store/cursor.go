package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

const cursorFormat = "%d.%d.%s"

// RetainedChangeCount bounds sync_commits. A device that is further behind pulls from the start.
const RetainedChangeCount = 200_000

var errCursorUnknown = apperror.New(
	api.ErrorCodeCursorUnknown,
	"since is not in the history of this database; pull from the start",
)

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

// DeleteOldCommits removes the commits that are more than RetainedChangeCount changes old.
func DeleteOldCommits(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec(`
		DELETE FROM sync_commits USING users
		WHERE users.change_count > @count AND user_id = users.id AND change_number < users.change_count - @count`,
		map[string]any{"count": RetainedChangeCount},
	).Error
}

func (c cursor) String() string {
	return fmt.Sprintf(cursorFormat, c.changeNumber, c.commitNumber, c.commitToken)
}
