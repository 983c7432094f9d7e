package demodata

import (
	"context"
	"fmt"
	"net/http/httptest"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/ordering"
	"frischweg.de/server/internal/paypal"
)

// insertHistory runs the real services at past times, so that orders, points and the fake PayPal's
// ledger agree with each other.
func insertHistory(ctx context.Context, tx *gorm.DB, server *devserver.Server, orders []orderDefinition) error {
	// The dev server does not accept requests yet.
	payPalServer := httptest.NewServer(server.Fakes.PayPal)
	defer payPalServer.Close()
	restoreClock := server.Clock.SaveState()
	defer restoreClock()

	seeder := orderSeeder{
		tx:     tx,
		server: server,
		now:    server.Clock.Now(),
		orders: &ordering.Service{
			DB:        tx,
			Now:       server.Clock.Now,
			Events:    server.App.Events,
			Catalog:   &catalog.Service{DB: tx},
			PayPal:    paypal.NewClient(fakepaypal.NewClientConfig(payPalServer.URL)),
			PublicURL: server.URL,
			Cache:     ordering.NewCache(),
		},
	}
	for index, definition := range orders {
		if err := seeder.insertOrders(ctx, definition); err != nil {
			return fmt.Errorf("insert entry %d of orders.yaml: %w", index, err)
		}
	}

	server.Clock.Set(seeder.now.AddDate(0, 0, -4))
	if err := insertVoucher(ctx, tx, server); err != nil {
		return err
	}
	// GET /dev/mail lists only the mail that a developer causes.
	return tx.Exec("DELETE FROM mail_outbox").Error
}

func insertVoucher(ctx context.Context, tx *gorm.DB, server *devserver.Server) error {
	customer, err := findProfile(tx, fakeissuer.Customer.Subject)
	if err != nil {
		return err
	}
	reward, err := findByName[model.Reward](tx, "Laugenbrezel")
	if err != nil {
		return err
	}
	service := bonus.Service{DB: tx, Now: server.Clock.Now, Events: server.App.Events}
	_, err = service.RedeemReward(ctx, customer, apitypes.NewRedemption{ID: uuid.New(), RewardID: reward.ID})
	return err
}

func findProfile(db *gorm.DB, subject string) (model.Profile, error) {
	var profile model.Profile
	if err := db.Take(&profile, "auth_subject = ?", subject).Error; err != nil {
		return profile, fmt.Errorf("find profile with subject %q: %w", subject, err)
	}
	return profile, nil
}
