// Package app builds the server from its configuration, for both entry points and the tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/api"
	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/oidc"
	"frischweg.de/server/internal/ordering"
	"frischweg.de/server/internal/paypal"
	"frischweg.de/server/internal/report"
	"frischweg.de/server/internal/storage"
)

// App holds the services of one server process.
type App struct {
	Config  config.Config
	DB      *gorm.DB
	Redis   *redis.Client
	Events  *events.Broker
	Metrics *prometheus.Registry
	Mail    *mail.Sender
	Images  *storage.Store
	Handler http.Handler

	Accounts *account.Service
	Catalog  *catalog.Service
	Bonus    *bonus.Service
	Orders   *ordering.Service

	// redisOptions is for asynq, which opens its own clients.
	redisOptions redis.Options
}

// New connects to PostgreSQL and builds the services, with now as the clock of the business rules.
// Every other system is first contacted on use, so that its outage does not prevent a start.
func New(ctx context.Context, cfg config.Config, now func() time.Time) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(ctx, cfg.Database.URL, cfg.Database.MaxConnections)
	if err != nil {
		return nil, err
	}
	db.NowFunc = now

	app := &App{
		Config:       cfg,
		DB:           db,
		Redis:        redis.NewClient(redisOptions),
		Events:       events.NewBroker(),
		Metrics:      prometheus.NewRegistry(),
		redisOptions: *redisOptions,
	}
	if err := errors.Join(app.registerMetrics(), app.buildServices(now)); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) buildServices(now func() time.Time) error {
	mailSender, err := mail.NewSender(a.DB, now, mail.Config{
		SMTPURL:      a.Config.Mail.SMTPURL,
		From:         a.Config.Mail.From,
		SupportEmail: a.Config.SupportEmail,
	})
	if err != nil {
		return err
	}
	a.Mail = mailSender

	a.Images = storage.NewStore(a.DB, now, a.Config.Storage)
	a.Catalog = &catalog.Service{DB: a.DB, Now: now, Events: a.Events, Images: a.Images}
	a.Bonus = &bonus.Service{DB: a.DB, Now: now, Events: a.Events, Images: a.Images}
	a.Orders = &ordering.Service{
		DB:        a.DB,
		Now:       now,
		Events:    a.Events,
		Catalog:   a.Catalog,
		PayPal:    paypal.NewClient(paypal.Config(a.Config.PayPal)),
		Cache:     ordering.NewCache(),
		PublicURL: a.Config.PublicURL,
	}

	providers, err := oidc.NewProviders(a.Config.SignIn, a.Config.PublicURL+"/auth/callback")
	if err != nil {
		return err
	}
	a.Accounts = &account.Service{
		DB:               a.DB,
		Now:              now,
		Events:           a.Events,
		Catalog:          a.Catalog,
		Bonus:            a.Bonus,
		Orders:           a.Orders,
		Providers:        providers,
		ReturnURLs:       a.Config.SignIn.ReturnURLs,
		SessionSecret:    []byte(a.Config.SessionSecret),
		EncryptionSecret: []byte(a.Config.EncryptionSecret),
	}

	handler, err := api.NewRouter(&api.Handler{
		Config:   a.Config,
		DB:       a.DB,
		Events:   a.Events,
		Accounts: a.Accounts,
		Reports:  &report.Service{DB: a.DB},
		Catalog:  a.Catalog,
		Bonus:    a.Bonus,
		Orders:   a.Orders,
		Images:   a.Images,
	}, a.Metrics)
	a.Handler = handler
	return err
}

// Close closes the sockets and the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	a.Events.CloseSubscriptions()
	return errors.Join(a.Redis.Close(), database.Close(a.DB))
}
