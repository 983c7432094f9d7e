package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// Each fixture inserts a valid row, after applying changes to its defaults:
//
//	item := server.CreateItem(branch.ID, func(item *model.Item) { item.PriceCents = 780 })

// NewDailyHours returns the same range for every weekday and for holidays.
func NewDailyHours(openingTime, closingTime string) apitypes.OpeningHours {
	ranges := &apitypes.OpeningRanges{{openingTime, closingTime}}
	return apitypes.OpeningHours{
		Mon: ranges, Tue: ranges, Wed: ranges, Thu: ranges, Fri: ranges, Sat: ranges, Sun: ranges, Holiday: ranges,
	}
}

// FindTown returns one of the towns that the migrations insert.
func (s *Server) FindTown(name string) model.Town {
	s.t.Helper()
	var town model.Town
	require.NoError(s.t, s.DB.Take(&town, "name = ?", name).Error)
	return town
}

// CreateShop inserts an active bakery.
func (s *Server) CreateShop(changes ...func(*model.Shop)) model.Shop {
	s.t.Helper()
	return insertFixture(s, changes, model.Shop{
		ID:        database.NewID(),
		Name:      "Bäckerei Muster",
		ShopType:  apitypes.ShopTypeBakery,
		LegalName: "Bäckerei Muster GmbH",
		Street:    "Hauptstraße 1",
		Postcode:  "40213",
		City:      "Düsseldorf",
		Email:     "shop@example.test",
		Active:    true,
	})
}

// CreateBranch inserts an active branch in Düsseldorf that is open daily from 06:00 to 18:00, with
// prepMinutes 15 and no delivery. It belongs to a new shop, unless a change sets ShopID.
func (s *Server) CreateBranch(changes ...func(*model.Branch)) model.Branch {
	s.t.Helper()
	assignShop := func(branch *model.Branch) {
		if branch.ShopID == uuid.Nil {
			branch.ShopID = s.CreateShop().ID
		}
	}
	inserted := insertFixture(s, append(changes, assignShop), model.Branch{
		ID:             database.NewID(),
		TownID:         s.FindTown("Düsseldorf").ID,
		Name:           "Backstube am Markt",
		Street:         "Marktgasse 12",
		Postcode:       "40213",
		Phone:          "0221 4710100",
		Lat:            51.2259,
		Lng:            6.7724,
		OpeningHours:   NewDailyHours("06:00", "18:00"),
		PrepMinutes:    15,
		MaxAdvanceDays: 14,
		Active:         true,
		MenuVersion:    1,
	})
	branch, err := catalog.FindBranch(s.DB, inserted.ID)
	require.NoError(s.t, err)
	return branch
}

// CreateCategory inserts a category.
func (s *Server) CreateCategory(branchID uuid.UUID, changes ...func(*model.Category)) model.Category {
	s.t.Helper()
	defer s.incrementMenuVersion(branchID)
	return insertFixture(s, changes, model.Category{ID: database.NewID(), BranchID: branchID, Name: "Brötchen"})
}

// CreateItem inserts an available item that costs 250 cents with 7% VAT.
// It belongs to a new category, unless a change sets CategoryID.
func (s *Server) CreateItem(branchID uuid.UUID, changes ...func(*model.Item)) model.Item {
	s.t.Helper()
	defer s.incrementMenuVersion(branchID)
	assignCategory := func(item *model.Item) {
		if item.CategoryID == uuid.Nil {
			item.CategoryID = s.CreateCategory(branchID).ID
		}
	}
	return insertFixture(s, append(changes, assignCategory), model.Item{
		ID:              database.NewID(),
		BranchID:        branchID,
		Name:            "Kaiserbrötchen",
		PriceCents:      250,
		Availability:    model.Availability{Available: true},
		FoodInformation: model.FoodInformation{Allergens: apitypes.Allergens{apitypes.AllergenWheat}, Diet: apitypes.DietVegan},
		VatPercent:      apitypes.VatPercentReduced,
	})
}

// CreateComponentGroup inserts a group with minPick 1 and maxPick 2.
func (s *Server) CreateComponentGroup(branchID uuid.UUID, changes ...func(*model.ComponentGroup)) model.ComponentGroup {
	s.t.Helper()
	defer s.incrementMenuVersion(branchID)
	return insertFixture(s, changes, model.ComponentGroup{
		ID: database.NewID(), BranchID: branchID, Name: "Belag", MinPick: 1, MaxPick: 2,
	})
}

// CreateComponent inserts an available component that costs 80 cents.
func (s *Server) CreateComponent(group model.ComponentGroup, changes ...func(*model.Component)) model.Component {
	s.t.Helper()
	defer s.incrementMenuVersion(group.BranchID)
	return insertFixture(s, changes, model.Component{
		ID:              database.NewID(),
		BranchID:        group.BranchID,
		GroupID:         group.ID,
		Name:            "Gouda",
		PriceCents:      80,
		Availability:    model.Availability{Available: true},
		FoodInformation: model.FoodInformation{Allergens: apitypes.Allergens{apitypes.AllergenMilk}, Diet: apitypes.DietVegetarian},
	})
}

// CreateReward inserts an active reward without a stock limit that costs 40 points and is worth
// 220 cents.
func (s *Server) CreateReward(changes ...func(*model.Reward)) model.Reward {
	s.t.Helper()
	return insertFixture(s, changes, model.Reward{
		ID: database.NewID(), Name: "Becher Kaffee", PointCost: 40, ValueCents: 220, Active: true,
	})
}

func (s *Server) incrementMenuVersion(branchID uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec("UPDATE branches SET menu_version = menu_version + 1 WHERE id = ?", branchID).Error)
}

func insertFixture[Row any](s *Server, changes []func(*Row), row Row) Row {
	s.t.Helper()
	for _, change := range changes {
		change(&row)
	}
	require.NoError(s.t, s.DB.Omit(clause.Associations).Create(&row).Error)
	return row
}
