package store

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/model"
)

// maxPageSize bounds the memory of a pull, in bytes. It exceeds the size of any one record.
const maxPageSize = 4 << 20

// envelopeSize is enough for all of a response except its records, in bytes.
const envelopeSize = 512

// One statement reads the commit and the page from one snapshot. It returns one row per section,
// one row with a NULL section for an empty page, and no row for an unknown cursor.
var selectPageSQL = fmt.Sprintf(`
	WITH latest_commit AS (
		SELECT change_number, token FROM sync_commits
		WHERE user_id = @userID AND (@isFirstPull OR EXISTS (
			SELECT FROM sync_commits WHERE user_id = @userID AND change_number = @commitNumber AND token = @commitToken
		))
		ORDER BY change_number DESC LIMIT 1
	), page AS (
		SELECT CASE WHEN is_deleted THEN '%s' ELSE entity END AS section, change_number, payload,
			sum(octet_length(payload)) OVER (ORDER BY change_number ROWS UNBOUNDED PRECEDING) AS size
		FROM sync_changes WHERE user_id = @userID AND change_number > @changeNumber
		ORDER BY change_number LIMIT %d
	)
	SELECT latest_commit.change_number, token, section, last_number, payloads
	FROM latest_commit LEFT JOIN (
		SELECT section, max(change_number) AS last_number, string_agg(payload, ',') AS payloads
		FROM page WHERE size <= %d GROUP BY section
	) AS sections ON true`, deletionsSection, MaxChangeCount, maxPageSize)

// Page is the result of a pull.
type Page struct {
	sections []section
	cursor   cursor
}

// section is one array of the Changes schema, as stored payloads separated by commas.
type section struct {
	name     string
	payloads string
}

// Pull reads the changes after the cursor since, or from the start if since is empty.
func Pull(ctx context.Context, db *gorm.DB, userID uuid.UUID, since string) (Page, error) {
	previous, err := parseCursor(since)
	if err != nil {
		return Page{}, err
	}
	rows, err := db.WithContext(ctx).Raw(selectPageSQL, map[string]any{
		"userID": userID, "isFirstPull": since == "", "changeNumber": previous.changeNumber,
		"commitNumber": previous.commitNumber, "commitToken": previous.commitToken,
	}).Rows()
	if err != nil {
		return Page{}, err
	}
	defer func() { _ = rows.Close() }()

	page := Page{cursor: cursor{changeNumber: previous.changeNumber}}
	for rows.Next() {
		var name, payloads sql.NullString
		var lastNumber sql.NullInt64
		if err := rows.Scan(&page.cursor.commitNumber, &page.cursor.commitToken, &name, &lastNumber, &payloads); err != nil {
			return Page{}, err
		}
		if name.Valid {
			page.sections = append(page.sections, section{name: name.String, payloads: payloads.String})
			page.cursor.changeNumber = max(page.cursor.changeNumber, lastNumber.Int64)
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

// EncodeJSON returns the PullResponse schema. It concatenates the stored payloads, so no record
// is decoded.
func (p Page) EncodeJSON(now time.Time) []byte {
	size := envelopeSize
	for _, section := range p.sections {
		size += len(section.payloads)
	}
	body := append(make([]byte, 0, size), `{"changes":{`...)
	for index, section := range p.sections {
		if index > 0 {
			body = append(body, ',')
		}
		body = fmt.Appendf(body, "%q:[", section.name)
		body = append(append(body, section.payloads...), ']')
	}
	hasMore := p.cursor.changeNumber < p.cursor.commitNumber
	return fmt.Appendf(body, `},"cursor":%q,"hasMore":%t,"serverTime":%q}`, p.cursor, hasMore, model.NewTimestamp(now))
}
