package ordering

import (
	"time"

	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// overdueDelay is how long after its due time an order that is not ready is flagged to staff.
const overdueDelay = 60 * time.Minute

// timeState is what the clock and the opening hours decide about a due time. Transition guards and
// buildStaffOrder receive it instead of the clock, so each of their time rules is part of queueKey.
type timeState struct {
	isPastOverdueDelay   bool
	hasOpeningRangeEnded bool
}

func getTimeState(branch *model.Branch, dueAt, now time.Time) timeState {
	if now.Before(dueAt) {
		return timeState{}
	}
	// After a change of hours, no range may contain the due time any more.
	openingRange, exists := schedule.FindOpeningRange(*branch, dueAt)
	return timeState{
		isPastOverdueDelay:   dueAt.Before(getOverdueCutoff(now)),
		hasOpeningRangeEnded: !exists || !now.Before(openingRange.End),
	}
}

func getOverdueCutoff(now time.Time) time.Time {
	return now.Truncate(time.Minute).Add(-overdueDelay)
}
