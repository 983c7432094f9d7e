package demodata

import (
	"fmt"

	"gorm.io/gorm"

	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// customerPhone is from a range that is reserved for fiction.
const customerPhone = "0171 3920012"

var staffByBranchName = map[string][]fakeissuer.Login{
	bakeryName:               {fakeissuer.Staff, newPerson(apitypes.RoleStaff, "sabine", "Sabine Krüger")},
	alwaysOpenName:           {fakeissuer.AlwaysOpenStaff},
	butcherName:              {newPerson(apitypes.RoleStaff, "thomas", "Thomas Eichner")},
	confectioneryName:        {newPerson(apitypes.RoleStaff, "giulia", "Giulia Romano")},
	"Morgenrot Elberfeld":    {newPerson(apitypes.RoleStaff, "petra", "Petra Nowak")},
	"Bergische Brotzeit":     {newPerson(apitypes.RoleStaff, "dirk", "Dirk Hasenclever")},
	"Hofbäckerei Sonnenkorn": {newPerson(apitypes.RoleStaff, "veronika", "Veronika Pöhlmann")},
	"Wurstküche am Tor":      {newPerson(apitypes.RoleStaff, "georg", "Georg Hübner")},
}

var otherCustomers = []fakeissuer.Login{
	newPerson(apitypes.RoleCustomer, "felix", "Felix Brandt"),
	newPerson(apitypes.RoleCustomer, "miriam", "Miriam Özdemir"),
	newPerson(apitypes.RoleCustomer, "paul", "Paul Schäfer"),
}

// newPerson returns a login that the sign-in page does not offer.
func newPerson(role apitypes.Role, subject, displayName string) fakeissuer.Login {
	return fakeissuer.Login{Subject: subject, DisplayName: displayName, Email: subject + "@example.test", Role: role}
}

func insertProfiles(tx *gorm.DB, issuerURL string) error {
	town, err := findByName[model.Town](tx, "Düsseldorf")
	if err != nil {
		return err
	}
	customer := fakeissuer.Customer.NewProfile(issuerURL)
	customer.TownID = &town.ID
	profiles := []model.Profile{customer, fakeissuer.Operator.NewProfile(issuerURL)}
	for _, login := range otherCustomers {
		profiles = append(profiles, login.NewProfile(issuerURL))
	}
	for branchName, logins := range staffByBranchName {
		branch, err := findByName[model.Branch](tx, branchName)
		if err != nil {
			return err
		}
		for _, login := range logins {
			profile := login.NewProfile(issuerURL)
			profile.BranchID = &branch.ID
			profile.TownID = &branch.TownID
			profiles = append(profiles, profile)
		}
	}
	if err := tx.Create(&profiles).Error; err != nil {
		return fmt.Errorf("insert profiles: %w", err)
	}
	return insertCustomerData(tx, customer)
}

func insertCustomerData(tx *gorm.DB, customer model.Profile) error {
	addresses := []model.Address{
		{Street: "Uferweg 18", Postcode: "40213", Note: new("3. Stock, bei Hoffmann klingeln")},
		// No branch delivers to this postcode.
		{Street: "Parkallee 5", Postcode: "40597"},
	}
	for _, address := range addresses {
		address.ID = database.NewID()
		address.ProfileID = customer.ID
		address.City = "Düsseldorf"
		address.Phone = customerPhone
		if err := tx.Create(&address).Error; err != nil {
			return fmt.Errorf("insert address %q: %w", address.Street, err)
		}
	}

	recommendations := []model.Recommendation{
		{ShopName: "Landmetzgerei Fichtengrund", TownName: "Selb", Status: apitypes.RecommendationStatusClosed},
		{ShopName: "Brothaus Volmetal", TownName: "Hagen", Status: apitypes.RecommendationStatusContacted},
		{
			ShopName: "Bäckerei Ährenglück", TownName: "Erkrath", Status: apitypes.RecommendationStatusNew,
			Note: new("Samstags steht die Schlange bis auf die Straße."),
		},
	}
	for _, recommendation := range recommendations {
		recommendation.ID = database.NewID()
		recommendation.ProfileID = &customer.ID
		if err := tx.Create(&recommendation).Error; err != nil {
			return fmt.Errorf("insert recommendation %q: %w", recommendation.ShopName, err)
		}
	}

	return tx.Exec("INSERT INTO favorites (profile_id, branch_id) SELECT ?, id FROM branches WHERE name IN ?",
		customer.ID, []string{bakeryName, butcherName}).Error
}
