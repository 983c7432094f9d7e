package schedule_test

import (
	"strings"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

const localLayout = "2006-01-02 15:04"

func parseLocal(text string) time.Time {
	instant, err := time.ParseInLocation(localLayout, text, schedule.Berlin)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

func parseDate(text string) schedule.Date {
	return schedule.GetDate(parseLocal(text + " 12:00"))
}

// newRanges takes ranges in the form "06:00-18:00".
func newRanges(texts ...string) *apitypes.OpeningRanges {
	ranges := apitypes.OpeningRanges{}
	for _, text := range texts {
		ranges = append(ranges, strings.Split(text, "-"))
	}
	return &ranges
}

// newBranch returns a branch in NW that has the same ranges on every weekday and none on holidays.
func newBranch(rangeTexts ...string) model.Branch {
	ranges := newRanges(rangeTexts...)
	return model.Branch{
		Town:           model.Town{FederalState: apitypes.FederalStateNW},
		OpeningHours:   apitypes.OpeningHours{Mon: ranges, Tue: ranges, Wed: ranges, Thu: ranges, Fri: ranges, Sat: ranges, Sun: ranges},
		PrepMinutes:    15,
		MaxAdvanceDays: 14,
	}
}

func newFridayNightBranch() model.Branch {
	branch := newBranch()
	branch.OpeningHours.Fri = newRanges("22:00-02:00")
	return branch
}

// newPickup returns the constraints of a pickup at a branch that is open from 06:00 to 18:00.
func newPickup(now string) schedule.Constraints {
	return schedule.Constraints{
		Branch:       newBranch("06:00-18:00"),
		Now:          parseLocal(now),
		Mode:         apitypes.OrderModePickup,
		BookedCounts: schedule.BookedCounts{},
	}
}

func formatSlotTimes(slots []apitypes.Slot) []string {
	var clockTimes []string
	for _, slot := range slots {
		clockTimes = append(clockTimes, slot.DueAt.In(schedule.Berlin).Format("15:04"))
	}
	return clockTimes
}
