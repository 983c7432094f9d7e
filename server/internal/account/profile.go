package account

import (
	"cmp"
	"context"
	"strings"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

var profileChangedEvent = apitypes.ServerEvent{Type: apitypes.ServerEventTypeProfileChanged}

// GetProfile returns the caller's profile with its order count.
func (s *Service) GetProfile(ctx context.Context, caller model.Profile) (apitypes.Profile, error) {
	orderCount, err := s.Orders.CountPaidOrders(ctx, caller.ID)
	if err != nil {
		return apitypes.Profile{}, err
	}
	return apitypes.Profile{
		ID:           caller.ID,
		DisplayName:  caller.DisplayName,
		Email:        caller.Email,
		TownID:       caller.TownID,
		Role:         caller.Role,
		BranchID:     caller.BranchID,
		PointBalance: caller.PointBalance,
		PushEnabled:  caller.PushEnabled,
		Language:     caller.Language,
		OrderCount:   orderCount,
		CreatedAt:    caller.CreatedAt,
	}, nil
}

// UpdateProfile changes the properties that request contains.
func (s *Service) UpdateProfile(ctx context.Context, caller model.Profile, request apitypes.ProfilePatch) (apitypes.Profile, error) {
	profile, err := database.UpdateByID(s.DB.WithContext(ctx), "profile", caller.ID, func(profile *model.Profile) error {
		if request.DisplayName != nil {
			profile.DisplayName = strings.TrimSpace(*request.DisplayName)
		}
		profile.Email = cmp.Or(request.Email, profile.Email)
		profile.TownID = cmp.Or(request.TownID, profile.TownID)
		patch.Set(&profile.PushEnabled, request.PushEnabled)
		patch.Set(&profile.Language, request.Language)
		return nil
	})
	if database.IsForeignKeyViolation(err, "profiles_town_id_fkey") {
		return apitypes.Profile{}, apperror.NewNotFound("town", request.TownID)
	}
	if err != nil {
		return apitypes.Profile{}, err
	}
	s.Events.PublishToProfile(profile.ID, profileChangedEvent)
	return s.GetProfile(ctx, profile)
}
