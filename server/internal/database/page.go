package database

import (
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apperror"
)

// PageSize is the number of rows in a full page.
const PageSize = 30

// PageOrder names the columns that sort a paged list, newest first unless Ascending is set.
// The names become SQL, so they must be constants.
type PageOrder struct {
	TimeColumn string
	IDColumn   string
	Ascending  bool
}

// PageKey holds one row's values of the PageOrder columns.
type PageKey struct {
	Time time.Time
	ID   uuid.UUID
}

// Page is a part of a list. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// FindPage sorts query by order and returns the rows that follow cursor, or the first page if
// cursor is nil or empty.
func FindPage[Row any](query *gorm.DB, order PageOrder, cursor *string, getKey func(Row) PageKey) (Page[Row], error) {
	comparison, direction := "<", "DESC"
	if order.Ascending {
		comparison, direction = ">", "ASC"
	}
	if cursor != nil && *cursor != "" {
		key, err := decodeCursor(*cursor)
		if err != nil {
			return Page[Row]{}, apperror.NewInvalidField("cursor", "must be the nextCursor of a previous page")
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", order.TimeColumn, order.IDColumn, comparison), key.Time, key.ID)
	}

	var rows []Row
	orderBy := fmt.Sprintf("%s %s, %s %s", order.TimeColumn, direction, order.IDColumn, direction)
	if err := query.Order(orderBy).Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("find page ordered by %s: %w", orderBy, err)
	}
	if len(rows) <= PageSize {
		return Page[Row]{Rows: rows}, nil
	}
	return Page[Row]{Rows: rows[:PageSize], NextCursor: new(encodeCursor(getKey(rows[PageSize-1])))}, nil
}

func encodeCursor(key PageKey) string {
	return base64.RawURLEncoding.EncodeToString([]byte(key.Time.UTC().Format(time.RFC3339Nano) + " " + key.ID.String()))
}

func decodeCursor(cursor string) (PageKey, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return PageKey{}, err
	}
	timeText, idText, _ := strings.Cut(string(decoded), " ")
	keyTime, err := time.Parse(time.RFC3339Nano, timeText)
	if err != nil {
		return PageKey{}, err
	}
	id, err := uuid.Parse(idText)
	return PageKey{Time: keyTime, ID: id}, err
}
