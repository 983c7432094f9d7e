// Package demodata fills an empty development database with invented shops, people and orders.
package demodata

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/schedule"
)

// The branches that the Go files of this package refer to.
const (
	bakeryName        = "Backstube Morgenrot"
	butcherName       = "Metzgerei Eichenhof"
	confectioneryName = "Konditorei Zuckerwerk"
	alwaysOpenName    = "Nachtbäcker am Hauptbahnhof"
)

// Insert inserts the demo data, unless the database already has a shop or a profile.
// It moves the server's clock temporarily, so call it before serving.
func Insert(ctx context.Context, server *devserver.Server) error {
	db := server.App.DB.WithContext(ctx)
	var hasData bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM shops) OR EXISTS (SELECT FROM profiles)").Scan(&hasData).Error; err != nil {
		return fmt.Errorf("check for existing data: %w", err)
	}
	if hasData {
		return nil
	}
	data, err := readDataset()
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := data.insertCatalog(tx, schedule.GetDate(server.Clock.Now())); err != nil {
			return err
		}
		if err := insertProfiles(tx, server.Settings["GOOGLE_ISSUER_URL"]); err != nil {
			return err
		}
		return insertHistory(ctx, tx, server, data.orders)
	})
}
