package catalog

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

var tablesBySortKind = map[apitypes.MenuSortKind]menuTable{
	apitypes.MenuSortKindCategories:      categoryTable,
	apitypes.MenuSortKindItems:           itemTable,
	apitypes.MenuSortKindComponentGroups: componentGroupTable,
	apitypes.MenuSortKindComponents:      componentTable,
}

// SortMenu puts sibling rows into the order of request.Ids. Siblings that the request omits, such
// as one that another device has just added, follow in their previous order.
func (s *Service) SortMenu(ctx context.Context, caller model.Profile, branchID uuid.UUID, request apitypes.MenuSort) error {
	table := tablesBySortKind[request.Kind]
	return s.editMenu(ctx, caller, branchID, func(tx *gorm.DB) error {
		siblingIDs, err := table.findSiblingIDs(tx, branchID, request.Ids[0])
		if err != nil {
			return err
		}
		for _, id := range request.Ids {
			if !slices.Contains(siblingIDs, id) {
				return apperror.NewInvalidField("ids", "%s is not among the sibling %s of branch %s", id, table.name, branchID)
			}
		}
		omittedIDs := slices.DeleteFunc(siblingIDs, func(id uuid.UUID) bool { return slices.Contains(request.Ids, id) })
		sortedIDs := pq.StringArray(uuid.UUIDs(slices.Concat(request.Ids, omittedIDs)).Strings())

		return tx.Exec(`
			UPDATE ? AS entry SET sort = sorted.position - 1
			FROM unnest(?::uuid[]) WITH ORDINALITY AS sorted (id, position)
			WHERE entry.id = sorted.id`, clause.Table{Name: table.name}, sortedIDs).Error
	})
}
