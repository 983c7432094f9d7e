package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// ListAddresses returns the caller's addresses, oldest first.
func (s *Service) ListAddresses(ctx context.Context, caller model.Profile) (apitypes.AddressList, error) {
	var addresses []model.Address
	if err := s.DB.WithContext(ctx).Where("profile_id = ?", caller.ID).Order("created_at, id").Find(&addresses).Error; err != nil {
		return apitypes.AddressList{}, fmt.Errorf("list addresses of profile %s: %w", caller.ID, err)
	}
	return apitypes.AddressList{Data: database.ConvertRows(addresses, convertAddress)}, nil
}

// CreateAddress saves an address for the caller.
func (s *Service) CreateAddress(ctx context.Context, caller model.Profile, request apitypes.NewAddress) (apitypes.Address, error) {
	address := model.Address{
		ID:        database.NewID(),
		ProfileID: caller.ID,
		Street:    request.Street,
		Postcode:  request.Postcode,
		City:      request.City,
		Phone:     request.Phone,
		Note:      patch.GetPointer(request.Note),
	}
	trimAddress(&address)
	err := insertWithinLimit(s.DB.WithContext(ctx), caller.ID, &address, MaxAddressCount)
	return convertAddress(address), err
}

// UpdateAddress changes one of the caller's addresses. Orders keep their own copy.
func (s *Service) UpdateAddress(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.AddressPatch) (apitypes.Address, error) {
	address, err := database.UpdateByID(s.DB.WithContext(ctx), "address", id, func(address *model.Address) error {
		if address.ProfileID != caller.ID {
			return apperror.NewNotFound("address", id)
		}
		patch.Set(&address.Street, request.Street)
		patch.Set(&address.Postcode, request.Postcode)
		patch.Set(&address.City, request.City)
		patch.Set(&address.Phone, request.Phone)
		patch.SetNullable(&address.Note, request.Note)
		trimAddress(address)
		return nil
	})
	return convertAddress(address), err
}

// DeleteAddress deletes one of the caller's addresses.
func (s *Service) DeleteAddress(ctx context.Context, caller model.Profile, id uuid.UUID) error {
	return database.DeleteByID[model.Address](s.DB.WithContext(ctx).Where("profile_id = ?", caller.ID), "address", id)
}

func trimAddress(address *model.Address) {
	patch.TrimFields(&address.Street, &address.City, &address.Phone)
	address.Note = patch.TrimToNil(address.Note)
}

func convertAddress(address model.Address) apitypes.Address {
	return apitypes.Address{
		ID:       address.ID,
		Street:   address.Street,
		Postcode: address.Postcode,
		City:     address.City,
		Phone:    address.Phone,
		Note:     address.Note,
	}
}
