package account

import (
	"context"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// ListRecommendations returns one page, newest first. The search covers shop and town names.
func (s *Service) ListRecommendations(ctx context.Context, filter apitypes.ListRecommendationsParams) (apitypes.RecommendationList, error) {
	query := s.DB.WithContext(ctx)
	if filter.Status != nil {
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.Search != nil {
		query = query.Where("shop_name || ' ' || town_name ILIKE ?", database.BuildContainsPattern(*filter.Search))
	}
	page, err := database.FindPage(query, database.PageOrder{TimeColumn: "created_at", IDColumn: "id"}, filter.Cursor,
		func(row model.Recommendation) database.PageKey {
			return database.PageKey{Time: row.CreatedAt, ID: row.ID}
		})

	return apitypes.RecommendationList{Data: database.ConvertRows(page.Rows, convertRecommendation), NextCursor: page.NextCursor}, err
}

// CreateRecommendation saves a recommendation with status new.
func (s *Service) CreateRecommendation(ctx context.Context, caller model.Profile, request apitypes.NewRecommendation) (apitypes.Recommendation, error) {
	recommendation := model.Recommendation{
		ID:        database.NewID(),
		ProfileID: &caller.ID,
		ShopName:  request.ShopName,
		TownName:  request.TownName,
		Note:      request.Note,
		Status:    apitypes.RecommendationStatusNew,
	}
	trimRecommendation(&recommendation)
	err := insertWithinLimit(s.DB.WithContext(ctx), caller.ID, &recommendation, MaxRecommendationCount)
	return convertRecommendation(recommendation), err
}

// UpdateRecommendation changes the properties that request contains.
func (s *Service) UpdateRecommendation(ctx context.Context, id uuid.UUID, request apitypes.RecommendationPatch) (apitypes.Recommendation, error) {
	recommendation, err := database.UpdateByID(s.DB.WithContext(ctx), "recommendation", id, func(recommendation *model.Recommendation) error {
		patch.Set(&recommendation.ShopName, request.ShopName)
		patch.Set(&recommendation.TownName, request.TownName)
		patch.SetNullable(&recommendation.Note, request.Note)
		patch.Set(&recommendation.Status, request.Status)
		trimRecommendation(recommendation)
		return nil
	})
	return convertRecommendation(recommendation), err
}

// DeleteRecommendation deletes a recommendation.
func (s *Service) DeleteRecommendation(ctx context.Context, id uuid.UUID) error {
	return database.DeleteByID[model.Recommendation](s.DB.WithContext(ctx), "recommendation", id)
}

func trimRecommendation(recommendation *model.Recommendation) {
	patch.TrimFields(&recommendation.ShopName, &recommendation.TownName)
	recommendation.Note = patch.TrimToNil(recommendation.Note)
}

func convertRecommendation(recommendation model.Recommendation) apitypes.Recommendation {
	return apitypes.Recommendation{
		ID:        recommendation.ID,
		ShopName:  recommendation.ShopName,
		TownName:  recommendation.TownName,
		Note:      recommendation.Note,
		Status:    recommendation.Status,
		CreatedAt: recommendation.CreatedAt,
	}
}
