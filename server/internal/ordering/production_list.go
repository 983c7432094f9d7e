package ordering

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// sumQuantitiesSQL sums the units that are not refunded, and those that are not prepared yet.
const sumQuantitiesSQL = `
	sum(qty - refunded_qty) AS qty,
	coalesce(sum(qty - refunded_qty) FILTER (WHERE status IN ('paid', 'accepted')), 0) AS open_qty`

// GetProductionList sums the items and components of the orders that are due on date.
func (s *Service) GetProductionList(ctx context.Context, caller model.Profile, branchID uuid.UUID, date schedule.Date) (apitypes.ProductionList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := s.findManagedBranch(db, caller, branchID); err != nil {
		return apitypes.ProductionList{}, err
	}

	// A new session lets several queries share these conditions.
	orders := db.Table("orders").
		Where("branch_id = ? AND status NOT IN ('draft', 'cancelled', 'refunded')", branchID).
		Where("due_at >= ? AND due_at < ?", schedule.GetDayStart(date), schedule.GetDayStart(schedule.AddDays(date, 1))).
		Session(&gorm.Session{})
	lines := orders.Joins("JOIN order_lines ON order_id = orders.id AND refunded_qty < qty").Session(&gorm.Session{})

	list := apitypes.ProductionList{Date: date, Items: []apitypes.ProductionEntry{}, Components: []apitypes.ProductionEntry{}}
	err := errors.Join(
		orders.Select("count(*)").Scan(&list.OrderCount).Error,
		selectItemTotals(lines).Scan(&list.Items).Error,
		selectComponentTotals(lines).Scan(&list.Components).Error,
	)
	if err != nil {
		return apitypes.ProductionList{}, fmt.Errorf("sum orders of branch %s due on %s: %w", branchID, date, err)
	}
	return list, nil
}

func selectItemTotals(lines *gorm.DB) *gorm.DB {
	return lines.
		Select("name, max(image_url) AS image_url, max(illustration_key) AS illustration_key," + sumQuantitiesSQL).
		Group("item_id, name").
		Order(`name COLLATE "de-x-icu", item_id`)
}

func selectComponentTotals(lines *gorm.DB) *gorm.DB {
	return lines.
		Joins(`CROSS JOIN jsonb_to_recordset(components) AS component ("componentId" uuid, name text, "illustrationKey" text)`).
		Select(`component.name, max(component."illustrationKey") AS illustration_key,` + sumQuantitiesSQL).
		Group(`component."componentId", component.name`).
		Order(`component.name COLLATE "de-x-icu", component."componentId"`)
}
