package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// ListShops returns every shop by name.
func (s *Service) ListShops(ctx context.Context) (apitypes.ShopList, error) {
	var shops []model.Shop
	if err := s.DB.WithContext(ctx).Order("name, id").Find(&shops).Error; err != nil {
		return apitypes.ShopList{}, fmt.Errorf("list shops: %w", err)
	}
	return apitypes.ShopList{Data: database.ConvertRows(shops, convertShop)}, nil
}

// CreateShop adds a shop.
func (s *Service) CreateShop(ctx context.Context, request apitypes.NewShop) (apitypes.Shop, error) {
	shop := model.Shop{
		ID:        database.NewID(),
		Name:      request.Name,
		ShopType:  request.ShopType,
		LegalName: request.LegalName,
		Street:    request.Street,
		Postcode:  request.Postcode,
		City:      request.City,
		Email:     request.Email,
		VatID:     patch.GetPointer(request.VatID),
		Active:    patch.GetOrDefault(request.Active, true),
	}
	trimShop(&shop)
	if err := s.DB.WithContext(ctx).Create(&shop).Error; err != nil {
		return apitypes.Shop{}, fmt.Errorf("create shop: %w", err)
	}
	return convertShop(shop), nil
}

// UpdateShop changes the properties that request names.
func (s *Service) UpdateShop(ctx context.Context, id uuid.UUID, request apitypes.ShopPatch) (apitypes.Shop, error) {
	shop, err := database.UpdateByID(s.DB.WithContext(ctx), "shop", id, func(shop *model.Shop) error {
		patch.Set(&shop.Name, request.Name)
		patch.Set(&shop.ShopType, request.ShopType)
		patch.Set(&shop.LegalName, request.LegalName)
		patch.Set(&shop.Street, request.Street)
		patch.Set(&shop.Postcode, request.Postcode)
		patch.Set(&shop.City, request.City)
		patch.Set(&shop.Email, request.Email)
		patch.SetNullable(&shop.VatID, request.VatID)
		patch.Set(&shop.Active, request.Active)
		trimShop(shop)
		return nil
	})
	if err != nil {
		return apitypes.Shop{}, err
	}
	s.publishBranchChanged(nil)
	return convertShop(shop), nil
}

// DeleteShop deletes a shop, or deactivates it while it has branches.
func (s *Service) DeleteShop(ctx context.Context, id uuid.UUID) (apitypes.Deletion, error) {
	deletion, err := deleteOrDeactivate[model.Shop](s.DB.WithContext(ctx), "shop", id)
	if err == nil {
		s.publishBranchChanged(nil)
	}
	return deletion, err
}

func trimShop(shop *model.Shop) {
	patch.TrimFields(&shop.Name, &shop.LegalName, &shop.Street, &shop.City)
}

func convertShop(shop model.Shop) apitypes.Shop {
	return apitypes.Shop{
		ID:        shop.ID,
		Name:      shop.Name,
		ShopType:  shop.ShopType,
		LegalName: shop.LegalName,
		Street:    shop.Street,
		Postcode:  shop.Postcode,
		City:      shop.City,
		Email:     shop.Email,
		VatID:     shop.VatID,
		Active:    shop.Active,
	}
}
