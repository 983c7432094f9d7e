package ordering

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/schedule"
)

// countBookableSlots sets the BookedCounts of every slot that can still be booked.
func countBookableSlots(db *gorm.DB, constraints *schedule.Constraints, callerID uuid.UUID) error {
	if constraints.Branch.SlotCapacity == nil {
		return nil
	}
	return countBookedOrders(db, constraints, callerID, schedule.Range{
		Start: schedule.GetSlotStart(constraints.Now),
		End:   schedule.GetDayStart(schedule.AddDays(constraints.GetLastDate(), 1)),
	})
}

// lockAndCountSlot sets the BookedCounts of the slot that contains dueAt. It locks the branch, so
// that no other order takes the capacity before tx ends.
func lockAndCountSlot(tx *gorm.DB, constraints *schedule.Constraints, callerID uuid.UUID, dueAt time.Time) error {
	branch := constraints.Branch
	if branch.SlotCapacity == nil {
		return nil
	}
	// NO KEY UPDATE does not block the foreign key checks of other transactions.
	if err := tx.Exec("SELECT FROM branches WHERE id = ? FOR NO KEY UPDATE", branch.ID).Error; err != nil {
		return fmt.Errorf("lock branch %s: %w", branch.ID, err)
	}
	slotStart := schedule.GetSlotStart(dueAt)
	return countBookedOrders(tx, constraints, callerID, schedule.Range{Start: slotStart, End: slotStart.Add(schedule.SlotDuration)})
}

// countBookedOrders skips the caller's draft, because the caller's next order replaces it.
func countBookedOrders(db *gorm.DB, constraints *schedule.Constraints, callerID uuid.UUID, period schedule.Range) error {
	var rows []struct {
		DueAt      time.Time
		OrderCount int
	}
	err := db.Raw(`
		SELECT due_at, count(*) AS order_count
		FROM orders
		WHERE branch_id = ? AND due_at >= ? AND due_at < ?
			AND status NOT IN ('cancelled', 'refunded')
			AND (status <> 'draft' OR (expires_at > ? AND profile_id <> ?))
		GROUP BY due_at`,
		constraints.Branch.ID, period.Start, period.End, constraints.Now, callerID).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("count booked slots of branch %s: %w", constraints.Branch.ID, err)
	}
	constraints.BookedCounts = schedule.BookedCounts{}
	for _, row := range rows {
		constraints.BookedCounts.Add(row.DueAt, row.OrderCount)
	}
	return nil
}
