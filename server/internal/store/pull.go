package store

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/model"
)

const (
	// maxPageSize ends a page of large records early, in bytes, to bound the memory of a pull.
	maxPageSize     = 4 << 20
	writeBufferSize = 16 << 10
)

// One statement reads the latest commit and the page from one snapshot. The commit is the first
// row, and is absent if the cursor is unknown. With a constant LIMIT, the planner expects an average
// account to fit in one page, and sorts all of a large account's remaining rows for each page.
var selectPageSQL = fmt.Sprintf(`
	SELECT change_number, section, payload FROM ((
		SELECT 0::bigint AS position, change_number, '' AS section, token::text AS payload FROM sync_commits
		WHERE user_id = @userID AND (@isFirstPull OR EXISTS (
			SELECT FROM sync_commits WHERE user_id = @userID AND change_number = @commitNumber AND token = @commitToken
		))
		ORDER BY change_number DESC LIMIT 1
	) UNION ALL (
		SELECT change_number, change_number, CASE WHEN is_deleted THEN '%s' ELSE entity END, payload FROM sync_changes
		WHERE user_id = @userID AND change_number > @changeNumber
		ORDER BY 1 LIMIT (SELECT %d)
	)) AS page ORDER BY position`, deletionsSection, MaxChangeCount)

// Page is the result of a pull.
type Page struct {
	payloadsBySection map[string][]string
	cursor            cursor
}

// Pull reads the changes after the cursor since, or from the start if since is empty.
func Pull(ctx context.Context, db *gorm.DB, userID uuid.UUID, since string) (Page, error) {
	previous, err := parseCursor(since)
	if err != nil {
		return Page{}, err
	}
	rows, err := db.WithContext(ctx).Raw(selectPageSQL, map[string]any{
		"userID": userID.String(), "isFirstPull": since == "", "changeNumber": previous.changeNumber,
		"commitNumber": previous.commitNumber, "commitToken": previous.commitToken,
	}).Rows()
	if err != nil {
		return Page{}, err
	}
	defer func() { _ = rows.Close() }()

	page := Page{payloadsBySection: map[string][]string{}, cursor: cursor{changeNumber: previous.changeNumber}}
	var number int64
	var section, payload string
	for size := 0; size < maxPageSize && rows.Next(); size += len(payload) {
		if err := rows.Scan(&number, &section, &payload); err != nil {
			return Page{}, err
		}
		if section == "" {
			page.cursor.commitNumber, page.cursor.commitToken = number, payload
		} else {
			page.cursor.changeNumber = number
			page.payloadsBySection[section] = append(page.payloadsBySection[section], payload)
		}
	}
	if err := rows.Err(); err != nil {
		return Page{}, err
	}
	if page.cursor.commitNumber == 0 {
		return Page{}, errCursorUnknown
	}
	return page, nil
}

// WriteJSON writes the PullResponse schema. It concatenates the stored payloads, so no record is
// decoded.
func (p Page) WriteJSON(output io.Writer, now time.Time) error {
	// A bufio.Writer keeps its first error for Flush.
	writer := bufio.NewWriterSize(output, writeBufferSize)
	_, _ = writer.WriteString(`{"changes":{`)
	for sectionIndex, section := range slices.Sorted(maps.Keys(p.payloadsBySection)) {
		_, _ = fmt.Fprintf(writer, "%s%q:[", getSeparator(sectionIndex), section)
		for index, payload := range p.payloadsBySection[section] {
			_, _ = writer.WriteString(getSeparator(index))
			_, _ = writer.WriteString(payload)
		}
		_ = writer.WriteByte(']')
	}
	hasMore := p.cursor.changeNumber < p.cursor.commitNumber
	_, _ = fmt.Fprintf(
		writer,
		`},"cursor":%q,"hasMore":%t,"serverTime":%q}`,
		p.cursor,
		hasMore,
		model.NewTimestamp(now),
	)
	return writer.Flush()
}

func getSeparator(index int) string {
	if index == 0 {
		return ""
	}
	return ","
}
