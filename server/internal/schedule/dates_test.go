package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/schedule"
)

func TestGetDateUsesBerlinTime(t *testing.T) {
	instant := time.Date(2027, time.July, 5, 22, 30, 0, 0, time.UTC)

	assert.Equal(t, "2027-07-06", schedule.GetDate(instant).String())
}

func TestResolveLocalTime(t *testing.T) {
	testCases := []struct {
		name      string
		date      string
		timeOfDay time.Duration
		expected  string
	}{
		{"winter time", "2027-01-09", 7*time.Hour + 30*time.Minute, "2027-01-09T06:30:00Z"},
		{"summer time", "2027-07-06", 7*time.Hour + 30*time.Minute, "2027-07-06T05:30:00Z"},
		{"morning of the change to summer time", "2027-03-28", 7 * time.Hour, "2027-03-28T05:00:00Z"},
		{"skipped time becomes 03:00", "2027-03-28", 2*time.Hour + 30*time.Minute, "2027-03-28T01:00:00Z"},
		{"repeated time means the first", "2027-10-31", 2*time.Hour + 30*time.Minute, "2027-10-31T00:30:00Z"},
		{"after the repeated hour", "2027-10-31", 3 * time.Hour, "2027-10-31T02:00:00Z"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := schedule.ResolveLocalTime(parseDate(testCase.date), testCase.timeOfDay)

			assert.Equal(t, testCase.expected, actual.Format(time.RFC3339))
		})
	}
}
