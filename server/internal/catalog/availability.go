package catalog

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

func applyAvailability(availability *model.Availability, available *bool, soldOutDate nullable.Nullable[apitypes.LocalDate]) {
	patch.Set(&availability.Available, available)
	if date := patch.GetPointer(soldOutDate); date != nil {
		availability.SoldOutDate = &date.Time
	} else if soldOutDate.IsNull() {
		availability.SoldOutDate = nil
	}
}

func convertDate(date *time.Time) *apitypes.LocalDate {
	if date == nil {
		return nil
	}
	return &apitypes.LocalDate{Time: *date}
}
