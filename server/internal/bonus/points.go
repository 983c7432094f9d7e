package bonus

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// AddPointEntry is the only writer of point balances. In one statement it stores entry under a new
// ID and adds its Delta to the profile's balance, which can become negative.
//
// It does nothing if Delta is 0, or if an entry with the same RefID and Reason exists.
// The caller publishes profile_changed after its commit.
func AddPointEntry(tx *gorm.DB, entry model.PointEntry) error {
	if entry.Delta == 0 {
		return nil
	}
	err := tx.Exec(`
		WITH inserted AS (
			INSERT INTO point_entries (id, profile_id, delta, reason, ref_id, label, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?)
			ON CONFLICT (ref_id, reason) DO NOTHING
			RETURNING profile_id, delta
		)
		UPDATE profiles SET point_balance = point_balance + inserted.delta
		FROM inserted WHERE profiles.id = inserted.profile_id`,
		database.NewID(), entry.ProfileID, entry.Delta, entry.Reason, entry.RefID, entry.Label, entry.CreatedAt).Error
	if err != nil {
		return fmt.Errorf("add %s point entry for %s: %w", entry.Reason, entry.RefID, err)
	}
	return nil
}

// ListPointEntries returns one page of the caller's ledger, newest first.
func (s *Service) ListPointEntries(ctx context.Context, caller model.Profile, cursor *string) (apitypes.PointEntryList, error) {
	query := s.DB.WithContext(ctx).Where("profile_id = ?", caller.ID)
	order := database.PageOrder{TimeColumn: "created_at", IDColumn: "id"}
	page, err := database.FindPage(query, order, cursor, func(entry model.PointEntry) database.PageKey {
		return database.PageKey{Time: entry.CreatedAt, ID: entry.ID}
	})
	if err != nil {
		return apitypes.PointEntryList{}, err
	}
	return apitypes.PointEntryList{Data: database.ConvertRows(page.Rows, convertPointEntry), NextCursor: page.NextCursor}, nil
}

func convertPointEntry(entry model.PointEntry) apitypes.PointEntry {
	return apitypes.PointEntry{
		ID:        entry.ID,
		Delta:     entry.Delta,
		Reason:    entry.Reason,
		RefID:     entry.RefID,
		Label:     entry.Label,
		CreatedAt: entry.CreatedAt,
	}
}
